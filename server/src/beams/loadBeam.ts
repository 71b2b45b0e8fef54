import type { LoadedBeam, NewBeam } from '@weftwatch/domain/contracts/beams';
import type { Member } from '@weftwatch/domain/contracts/members';
import { Refusal } from '@weftwatch/domain/refusal';
import { Op } from 'sequelize';

import type { BeamRow } from '../db/models/looms';
import { markStale } from '../figures/markStale';
import { onwards } from '../history/loadHistories';
import { announce } from '../live/announce';
import type { Services } from '../services';
import { floorWrite } from '../writes/floorWrite';
import { lockOwnLoom } from '../writes/lockOwnLoom';

export type StoredBeam = Pick<BeamRow, 'id' | 'loomId' | 'style' | 'lengthMetres' | 'startAt'>;

export const presentBeam = ({
  id,
  loomId,
  style,
  lengthMetres,
  startAt,
}: StoredBeam): LoadedBeam => ({
  id,
  loomId,
  style,
  lengthMetres,
  loadedAt: startAt.toISOString(),
});

/** A beam is on its loom until the next one is loaded. */
export const loadBeam = (services: Services, member: Member, loomId: string, input: NewBeam) =>
  floorWrite(services, member, { ...input, action: 'loadBeam' }, async (scope, at) => {
    const { db, transaction } = scope;
    const { loom } = await lockOwnLoom(scope, member, loomId, at);
    if (loom.retired) throw new Refusal('loom_retired');

    const startAt = new Date(at);
    const next = await db.Beam.findOne({
      where: { loomId, startAt: { [Op.gt]: startAt } },
      order: ['startAt'],
      transaction,
    });
    const onLoom = {
      startAt: { [Op.lte]: startAt },
      [Op.or]: [{ endAt: null }, { endAt: { [Op.gt]: startAt } }],
    };
    await db.Beam.update({ endAt: startAt }, { where: { loomId, ...onLoom }, transaction });
    const beam = await db.Beam.create(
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

    await markStale(scope, [onwards(loom, at)]);
    await announce(scope, 'looms', [loomId]);
    return presentBeam(beam);
  });
