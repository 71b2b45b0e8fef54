import type * as Api from '@weftwatch/domain/contracts/types';
import { canSupervise } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';
import { changeToStyle } from '@weftwatch/domain/setups';
import { OPEN } from '@weftwatch/domain/spans';
import { pick } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { Beam } from '../../db/models/Beam';
import type { LoomRow } from '../../db/models/Loom';
import { LoomSetup } from '../../db/models/LoomSetup';
import { markStale } from '../../db/sql/write/figureCache';
import { presentBeam } from '../../queries/beams/presentBeam';
import { hasBeams } from '../../queries/floor/findFeaturesInUse';
import { findSetupAt } from '../../queries/looms/loadSetups';
import { loadStyleNames } from '../../queries/settings/listStyles';
import { publishLooms, publishResync } from '../notices/publish';
import { lockOwnLoom, madeAtOrNow } from '../writes/lockOwnLoom';
import { replacementBy } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';
import { findOfferedStyle } from './changeStyle';
import { findOrAddStyle } from './saveStyle';
import { addSetups } from './storeSetups';
import { lockBeam, removeBeam } from './voidBeam';

/** Density sets wages. So only a supervisor or manager changes it, and only by choosing from the list. */
const decideSetup = async (
  context: WriteContext,
  loom: LoomRow,
  { styleId, style: name }: Api.NewBeam,
  at: number,
) => {
  const styleOnly = (style: Api.Style) => ({
    styleId: style.id,
    styleDensity: style.picksPerMetre,
  });
  if (styleId) {
    const style = await findOfferedStyle(context, styleId, at);
    return canSupervise(context.member) ? changeToStyle(style) : styleOnly(style);
  }
  if (!name) return null;
  return styleOnly(
    await findOrAddStyle(context, name, (await findSetupAt(context, loom, at)).picksPerMetre),
  );
};

/** A correction that keeps the style changes no figure, even if that style has been edited since. */
const copySetupOf = ({ transaction }: Context, { id, loomId }: Beam) =>
  LoomSetup.findOne({ where: { id, loomId }, transaction }).then(
    (setup) =>
      setup &&
      pick(setup.get(), [
        'position',
        'styleId',
        'picksPerMetre',
        'ratedPicksPerMin',
        'styleDensity',
      ]),
  );

/** A beam is on its loom until the next one is loaded. */
export const loadBeam = async (context: WriteContext, loomId: string, input: Api.NewBeam) => {
  const { member, now, transaction } = context;
  const { id, number, warpLot, lengthMetres } = input;
  const original = input.replaces ? await lockBeam(context, input.replaces) : null;
  if (original && original.loomId !== loomId) throw new Refusal('not_found');
  if (original?.voidedAt) throw new Refusal('record_voided');
  if (original) await removeBeam(context, original, replacementBy(context, id));

  const loom = await lockOwnLoom(context, loomId);
  if (loom.retired && !original) throw new Refusal('loom_retired');
  const at = original && !input.at ? original.startAt.getTime() : madeAtOrNow(context);
  const setup =
    original && original.styleId === input.styleId
      ? await copySetupOf(context, original)
      : await decideSetup(context, loom, input, at);

  const isFirstBeam = !(await hasBeams(context));
  const startAt = new Date(at);
  const next = await Beam.findOne({
    where: { loomId, voidedAt: null, startAt: { [Op.gt]: startAt } },
    order: ['startAt'],
    transaction,
  });
  const onLoom = {
    startAt: { [Op.lte]: startAt },
    [Op.or]: [{ endAt: null }, { endAt: { [Op.gt]: startAt } }],
  };
  await Beam.update({ endAt: startAt }, { where: { loomId, ...onLoom }, transaction });
  const beam = await Beam.create(
    {
      id,
      loomId,
      number,
      warpLot,
      lengthMetres,
      startAt,
      styleId: setup?.styleId,
      endAt: next?.startAt ?? null,
      enteredBy: member.userId,
      receivedAt: new Date(now),
    },
    { transaction },
  );

  if (setup) await addSetups(context, [loom], { id, source: 'beam', at, ...setup });
  await markStale(context, [{ loomId, startAt: at, endAt: OPEN }]);
  await publishLooms(context, [loomId]);
  // With the factory's first beam, phones begin to show what there is about beams.
  if (isFirstBeam) await publishResync(context);
  return { record: presentBeam(beam, await loadStyleNames(context)), loomIds: [loomId] };
};
