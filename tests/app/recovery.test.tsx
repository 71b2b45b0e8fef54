import * as reportFilters from '@/components/pages/reports/useReportFilters';

import { fill, gone, openAs, serverForFile, shown, tap, tile } from './support/app';

const server = serverForFile();

beforeEach(() => {
  jest.spyOn(reportFilters, 'useReportFilters').mockImplementation(() => {
    throw new Error('A broken screen');
  });
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('shows a recovery screen after a render error', async () => {
  await openAs(server, (await server.aMill()).manager);

  await tap('Reports');

  expect(await shown('Something went wrong')).toBeOnTheScreen();
});

it('still sends a count that was waiting when a screen broke', async () => {
  const { manager, loom } = await server.aMill();
  const { phone } = await openAs(server, manager);
  phone.goOffline();
  await tap(tile('L01'), 'Log production');
  await fill({ 'Picks woven': '500' });
  await tap('Save');
  await gone('Save');
  await tap('Back', 'Reports', 'Retry');
  await shown(/1 waiting$/);

  phone.goOnline();

  await gone('Waiting');
  expect((await manager.detail(loom)).picks).toBe(500);
});
