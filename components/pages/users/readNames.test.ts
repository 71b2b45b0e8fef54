import { readNames } from './readNames';

it.each([
  ['Ramesh Patel', { name: 'Ramesh Patel' }],
  ['  Ramesh   Patel, ', { name: 'Ramesh Patel' }],
  ['12. Ramesh Patel', { name: 'Ramesh Patel' }],
  ['• રમેશ પટેલ', { name: 'રમેશ પટેલ' }],
  ['Patel, Ramesh', { name: 'Patel, Ramesh' }],
  ['Ramesh 2', { name: 'Ramesh 2' }],
  ['104\tRamesh Patel', { name: 'Ramesh Patel', staffNumber: '104' }],
  ['W-104 Ramesh Patel', { name: 'Ramesh Patel', staffNumber: 'W-104' }],
  ['Ramesh Patel, १०४', { name: 'Ramesh Patel', staffNumber: '104' }],
])('reads %j', (line, operator) => {
  expect(readNames(line)).toEqual([operator]);
});

it('skips empty lines, whatever ends them', () => {
  expect(readNames('Asha\r\n\r\n \nBina\rChetan\n')).toHaveLength(3);
});
