import { randomUUID } from 'node:crypto';

import { orNotFound } from '@weftwatch/domain/refusal';
import type { SetupChange } from '@weftwatch/domain/setups';
import { OPEN } from '@weftwatch/domain/spans';
import { groupBy } from 'es-toolkit';
import type { Attributes } from 'sequelize';

import { within, type Context, type MemberContext } from '../../db/context';
import { Loom, type LoomRow } from '../../db/models/Loom';
import { LoomSetup } from '../../db/models/LoomSetup';
import type { Voiding } from '../../db/models/voidingAttributes';
import { idsOf } from '../../db/rows';
import { markStale } from '../../db/sql/write/figureCache';
import { loadSetups } from '../../queries/looms/loadSetups';
import { fitRisesToCounts } from '../figures/fitRisesToCounts';

/** Each loom keeps a copy of the end of its timeline, which is all that most reads need. */
const updateCurrentSetups = async (context: Context, loomIds: string[], changedFrom: number) => {
  const ends = [...(await loadSetups(context, loomIds))].map(([id, { current, past }]) => ({
    id,
    values: { ...current, setupChangedAt: new Date(past.at(-1)?.endAt ?? 0) },
  }));
  for (const alike of Object.values(groupBy(ends, ({ values }) => JSON.stringify(values)))) {
    await Loom.update(orNotFound(alike[0]).values, within(context, { id: idsOf(alike) }));
  }
  await fitRisesToCounts(context, loomIds, { startAt: changedFrom, endAt: context.now });
  await markStale(
    context,
    loomIds.map((loomId) => ({ loomId, startAt: changedFrom, endAt: OPEN })),
  );
};

type NewSetup = SetupChange &
  Pick<Attributes<LoomSetup>, 'id' | 'source'> & { at: number; styleDensity?: number | null };

/** Adds a step to the timelines of some locked looms. Before its first, a loom's own values are stored. */
export const addSetups = async (context: MemberContext, looms: LoomRow[], setup: NewSetup) => {
  const { member, now, transaction } = context;
  const at = Math.min(setup.at, now);
  const receivedAt = new Date(now);
  const firsts = looms
    .filter(({ setupChangedAt }) => setupChangedAt === null)
    .map(({ id, picksPerMetre, ratedPicksPerMin }) => ({
      id: randomUUID(),
      loomId: id,
      source: 'first' as const,
      at: new Date(0),
      picksPerMetre,
      ratedPicksPerMin,
      receivedAt,
    }));
  const steps = looms.map(({ id }) => ({
    ...setup,
    loomId: id,
    at: new Date(at),
    enteredBy: member.userId,
    receivedAt,
  }));

  await LoomSetup.bulkCreate([...firsts, ...steps], { transaction, returning: false });
  await updateCurrentSetups(context, idsOf(looms), at);
};

/** Takes a style change or a beam out of the timelines of some locked looms. */
export const voidSetups = async (
  context: Context,
  id: string,
  loomIds: string[],
  voiding: Voiding,
) => {
  const [, [voided]] = await LoomSetup.update(voiding, {
    where: { id, loomId: loomIds, voidedAt: null },
    returning: true,
    transaction: context.transaction,
  });
  if (voided) await updateCurrentSetups(context, loomIds, voided.at.getTime());
};
