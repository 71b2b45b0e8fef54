import * as reportFilters from '@/components/pages/reports/useReportFilters';

import { fill, gone, openAs, serverForFile, shown, tap, tile } from './support/app';

const server = serverForFile();

it('shows a recovery screen after a render error, and keeps the outbox', async () => {
  const { manager, loom } = await server.aMill();
  const { phone } = await openAs(server, manager);
  phone.goOffline();
  await tap(tile('L01'), 'Log production');
  await fill({ 'Picks woven': '500' });
  await tap('Save');
  await gone('Save');
  jest.spyOn(reportFilters, 'useReportFilters').mockImplementation(() => {
    throw new Error('A broken screen');
  });
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await tap('Back', 'Reports');
  await shown('Something went wrong');
  await tap('Retry');

  expect(await shown(/1 waiting$/)).toBeOnTheScreen();
  phone.goOnline();
  await gone('Waiting');
  expect((await manager.detail(loom)).picks).toBe(500);
});
