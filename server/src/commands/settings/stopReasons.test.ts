import { describe, expect, it } from 'vitest';

import { at, ok, refused } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

describe('a stop reason', () => {
  it('may not share its label, whatever its case', async () => {
    const { manager } = await backend.aMill();

    const response = await manager.post('/stop-reasons', { label: 'warp BREAK' });

    expect(response).toMatchObject(refused(409, 'duplicate_name'));
  });

  it('may share its label with a retired one', async () => {
    const { manager, reason } = await backend.aMill();
    await ok(manager.patch(`/stop-reasons/${reason.id}`, { active: false }));

    expect((await manager.post('/stop-reasons', { label: 'warp BREAK' })).status).toBe(201);
  });

  it('may not share its gateway code', async () => {
    const { manager, reason } = await backend.aMill();
    await ok(manager.patch(`/stop-reasons/${reason.id}`, { code: 7 }));

    const response = await manager.post('/stop-reasons', { label: 'Weft break', code: '7' });

    expect(response).toMatchObject(refused(409, 'duplicate_stop_code'));
  });

  it('keeps its downtime in reports after the list has changed', async () => {
    const { manager, loom, reason } = await backend.aMill();
    await ok(manager.startStoppage(loom, { at: at('06:10'), endAt: at('06:30') }));
    backend.setTime(at('16:00'));
    await manager.report();

    await ok(manager.patch(`/stop-reasons/${reason.id}`, { active: false }));
    await ok(manager.post('/stop-reasons', { label: 'Air pressure' }));

    expect((await manager.report()).reasons).toMatchObject([{ label: 'Warp break', minutes: 20 }]);
  });
});
