import type * as Api from '@weftwatch/domain/contracts/types';
import { Refusal } from '@weftwatch/domain/refusal';
import { OPEN } from '@weftwatch/domain/spans';
import { Op } from 'sequelize';

import { Beam } from '../../db/models/Beam';
import { markStale } from '../../db/sql/write/figureCache';
import { presentBeam } from '../../queries/beams/presentBeam';
import { publishLooms } from '../notices/publish';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import type { WriteContext } from '../writes/writeOnce';

/** A beam is on its loom until the next one is loaded. */
export const loadBeam = async (context: WriteContext, loomId: string, input: Api.NewBeam) => {
  const { member, madeAt: at, transaction } = context;
  const loom = await lockOwnLoom(context, loomId);
  if (loom.retired) throw new Refusal('loom_retired');

  const startAt = new Date(at);
  const next = await Beam.findOne({
    where: { loomId, startAt: { [Op.gt]: startAt } },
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
      id: input.id,
      loomId,
      style: input.style ?? '',
      lengthMetres: input.lengthMetres ?? null,
      startAt,
      endAt: next?.startAt ?? null,
      enteredBy: member.userId,
    },
    { transaction },
  );

  await markStale(context, [{ loomId, startAt: at, endAt: OPEN }]);
  await publishLooms(context, [loomId]);
  return { record: presentBeam(beam), loomIds: [loomId] };
};
