import { screen, userEvent } from '@testing-library/react-native';

import { itOnAndroid, pressAndroidBack } from '@/tests/app/support/androidBack';
import { renderInShell } from '@/tests/app/support/renderInShell';

import { Sheet } from './Sheet';

const QUESTION = 'Discard what you entered?';

const aSheet = ({ dirty }: { dirty: boolean }) => {
  const onClose = jest.fn();
  renderInShell(<Sheet title="Stop L01" dirty={dirty} onClose={onClose} />);
  return { onClose };
};

const tap = (name: string) => userEvent.press(screen.getByRole('button', { name }));

it('closes at once when nothing was entered', async () => {
  const { onClose } = aSheet({ dirty: false });

  await tap('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('asks before it discards what was entered', async () => {
  const { onClose } = aSheet({ dirty: true });

  await tap('Close');

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('closes when discarding is confirmed', async () => {
  const { onClose } = aSheet({ dirty: true });
  await tap('Close');

  await tap('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

itOnAndroid('closes on the back button', async () => {
  const { onClose } = aSheet({ dirty: false });

  await pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

itOnAndroid('closes only the upper of two sheets on the back button', async () => {
  const { onClose } = aSheet({ dirty: true });
  await tap('Close');

  await pressAndroidBack();

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});
