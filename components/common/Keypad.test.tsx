import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderInShell } from '@/tests/app/support/renderInShell';

import { Keypad } from './Keypad';
import { Text } from './Text';

const POINT = 'Decimal point';

const Entry = () => {
  const [value, setValue] = useState('');
  return (
    <>
      <Text>Entered {value}</Text>
      <Keypad decimal maxLength={4} value={value} onChange={setValue} />
    </>
  );
};

it.each([
  ['drops a leading zero', ['0', '7'], '7'],
  ['puts a zero before a leading point', [POINT, '5'], '0.5'],
  ['takes one point only', ['1', POINT, '2', POINT], '1.2'],
  ['deletes the last digit', ['1', '2', 'Delete last digit'], '1'],
  ['stops at its greatest length', ['1', '2', '3', '4', '5'], '1234'],
])('%s', (_, keys, entered) => {
  renderInShell(<Entry />);

  for (const name of keys) fireEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByText(`Entered ${entered}`)).toBeOnTheScreen();
});

it('has no point for whole numbers', () => {
  renderInShell(<Keypad value="" onChange={jest.fn()} />);

  expect(screen.queryByRole('button', { name: POINT })).toBeNull();
});
