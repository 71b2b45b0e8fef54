import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';

import { App } from '@/app/App';
import * as followPace from '@/services/live/followPace';

import { phoneOf } from './phone';

export { phoneOf };
export { serverForFile } from './server';

export const startApp = (phone) => render(<App services={phone} />);

/** Starts the app as someone, and waits for their first screen. */
export const openAs = async (server, person, overrides?) => {
  const phone = await phoneOf(server, person, overrides);
  const app = startApp(phone);
  await app.findAllByText(/^(Floor|My Looms)$/);
  await waitFor(() => expect(app.queryAllByLabelText('Loading').length).toBe(0));
  return { phone, app };
};

/** Open screens follow a change without their usual pause, which a test would have to sit out. */
export const followAtOnce = () => void jest.spyOn(followPace, 'followPaceFor').mockReturnValue(0);

/** Of several matches the last is on top: a sheet comes after its screen. */
const topmost = (words, options?) => {
  const found = [
    ...screen.queryAllByText(words, options),
    ...screen.queryAllByLabelText(words, options),
  ].pop();
  if (!found) throw new Error(`Nothing on the screen says ${words}`);
  return found;
};

/** Taps each control in turn, by its label or its text, as soon as it is there and enabled. */
export const tap = async (...labels) => {
  for (const label of labels) {
    await waitFor(() => expect(topmost(label)).toBeEnabled());
    fireEvent.press(topmost(label));
  }
};

export const tapKeys = (digits) => tap(...digits);

/** Types into the fields with these labels. */
export const fill = async (fields) => {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText((await screen.findAllByLabelText(label)).pop(), text);
  }
};

/** What says these words, once something does. */
export const shown = (words) => waitFor(() => topmost(words));

/** Waits until nothing says these words, not even behind a sheet. */
export const gone = (words) =>
  waitFor(() => expect(() => topmost(words, { includeHiddenElements: true })).toThrow());

/** A loom's tile on the Floor, or its status button on My Looms. */
export const tile = (code, status = '') => new RegExp(`^${code} · ${status}`);

/** Nothing on the screen waits for this, so a test must. */
export const pushIsRegistered = (server, { push }) =>
  waitFor(async () => {
    expect(
      await server.services.db.sequelize.models.Session.count({ where: { pushToken: push.token } }),
    ).toBe(1);
  });

/** An operator's count on L01, from My Looms. `choices` are tapped in the sheet first. */
export const logPicks = (digits, ...choices) => tap('Log: L01', ...choices, ...digits, 'Save');

export const chooseHall = (hall) =>
  fireEvent.press(within(screen.getByLabelText('Filter by hall')).getByText(hall));
