import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { pick } from 'es-toolkit';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { deviceServices } from '@/services/device/deviceServices';
import { shareSheet } from '@/services/device/shareSheet';
import { devicePush } from '@/services/push/devicePush';
import { keysUnder } from '@/services/storage/stores';

import { fill, logPicks, openAs, pushIsRegistered, shown, startApp, tap } from './support/app';
import { phoneOf } from './support/phone';
import { runAs } from './support/runtime';
import { aWorkingMill, serverForFile } from './support/server';

// The app's own device services, over stand-ins that behave as each module's docs say.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Jest has no XMLHttpRequest.
jest.mock('axios', () => ({ ...jest.requireActual('axios'), getAdapter: () => null }));
jest.mock('expo-secure-store', () => jest.requireActual('./support/deviceModules').secureStore);
jest.mock('expo-notifications', () => jest.requireActual('./support/deviceModules').notifications);
jest.mock('expo-file-system', () => jest.requireActual('./support/deviceModules').fileSystem);
jest.mock('expo-print', () => jest.requireActual('./support/deviceModules').print);
jest.mock('expo-sharing', () => jest.requireActual('./support/deviceModules').sharing);

const server = serverForFile();
const { ok, PASSWORD } = backend;

const onDevice = () => ({
  ...pick(deviceServices(server.url), ['storage', 'secrets', 'network', 'sharing']),
  push: devicePush(),
});

beforeEach(() => AsyncStorage.clear());

const withACountWaiting = async () => {
  const mill = await aWorkingMill(server);
  const { phone, app } = await openAs(server, mill.operator, onDevice());
  phone.goOffline();
  const countArrives = () =>
    waitFor(async () => expect(await mill.storedCounts()).toMatchObject([{ picks: 500 }]));
  return { ...mill, phone, app, countArrives };
};

it('sends a count that reached the disk just before the app was killed', async () => {
  const { phone, app, countArrives } = await withACountWaiting();
  await tap('Log: L01', ...'500');
  AsyncStorage.setItem.mockImplementationOnce((key, value) =>
    AsyncStorage.multiSet([[key, value]]).then(() => new Promise(() => {})),
  );
  await tap('Save');
  await waitFor(async () => expect(await keysUnder(AsyncStorage, 'outbox/')).toHaveLength(1));
  app.unmount();
  phone.goOnline();

  startApp(phone);

  await countArrives();
});

it('leads to Sign in, and keeps the outbox, when the keychain cannot decrypt', async () => {
  const { phone, app, operator, countArrives } = await withACountWaiting();
  await logPicks('500');
  await shown('Saved on this phone');
  app.unmount();
  SecureStore.loseKey();
  phone.goOnline();

  startApp(phone);
  await fill({ 'E-mail': operator.email, Password: PASSWORD });
  await tap('Sign in');

  await countArrives();
});

describe('the network', () => {
  it('is probed at our own server', () => {
    onDevice();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${server.url}/health`);
  });

  it('brings a fetch when it changes', async () => {
    const { phone } = await runAs(server, (await server.aMill()).manager, onDevice());
    const fetches = phone.callsTo('GET /floor');

    NetInfo.addEventListener.mock.lastCall[0]({ type: 'wifi', isConnected: true });

    await waitFor(() => expect(phone.callsTo('GET /floor')).toBe(fetches + 1));
  });
});

describe('push', () => {
  it('gives the server the device’s own token', async () => {
    await openAs(server, (await server.aMill()).supervisor, onDevice());

    await pushIsRegistered(server, { push: { token: 'device-token' } });
  });

  it('that is denied is said to be blocked', async () => {
    const denied = { status: 'denied', granted: false, canAskAgain: false };
    const permission = jest.replaceProperty(Notifications.device, 'permission', denied);
    await openAs(server, (await server.aMill()).supervisor, onDevice());

    await tap('Settings', 'Profile');

    expect(await shown('Notifications are blocked')).toBeOnTheScreen();
    permission.restore();
  });

  it('has no token in a build without push keys', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(
      new Error('Default FirebaseApp is not initialized'),
    );

    expect(await devicePush().register()).toBeNull();
  });

  it('that starts the app opens its alert', async () => {
    const { supervisor, loom } = await server.aMill();
    await ok(supervisor.startStoppage(loom, { kind: 'breakdown', note: 'Belt snapped' }));
    const [{ id: alertId }] = await supervisor.alerts();
    Notifications.device.lastResponse = {
      notification: { request: { content: { data: { alertId } } } },
    };

    startApp(await phoneOf(server, supervisor, onDevice()));

    expect(await shown('Belt snapped')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('hands the share sheet a printed PDF under its own name, even one that was used before', async () => {
    await shareSheet.sharePdf('report.pdf', '<p>Old</p>');

    await shareSheet.sharePdf('report.pdf', '<p>New</p>');

    expect(shareAsync).toHaveBeenLastCalledWith(
      'file:///cache/report.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
    expect(new File('file:///cache/report.pdf').content).toBe('<p>New</p>');
  });

  it('says so when printing fails', async () => {
    const { manager, loom } = await server.aMill();
    await ok(manager.count(loom, 500));
    await openAs(server, manager, onDevice());
    printToFileAsync.mockRejectedValueOnce(
      new Error('An error occurred while writing the PDF data'),
    );

    await tap('Reports', 'Export', 'Share as PDF');

    expect(await shown(/^This phone could not do that/)).toBeOnTheScreen();
  });
});
