import { valueTicks } from './valueTicks';

it.each([
  [0, [0, 1]],
  [9, [0, 5, 10]],
  [91, [0, 25, 50, 75, 100]],
  [600, [0, 200, 400, 600]],
  [2100, [0, 1000, 2000, 3000]],
])('reaches %d in round steps', (highest, ticks) => {
  expect(valueTicks(highest)).toEqual(ticks);
});
