import { waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { fill, openAs, shown, tap, tile } from './support/app';
import { aWorkingMill, serverForFile } from './support/server';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
}));

const server = serverForFile();

const openCountSheet = async (unit, decimalSeparator = '.') => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', languageCode: 'en', decimalSeparator }]);
  const { supervisor, storedCounts } = await aWorkingMill(server);
  const { phone } = await openAs(server, supervisor);
  await tap(tile('L01'), 'Log production', unit);
  return { phone, storedCounts, type: (text) => fill({ [`${unit} woven`]: text }) };
};

it.each([
  ['Metres', '12,5', { metres: 12.5 }],
  ['Metres', '12.5', { metres: 12.5 }],
  ['Picks', '27,000', { picks: 27000 }],
  ['Picks', '27.000', { picks: 27000 }],
  ['Picks', '27 000', { picks: 27000 }],
  ['Picks', '1,25,000', { picks: 125000 }],
  ['Picks', '५००', { picks: 500 }],
])('%s typed as %s are stored as %j', async (unit, typed, stored) => {
  server.setTime(backend.at('13:00'));
  const { type, storedCounts } = await openCountSheet(unit);

  await type(typed);
  await tap('Save');

  await waitFor(async () => expect(await storedCounts()).toMatchObject([stored]));
});

it.each([
  ['.', /^1,250 m = 2,500,000 picks/],
  [',', /^1\.25 m = 2,500 picks/],
])('metres typed as 1,250 are shown back as read with the decimal mark %p', async (mark, words) => {
  const { type } = await openCountSheet('Metres', mark);

  await type('1,250');

  expect(await shown(words)).toBeOnTheScreen();
});

it.each([
  ['12.5', 'Use a whole number, with no decimals'],
  ['-3', 'The number cannot be negative'],
  ['abc', 'That is not a number. Use digits only'],
])('picks typed as %s get “%s”', async (typed, message) => {
  const { type, phone } = await openCountSheet('Picks');

  await type(typed);
  await tap('Save');

  expect(await shown(message)).toBeOnTheScreen();
  expect(phone.callsTo('POST /production')).toBe(0);
});
