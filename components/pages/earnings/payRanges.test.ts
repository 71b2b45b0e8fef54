import { zipObject } from 'es-toolkit';

import { stepRange } from './payRanges';

it.each([
  ['2027-01-04 2027-01-10', '2027-01-11 2027-01-17'],
  ['2027-01-01 2027-01-15', '2027-01-16 2027-01-31'],
  ['2028-02-01 2028-02-15', '2028-02-16 2028-02-29'],
  ['2027-12-16 2027-12-31', '2028-01-01 2028-01-15'],
  ['2027-01-01 2027-01-31', '2027-02-01 2027-02-28'],
  ['2027-01-03 2027-01-12', '2027-01-13 2027-01-22'],
])('steps between %s and %s', (...texts) => {
  const [earlier, later] = texts.map((text) => zipObject(['from', 'to'], text.split(' ')));

  expect([stepRange(earlier, 1), stepRange(later, -1)]).toEqual([later, earlier]);
});
