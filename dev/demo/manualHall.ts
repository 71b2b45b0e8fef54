import { lengthOf, type Span } from '@weftwatch/domain/spans';
import { MINUTE } from '@weftwatch/domain/time';

import { endStoppage } from '../../server/src/commands/stoppages/endStoppage';
import { startStoppage } from '../../server/src/commands/stoppages/startStoppage';
import type { Stop } from '../simulator/stops';
import { doChores, type Chore } from './chores';
import { countChores } from './counts';
import { gateways } from './layout';
import type { Mill, MillLoom } from './mill';
import type { StaffedMill } from './roster';

// Nobody takes out a phone for a stop that is mended in a few minutes.
const isWorthRecording = (stop: Stop) => stop.status !== 'off' && lengthOf(stop) > 12 * MINUTE;

const stoppageChores = (mill: StaffedMill, loom: MillLoom, stop: Stop): Chore[] => {
  const id = mill.idOf('stoppage', loom.id, stop.startAt);
  const start = async (at: number) => {
    const { kind, id: reasonId } = mill.reasonWithCode(stop.code);
    const operator = mill.whoMinds(loom, at);
    await mill.write(operator, at, { id, kind, reasonId }, (context, input) =>
      startStoppage(context, loom.id, input),
    );
  };
  const end = async (at: number) => {
    const operator = mill.whoMinds(loom, at);
    await mill.write(operator, at, { id: mill.idOf('end', id) }, (context) =>
      endStoppage(context, id),
    );
  };
  return [
    { at: stop.startAt, perform: start },
    { at: stop.endAt, perform: end },
  ];
};

const manualLoomsOf = (mill: Mill) =>
  mill.looms.filter(({ code }) => !gateways.some(({ codes }) => codes.includes(code)));

/** Operators count the looms that have no gateway, and record their longer stops. */
export const workManualHall = async (mill: StaffedMill, span: Span) => {
  await Promise.all(
    manualLoomsOf(mill).map((loom) => {
      const stops = loom.stopsIn(span).filter(isWorthRecording);
      return doChores(span, [
        ...stops.flatMap((stop) => stoppageChores(mill, loom, stop)),
        ...countChores(mill, loom, span),
      ]);
    }),
  );
};
