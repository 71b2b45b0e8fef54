import { act, screen, userEvent } from '@testing-library/react-native';

import { renderInShell } from '@/tests/app/support/renderInShell';

import { Button } from './Button';

const aSlowSave = () => {
  let finish = () => {};
  const save = jest.fn(() => new Promise<void>((resolve) => (finish = resolve)));
  renderInShell(<Button label="Save" onPress={save} />);
  return { save, finishSaving: () => act(async () => finish()) };
};

const tapSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

it('acts once on a double tap', async () => {
  const { save } = aSlowSave();

  await tapSave();
  await tapSave();

  expect(save).toHaveBeenCalledTimes(1);
});

it('can be pressed again once its work is done', async () => {
  const { save, finishSaving } = aSlowSave();
  await tapSave();
  await finishSaving();

  await tapSave();

  expect(save).toHaveBeenCalledTimes(2);
});
