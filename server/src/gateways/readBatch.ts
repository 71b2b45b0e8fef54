import {
  batchSchema,
  readingSchema,
  type Reading,
  type Rejection,
} from '@weftwatch/domain/contracts/gateways';
import { MAX_CLOCK_LEAD, MAX_READINGS, MAX_WRITE_AGE } from '@weftwatch/domain/limits';
import { refusals, type RefusalCode } from '@weftwatch/domain/messages/catalogue';
import { describeIssues, Refusal } from '@weftwatch/domain/refusal';

export type NumberedReading = Reading & { index: number };

export const rejection = (index: number, code: RefusalCode, loom: string): Rejection => ({
  index,
  code,
  message: `${loom}: ${refusals[code].message}`,
});

/** Checks each reading on its own: one bad reading must not make a gateway retry for ever. */
export const readBatch = (body: unknown, now: number) => {
  const batch = batchSchema.parse(body);
  if (batch.readings.length > MAX_READINGS) throw new Refusal('too_many_readings');

  const readings: NumberedReading[] = [];
  const rejected: Rejection[] = [];
  batch.readings.forEach((sent, index) => {
    const { data: reading, error } = readingSchema.safeParse(sent);
    const at = reading?.at ?? now;
    if (error)
      rejected.push({ index, code: 'invalid_input', message: describeIssues(error).message });
    else if (at > now + MAX_CLOCK_LEAD) rejected.push(rejection(index, 'time_ahead', reading.loom));
    else if (at < now - MAX_WRITE_AGE)
      rejected.push(rejection(index, 'reading_too_old', reading.loom));
    else readings.push(Object.assign(reading, { index }));
  });
  return { size: batch.readings.length, readings, rejected };
};
