import { getLocales } from 'expo-localization';

import { fill, openAs, serverForFile, shown, startApp, tap } from './support/app';
import { phoneFor, phoneOf } from './support/phone';

const server = serverForFile();
const { anEmail, ok } = backend;

describe('the language', () => {
  it('is preset from the phone', async () => {
    getLocales.mockReturnValueOnce([{ languageCode: 'gu', languageTag: 'gu-IN' }]);

    startApp(phoneFor(server));

    expect(await shown('સાઇન ઇન કરો')).toBeOnTheScreen();
  });

  it('chosen on Sign in is also that of a refusal', async () => {
    startApp(phoneFor(server));

    await tap('Language', 'हिन्दी');
    await fill({ 'ई-मेल': anEmail(), पासवर्ड: 'not the password' });
    await tap('साइन इन करें');

    expect(await shown('ई-मेल या पासवर्ड गलत है')).toBeOnTheScreen();
  });

  it('chosen in Profile words the alerts, also after a restart', async () => {
    const { supervisor, loom } = await server.aMill();
    await ok(supervisor.startStoppage(loom, { kind: 'breakdown' }));
    const { phone, app } = await openAs(server, supervisor);
    await tap('Settings', 'Profile', 'Language', 'ગુજરાતી');
    await shown('ભાષા');
    app.unmount();

    startApp(phone);
    await tap('એલર્ટ, 1 ખુલ્લા');

    expect(await shown('L01 માં ખરાબી')).toBeOnTheScreen();
  });
});

describe('a starter name that a mill took in English', () => {
  const readInGujarati = async (label) => {
    const { manager, reason } = await server.aMill({
      shifts: [{ name: 'Morning', start: '06:00', end: '14:00' }],
    });
    await ok(manager.patch(`/stop-reasons/${reason.id}`, { label }));
    await ok(manager.startStoppage((await manager.floor()).looms[0]));
    const phone = await phoneOf(server, manager);
    await phone.storage.setItem('language', '"gu"');
    startApp(phone);
  };

  it('is in Gujarati for a reader in Gujarati', async () => {
    await readInGujarati('Warp break');

    expect(await shown('તાણો તૂટ્યો')).toBeOnTheScreen();
    expect(await shown('સવાર')).toBeOnTheScreen();
  });

  it('stays as a manager renamed it', async () => {
    await readInGujarati('End break');

    expect(await shown('End break')).toBeOnTheScreen();
  });
});
