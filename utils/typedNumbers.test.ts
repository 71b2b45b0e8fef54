import { readDecimal, readWhole } from './typedNumbers';

it.each([
  ['27\u202f000', 27000],
  ['27’000', 27000],
  ['1.234.567', 1234567],
  ['٥٠٠', 500],
  ['٢٧٬٠٠٠', 27000],
  ['007', 7],
])('reads the whole number %s as %d', (typed, value) => {
  expect(readWhole(typed)).toEqual({ value });
});

it.each([
  ['', 'empty'],
  ['−3', 'negative'],
  ['1e3', 'notANumber'],
  ['1,2,3', 'notANumber'],
  ['.', 'notANumber'],
  ['0,500', 'notWhole'],
  // More likely 27,000 with a digit missing than 27.
  ['27,00', 'notWhole'],
])('refuses the whole number %p as %s', (typed, problem) => {
  expect(readWhole(typed)).toEqual({ problem });
});

it.each([
  ['1,250.5', ',', 1250.5],
  ['1.250,5', '.', 1250.5],
  ['1.250', '.', 1.25],
  ['1.250', ',', 1250],
  ['0,250', '.', 0.25],
  [',5', '.', 0.5],
  ['١٢٫٥', '.', 12.5],
  ['١٫٢٥٠', '٫', 1.25],
])('reads %s, where the decimal mark is %p, as %d', (typed, mark, value) => {
  expect(readDecimal(typed, mark)).toEqual({ value });
});
