import {
  batchSchema,
  gatewayReadingSchema,
  type GatewayProblem,
  type GatewayReading,
  type Rejection,
} from '../contracts/gateways';
import { MAX_CLOCK_LEAD, MAX_READINGS, MAX_WRITE_AGE } from '../limits';
import { problem, refusals, type RefusalCode } from '../messages/catalogue';
import { describeIssues, Refusal } from '../refusal';
import { MINUTE } from '../time';

// What a controller that is asleep, or a register that is missing, reads as.
const FAILED_READS = [65_535, 4_294_967_295];

export interface NumberedReading extends GatewayReading {
  index: number;
}

export const rejection = (index: number, code: RefusalCode, loom: string): Rejection => ({
  index,
  code,
  message: `${loom}: ${refusals[code].message}`,
});

/** A register that is read as signed goes negative in the upper half of its range. */
const unsigned = ({ counter, wrapsAt }: Pick<GatewayReading, 'counter' | 'wrapsAt'>) =>
  counter === null ? null : Math.round(counter) + (Math.round(counter) < 0 ? (wrapsAt ?? 0) : 0);

const wholeReading = gatewayReadingSchema.refine((reading) => (unsigned(reading) ?? 0) >= 0, {
  path: ['counter'],
  error: problem('bad_counter'),
});

/** A loom that cannot be read at all is as good as silent. */
const saysAnything = ({ status, counter }: Pick<GatewayReading, 'status' | 'counter'>) =>
  status !== null || counter !== null;

// A reading is of no use without its loom and its time. Any other bad field costs only itself.
const { shape } = gatewayReadingSchema;
const usableFields = gatewayReadingSchema
  .extend({
    status: shape.status.catch(null),
    counter: shape.counter.catch(null),
    stopCode: shape.stopCode.catch(null),
    wrapsAt: shape.wrapsAt.catch(null),
    perShift: shape.perShift.catch(null),
  })
  .refine(saysAnything);

const counterOf = (reading: Pick<GatewayReading, 'counter' | 'wrapsAt'>) => {
  const value = unsigned(reading);
  return value === null || value < 0 || FAILED_READS.includes(value) ? null : value;
};

/** Checks each reading on its own: one bad reading must not make a gateway retry for ever. */
export const readBatch = (body: unknown, now: number) => {
  const { data: batch, error: badBody } = batchSchema.safeParse(body);
  if (badBody) throw new Refusal('invalid_input', describeIssues(badBody));
  if (batch.length > MAX_READINGS) throw new Refusal('too_many_readings');

  const readings: NumberedReading[] = [];
  const rejected: Rejection[] = [];
  let latestAt: number | null = null;
  for (const [index, sent] of batch.entries()) {
    const { data, error } = wholeReading.safeParse(sent);
    const reading = data ?? usableFields.safeParse(sent).data;
    const invalid = error && {
      index,
      code: 'invalid_input',
      message: describeIssues(error).message,
    };
    const at = reading?.at ?? now;
    if (reading) latestAt = Math.max(at, latestAt ?? at);

    if (reading && at > now + MAX_CLOCK_LEAD) {
      rejected.push(rejection(index, 'time_ahead', reading.loom));
    } else if (reading && at < now - MAX_WRITE_AGE) {
      rejected.push(rejection(index, 'reading_too_old', reading.loom));
    } else {
      if (reading && saysAnything(reading))
        readings.push(Object.assign(reading, { index, counter: counterOf(reading) }));
      if (invalid)
        rejected.push(
          reading
            ? { ...invalid, message: `${reading.loom}: ${invalid.message}`, partly: true }
            : invalid,
        );
    }
  }
  return { size: batch.length, readings, rejected, clockLead: (latestAt ?? now) - now };
};

/** What an electrician should be told about a batch. A fast clock explains every other rejection. */
export const problemOfBatch = (
  clockLead: number,
  last: Rejection | undefined,
): GatewayProblem | null => {
  const minutes = Math.round(Math.abs(clockLead) / MINUTE);
  const message = last?.message ?? '';
  if (clockLead > MAX_CLOCK_LEAD) return { kind: 'clock_fast', minutes, message };
  if (last?.code === 'invalid_input') return { kind: 'bad_field', message };
  if (last && last.code !== 'reading_too_old') return { kind: 'unknown_loom', message };
  return clockLead < -MAX_CLOCK_LEAD ? { kind: 'clock_slow', minutes, message } : null;
};
