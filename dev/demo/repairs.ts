import type { Member } from '@weftwatch/domain/contracts/types';
import { OPEN, type Span } from '@weftwatch/domain/spans';
import { HOUR, MINUTE } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import { repairBreakdown, takeBreakdown } from '../../server/src/commands/stoppages/repairs';
import { within } from '../../server/src/db/context';
import { Stoppage } from '../../server/src/db/models/Stoppage';
import { seededRandom } from '../simulator/random';
import { doChores, type Chore } from './chores';
import type { Mill } from './mill';
import type { StaffedMill } from './roster';

const LONGEST_BREAKDOWN = 2 * HOUR;

const REPAIRS = [
  { note: 'Changed the seal, and bled the line', part: 'Pump seal' },
  { note: 'Set the timing again' },
  { note: 'Replaced the worn belt', part: 'V-belt A42' },
];

const choresFor = (mill: Mill, fitter: Member, { id, startAt, endAt }: Stoppage): Chore[] => {
  const random = seededRandom('repair', startAt.getTime());
  const take = { id: mill.idOf('take', id) };
  const repair = { id: mill.idOf('repair', id), ...random.pick(REPAIRS) };
  return [
    {
      at: startAt.getTime() + Math.round(random.between(4, 15) * MINUTE),
      perform: (at) => mill.write(fitter, at, take, (context) => takeBreakdown(context, id)),
    },
    {
      at: endAt?.getTime() ?? OPEN,
      perform: (at) =>
        mill.write(fitter, at, repair, (context) => repairBreakdown(context, id, repair)),
    },
  ];
};

/** The fitter comes to each breakdown after some minutes, and notes what was done. */
export const mendLooms = async (mill: StaffedMill, span: Span) => {
  const fitter = mill.members.find((member) => member.fitter);
  if (!fitter) return;
  const breakdowns = await Stoppage.findAll(
    within(mill.context, { breakdownAt: { [Op.gt]: new Date(span.startAt - LONGEST_BREAKDOWN) } }),
  );
  await doChores(
    span,
    breakdowns.flatMap((breakdown) => choresFor(mill, fitter, breakdown)),
  );
};
