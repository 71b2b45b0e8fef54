import type { Language, Role } from '@weftwatch/domain/contracts/members';

import { codes, shifts } from './layout';
import { demoLogins } from './logins';

export interface DemoPerson {
  name: string;
  /** Without one, they are added by name. */
  email?: string;
  role: Role;
  language?: Language;
  fitter?: boolean;
  /** An operator's repeating assignment. */
  works?: { shiftNames: string[]; codes: string[] };
}

// Gateway looms, counted ones and dials, in every shift: there is something to try at any hour.
const testOperatorWorks = {
  shiftNames: shifts.map(({ name }) => name),
  codes: [...codes('A', 1, 4), ...codes('C', 5, 8)],
};
const hallA = codes('A', 5, 18);
const hallB = codes('B', 1, 18);
const hallC = [...codes('C', 1, 4), ...codes('C', 9, 12)];

const operator = (name: string, shiftName: string, loomCodes: string[]): DemoPerson => ({
  name,
  role: 'operator',
  works: { shiftNames: [shiftName], codes: loomCodes },
});

/** Everyone whom the manager invites or adds. */
export const crew: DemoPerson[] = [
  { ...demoLogins.supervisor, role: 'supervisor' },
  { ...demoLogins.operator, role: 'operator', works: testOperatorWorks },
  operator('Anita Rathod', 'Morning', hallA),
  operator('Bijay Swain', 'Morning', hallB),
  { ...operator('Suresh Yadav', 'Morning', hallC), language: 'hi' },
  operator('Farida Ansari', 'Evening', hallA),
  { ...operator('Jignesh Solanki', 'Evening', hallB), language: 'gu' },
  operator('Kavita Pawar', 'Evening', hallC),
  operator('Manoj Pradhan', 'Night', hallA),
  operator('Deepak Maurya', 'Night', hallB),
  operator('Santosh Behera', 'Night', hallC),
  { name: 'Harish Mistry', role: 'operator', fitter: true },
];
