import { orNotFound } from '@weftwatch/domain/refusal';
import { OPEN } from '@weftwatch/domain/spans';

import type { Context } from '../../db/context';
import { lockLoom } from '../../db/locks';
import { Beam } from '../../db/models/Beam';
import type { Voiding } from '../../db/models/voidingAttributes';
import { markStale } from '../../db/sql/write/figureCache';
import { presentBeam } from '../../queries/beams/presentBeam';
import { loadStyleNames } from '../../queries/settings/listStyles';
import { publishLooms } from '../notices/publish';
import { refuseUnlessMayCorrect } from '../writes/lockOwnLoom';
import { voidingOf } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';
import { voidSetups } from './storeSetups';

export const lockBeam = async (context: WriteContext, id: string) => {
  const { transaction } = context;
  const beam = orNotFound(await Beam.findByPk(id, { transaction }));
  // This also refuses another factory's beam.
  await lockLoom(context, beam.loomId);
  await refuseUnlessMayCorrect(context, beam, beam.startAt);
  return beam.reload({ transaction });
};

/** The beam before it takes over its time. */
export const removeBeam = async (context: Context, beam: Beam, voiding: Voiding) => {
  const { transaction } = context;
  const { id, loomId, startAt, endAt } = beam;
  await beam.update({ ...voiding, endAt: startAt }, { transaction });
  const previous = await Beam.findOne({
    where: { loomId, voidedAt: null, endAt: startAt },
    order: [
      ['startAt', 'DESC'],
      ['receivedAt', 'DESC'],
    ],
    transaction,
  });
  await previous?.update({ endAt }, { transaction });
  await voidSetups(context, id, [loomId], voiding);
  await markStale(context, [{ loomId, startAt: startAt.getTime(), endAt: OPEN }]);
};

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidBeam = async (context: WriteContext, id: string, note: string) => {
  const beam = await lockBeam(context, id);
  if (!beam.voidedAt) {
    await removeBeam(context, beam, voidingOf(context, note));
    await publishLooms(context, [beam.loomId]);
  }
  return { record: presentBeam(beam, await loadStyleNames(context)), loomIds: [beam.loomId] };
};
