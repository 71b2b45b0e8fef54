import { dialStepOf } from '@weftwatch/domain/dialReadings';
import { OPEN, type Span } from '@weftwatch/domain/spans';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { PastCounting } from '../../db/models/PastCounting';
import { groupByLoom } from '../../db/rows';
import type { CalculatedLoom } from './listLooms';

/** How a loom was counted for a time: by a gateway, by its dial, or else in amounts. */
export interface CountingMethod extends Span, Pick<LoomRow, 'gatewayId' | 'counterSeries'> {
  loomId: string;
  /** The picks in one step of its dial. */
  multiplier: number | null;
}

/** Every way in which a loom has been counted, oldest first. */
export const loadCountings = async ({ transaction }: Context, loom: LoomRow) => {
  const past =
    loom.counterSeries === 0
      ? []
      : await PastCounting.findAll({
          where: { loomId: loom.id },
          order: ['counterSeries'],
          raw: true,
          transaction,
        });
  return [...past, { ...loom, endAt: null }].map(
    ({ gatewayId, counterSeries, counterMultiplier, endAt }, index): CountingMethod => ({
      loomId: loom.id,
      gatewayId,
      counterSeries,
      multiplier: dialStepOf({ gatewayId, counterMultiplier }),
      startAt: past[index - 1]?.endAt.getTime() ?? 0,
      endAt: endAt?.getTime() ?? OPEN,
    }),
  );
};

/** The dial of that time. If the loom had none yet, a reading is the first of its next dial. */
export const dialAt = (countings: CountingMethod[], at: number) =>
  countings.find((counting) => counting.endAt > at && counting.multiplier !== null);

/** By loom, the ways of counting that were given up after an instant, oldest first. */
export const loadPastCountings = async (
  { transaction, now }: Context,
  loomIds: string[],
  since: number,
) => {
  const where = { loomId: loomIds, endAt: { [Op.gte]: new Date(since) } };
  return groupByLoom(
    since > now
      ? []
      : await PastCounting.findAll({ where, order: ['counterSeries'], raw: true, transaction }),
  );
};

/** Until when people count a loom in the run under way. */
export const handCountedUntilOf = (loom: CalculatedLoom) =>
  loom.gatewayId ? (loom.handCountedUntil?.getTime() ?? 0) : OPEN;

/** The same for any run. Linking or unlinking a loom later changes nothing about it. */
export const handCountedUntilIn = (run: Span, loom: CalculatedLoom, past: PastCounting[] = []) => {
  const atBell = past.find(({ endAt }) => endAt.getTime() >= run.endAt);
  if (!atBell) return handCountedUntilOf(loom);
  return atBell.gatewayId ? 0 : OPEN;
};
