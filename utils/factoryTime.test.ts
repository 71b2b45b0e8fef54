import { factoryTime } from './factoryTime';

const kolkata = factoryTime([{ from: '2026-01-01T00:00:00Z', minutes: 330 }]);
const rome = factoryTime([
  { from: '2026-10-25T01:00:00Z', minutes: 60 },
  { from: '2027-03-28T01:00:00Z', minutes: 120 },
]);

it('dates an instant by the factory’s midnight', () => {
  expect(kolkata.dateOf('2027-01-11T18:30:00Z')).toBe('2027-01-12');
});

it('follows the factory’s change to summer time', () => {
  const instants = ['2027-03-28T00:59:00Z', '2027-03-28T01:00:00Z'];

  expect(instants.map(rome.timeOf)).toEqual(['01:59', '03:00']);
});

it.each([
  ['01:30', '2027-03-28T00:30:00Z'],
  ['06:00', '2027-03-28T04:00:00Z'],
])('finds %s on the night of that change', (time, instant) => {
  expect(rome.instantOf('2027-03-28', time)).toBe(Date.parse(instant));
});
