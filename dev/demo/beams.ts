import { DAY, HOUR } from '@weftwatch/domain/time';
import { sortBy } from 'es-toolkit';

import { fillFigures } from '../../server/src/commands/figures/fillFigures';
import { loadBeam } from '../../server/src/commands/styles/loadBeam';
import { listRunningOut } from '../../server/src/queries/beams/listBeams';
import { seededRandom } from '../simulator/random';
import { warpLotOf } from './layout';
import { unlessRefused, type Mill, type MillLoom } from './mill';

const BEAM_LIFE = 16 * DAY;

const loadBeamUntil = (mill: Mill, loom: MillLoom, startAt: number, endAt: number) => {
  const metres = loom.picksIn({ startAt, endAt }) / loom.picksPerMetre;
  const beam = {
    id: mill.idOf('beam', loom.id, startAt),
    styleId: mill.styles.find(({ name }) => name === loom.style)?.id,
    number: String(Math.round(seededRandom('beam', loom.code, startAt).between(1000, 9999))),
    warpLot: warpLotOf(loom),
    lengthMetres: Math.ceil(metres / 10) * 10,
  };
  return unlessRefused(
    mill.write(mill.supervisor, startAt, beam, (context) => loadBeam(context, loom.id, beam)),
  );
};

/** Gives every loom a beam. They run out one by one, the first a few hours after `lastUntil`. */
export const loadAllBeams = (mill: Mill, at: number, lastUntil: number) => {
  const shuffled = sortBy(mill.looms, [({ code }) => seededRandom('beam', code).between(0, 1)]);
  return Promise.all(
    shuffled.map((loom, turn) => loadBeamUntil(mill, loom, at, lastUntil + (2 + turn * 8) * HOUR)),
  );
};

export const replaceEmptyBeams = async (mill: Mill, at: number) => {
  const context = await mill.contextAt(at);
  await fillFigures(context);
  const beams = await listRunningOut(context);
  for (const { loomId } of beams.filter(({ metresLeft }) => metresLeft === 0)) {
    const loom = mill.looms.find(({ id }) => id === loomId);
    if (loom) await loadBeamUntil(mill, loom, at, at + BEAM_LIFE);
  }
};
