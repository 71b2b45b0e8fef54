import type { LoomDetail } from '@weftwatch/domain/contracts/floor';
import { quartersOf } from '@weftwatch/domain/figures/quarters';
import type { Span } from '@weftwatch/domain/spans';

/** Every quarter of the run. Those still to come, or not counted yet, are gaps and not 0. */
export const speedColumns = ({ speed }: LoomDetail, run: Span) =>
  quartersOf(run, run.startAt).map(({ startAt }) => ({
    startAt,
    value: speed.find((quarter) => Date.parse(quarter.startAt) === startAt)?.picksPerMin ?? null,
  }));
