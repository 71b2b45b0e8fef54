import type { NewStatus } from '@weftwatch/domain/contracts/looms';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import type { Span } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';

import { logProduction } from '../../server/src/commands/counts/logProduction';
import { closePeriod } from '../../server/src/commands/earnings/closePeriod';
import { addPayAdjustment } from '../../server/src/commands/earnings/savePayAdjustment';
import { fillFigures } from '../../server/src/commands/figures/fillFigures';
import { linkLooms } from '../../server/src/commands/gateways/linkLooms';
import { setStatus } from '../../server/src/commands/looms/setStatus';
import { markDayOff } from '../../server/src/commands/schedule/markDayOff';
import { stopFloor } from '../../server/src/commands/stoppages/stopFloor';
import type { Context } from '../../server/src/db/context';
import { lockLoomsWhere } from '../../server/src/db/locks';
import { seededRandom } from '../simulator/random';
import { loadAllBeams } from './beams';
import { doChores } from './chores';
import { POWER_CUT_CODE } from './layout';
import { unlessRefused, type Mill, type MillLoom } from './mill';

const setLooms = async (mill: Mill, looms: MillLoom[], status: NewStatus['status'], at: number) => {
  for (const loom of looms) {
    const write = { id: mill.idOf(status, loom.id, at), status };
    await unlessRefused(
      mill.write(mill.supervisor, at, write, (context) => setStatus(context, loom.id, write)),
    );
  }
};

const readDialBaselines = async (mill: Mill, at: number) => {
  for (const loom of mill.looms.filter(({ counterMultiplier }) => counterMultiplier)) {
    const baseline = {
      id: mill.idOf('baseline', loom.id),
      loomId: loom.id,
      reading: Math.round(seededRandom('dial', loom.code).between(100_000, 600_000)),
    };
    await mill.write(mill.supervisor, at, baseline, logProduction);
  }
};

const beginWork = async (mill: Mill, at: number) => {
  const { dayOff, firstStartAt } = mill.story;
  await mill.command(mill.manager, at, (context) =>
    markDayOff(context, { date: dayOff, label: 'Mill holiday' }),
  );
  await loadAllBeams(mill, at, firstStartAt);
  await readDialBaselines(mill, at);
  await setLooms(mill, mill.looms, 'running', at);
};

const recordPowerCut = async (mill: Mill, at: number) =>
  mill.write(
    mill.supervisor,
    at,
    {
      id: mill.idOf('power cut'),
      reasonId: mill.reasonWithCode(POWER_CUT_CODE).id,
      note: 'Feeder tripped at the substation',
      at: toIso(mill.story.powerCut.startAt),
      endAt: toIso(at),
    },
    stopFloor,
  );

/** The manager closes the first week, and the test operator asks for an advance on the next. */
const holdPayDay = async (mill: Mill, at: number) => {
  await fillFigures(await mill.contextAt(at));
  await mill.command(mill.manager, at, async (context) => {
    await closePeriod(context, mill.story.firstPayPeriod);
    await addPayAdjustment(context, {
      id: mill.idOf('advance'),
      operatorId: mill.operator.userId,
      date: dateAt(context.factory.timeZone, at),
      kind: 'advance',
      amount: '-1500',
      note: 'School fees',
    });
  });
};

/** Plays the parts of the story that fall in a span. */
export const playEvents = (mill: Mill, span: Span) => {
  const { foundedAt, payDayAt, powerCut, outOfWarp } = mill.story;
  const waiting = mill.looms.filter(({ code }) => code === outOfWarp.code);
  return doChores(span, [
    { at: foundedAt, perform: (at) => beginWork(mill, at) },
    { at: payDayAt, perform: (at) => holdPayDay(mill, at) },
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
    const relink = async (context: Context) =>
      linkLooms(context, await lockLoomsWhere(context, { gatewayId: id }), id);
    await mill.command(mill.manager, endAt, relink);
  }
  await loadAllBeams(mill, endAt, now);
  await setLooms(mill, mill.looms, 'running', endAt);
};
