import { rangeOf } from './dateRanges';

it.each([
  ['today', '2028-03-03', '2028-03-03'],
  ['yesterday', '2028-03-02', '2028-03-02'],
  ['week', '2028-02-26', '2028-03-03'],
  ['thisMonth', '2028-03-01', '2028-03-03'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
])('on 3 March 2028, %s runs from %s to %s', (preset, from, to) => {
  expect(rangeOf(preset, '2028-03-03')).toEqual({ from, to });
});
