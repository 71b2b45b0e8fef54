import { getLocales } from 'expo-localization';

import { fill, openAs, serverForFile, shown, startApp, tap } from './support/app';
import { phoneFor } from './support/phone';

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
