import type { LoomDetail } from '@weftwatch/domain/contracts/floor';
import { quartersOf } from '@weftwatch/domain/figures/quarters';
import type { Span } from '@weftwatch/domain/spans';

/** Every quarter of the run. Those still to come, or not yet counted by hand, are gaps and not 0. */
export const speedColumns = ({ speed, gatewayId, lastCountAt }: LoomDetail, run: Span) => {
  const countedUntil = lastCountAt ? Date.parse(lastCountAt) : run.startAt;
  return quartersOf(run, run.startAt).map(({ startAt }, index) => ({
    startAt,
    value: gatewayId || startAt < countedUntil ? (speed[index]?.picksPerMin ?? null) : null,
  }));
};
