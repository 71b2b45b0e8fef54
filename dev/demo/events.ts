import type { NewStatus } from '@weftwatch/domain/contracts/looms';
import type { Span } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';

import { markDayOff } from '../../server/src/daysOff/markDayOff';
import { lockLoomsWhere } from '../../server/src/db/locks';
import type { Scope } from '../../server/src/db/scope';
import { stopFloor } from '../../server/src/floorStops/stopFloor';
import { linkLooms } from '../../server/src/gateways/linkLooms';
import { setStatus } from '../../server/src/looms/setStatus';
import { logProduction } from '../../server/src/production/logProduction';
import { inFactory } from '../../server/src/runs/inFactory';
import { seededRandom } from '../simulator/random';
import { loadAllBeams } from './beams';
import { doChores } from './chores';
import { POWER_CUT_CODE } from './layout';
import { unlessRefused, type Mill, type MillLoom } from './mill';

const setLooms = async (mill: Mill, looms: MillLoom[], status: NewStatus['status'], at: number) => {
  for (const loom of looms) {
    const write = { id: mill.idOf(status, loom.id, at), status };
    await unlessRefused(setStatus(mill.servicesAt(at), mill.supervisor, loom.id, write));
  }
};

const readDialBaselines = async (mill: Mill, at: number) => {
  for (const loom of mill.looms.filter(({ counterMultiplier }) => counterMultiplier)) {
    await logProduction(mill.servicesAt(at), mill.supervisor, {
      id: mill.idOf('baseline', loom.id),
      loomId: loom.id,
      reading: Math.round(seededRandom('dial', loom.code).between(100_000, 600_000)),
    });
  }
};

const beginWork = async (mill: Mill, at: number) => {
  const { dayOff, firstStartAt } = mill.story;
  await markDayOff(mill.servicesAt(at), mill.manager, { date: dayOff, label: 'Mill holiday' });
  await loadAllBeams(mill, at, firstStartAt);
  await readDialBaselines(mill, at);
  await setLooms(mill, mill.looms, 'running', at);
};

const recordPowerCut = async (mill: Mill, at: number) =>
  stopFloor(mill.servicesAt(at), mill.supervisor, {
    id: mill.idOf('power cut'),
    reasonId: mill.reasonWithCode(POWER_CUT_CODE).id,
    note: 'Feeder tripped at the substation',
    at: toIso(mill.story.powerCut.startAt),
    endAt: toIso(at),
  });

/** Plays the parts of the story that fall in a span. */
export const playEvents = (mill: Mill, span: Span) => {
  const { foundedAt, powerCut, outOfWarp } = mill.story;
  const waiting = mill.looms.filter(({ code }) => code === outOfWarp.code);
  return doChores(span, [
    { at: foundedAt, perform: (at) => beginWork(mill, at) },
    { at: powerCut.endAt, perform: (at) => recordPowerCut(mill, at) },
    { at: outOfWarp.startAt, perform: (at) => setLooms(mill, waiting, 'idle', at) },
    { at: outOfWarp.endAt, perform: (at) => setLooms(mill, waiting, 'running', at) },
  ]);
};

/** Skips a long absence. The looms stand idle through it, so that it lowers no figure. */
export const closeDuring = async (mill: Mill, { startAt, endAt }: Span, now: number) => {
  await setLooms(mill, mill.looms, 'idle', startAt);

  // Linked anew, so that the next reading is a baseline.
  for (const { id } of mill.gateways) {
    const relink = async (scope: Scope) =>
      linkLooms(scope, await lockLoomsWhere(scope, { gatewayId: id }), id);
    await inFactory(mill.servicesAt(endAt), mill, relink);
  }
  await loadAllBeams(mill, endAt, now);
  await setLooms(mill, mill.looms, 'running', endAt);
};
