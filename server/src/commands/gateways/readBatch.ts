import { gatewayReadingSchema } from '@weftwatch/domain/contracts/gateways';
import type * as Api from '@weftwatch/domain/contracts/types';
import { MAX_CLOCK_LEAD, MAX_READINGS, MAX_WRITE_AGE } from '@weftwatch/domain/limits';
import { refusals, type RefusalCode } from '@weftwatch/domain/messages/catalogue';
import { describeIssues, Refusal } from '@weftwatch/domain/refusal';

export type NumberedReading = Api.GatewayReading & { index: number };

export const rejection = (index: number, code: RefusalCode, loom: string): Api.Rejection => ({
  index,
  code,
  message: `${loom}: ${refusals[code].message}`,
});

/** Checks each reading on its own: one bad reading must not make a gateway retry for ever. */
export const readBatch = (batch: unknown[], now: number) => {
  if (batch.length > MAX_READINGS) throw new Refusal('too_many_readings');

  const readings: NumberedReading[] = [];
  const rejected: Api.Rejection[] = [];
  batch.forEach((sent, index) => {
    const { data: reading, error } = gatewayReadingSchema.safeParse(sent);
    const at = reading?.at ?? now;
    if (error)
      rejected.push({ index, code: 'invalid_input', message: describeIssues(error).message });
    else if (at > now + MAX_CLOCK_LEAD) rejected.push(rejection(index, 'time_ahead', reading.loom));
    else if (at < now - MAX_WRITE_AGE)
      rejected.push(rejection(index, 'reading_too_old', reading.loom));
    else readings.push(Object.assign(reading, { index }));
  });
  return { readings, rejected };
};
