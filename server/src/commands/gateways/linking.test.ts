import { describe, expect, it } from 'vitest';

import { at, ok, refused, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

const HAS_GATEWAY = refused(409, 'loom_has_gateway');

describe('a gateway', () => {
  it('is listed with its last contact and rejection, and without its credential', async () => {
    const { manager, loom, gateway, send } = await aGatewayLoom(backend);

    await send(reading('07:00', -1));

    expect(await ok(manager.get('/gateways'))).toEqual([
      {
        id: gateway.id,
        name: gateway.name,
        revoked: false,
        loomIds: [loom.id],
        lastSeen: at('07:00'),
        problem: expect.objectContaining({ kind: 'bad_field' }),
        silent: false,
        doubtfulLooms: 0,
        lastRejection: expect.objectContaining({ code: 'invalid_input', at: at('07:00') }),
      },
    ]);
  });

  it('that is revoked is refused for good', async () => {
    const { manager, gateway } = await aGatewayLoom(backend);

    await ok(manager.patch(`/gateways/${gateway.id}`, { revoked: true }));
    await manager.patch(`/gateways/${gateway.id}`, { revoked: false });

    expect(await gateway.send([])).toMatchObject(refused(401, 'bad_credential'));
  });

  it('that is revoked hands its looms back to people', async () => {
    const { manager, loom, gateway } = await aGatewayLoom(backend);

    await ok(manager.patch(`/gateways/${gateway.id}`, { revoked: true }));

    expect((await manager.count(loom, 500)).status).toBe(201);
  });

  it('starts from a new baseline after a loom is linked again', async () => {
    const { manager, loom, gateway, send, detail } = await aGatewayLoom(backend);
    await send(reading('06:50', 0));
    await ok(manager.patch(`/looms/${loom.id}`, { gatewayId: null }));
    await ok(manager.patch(`/looms/${loom.id}`, { gatewayId: gateway.id }));

    await send(reading('06:59', 5000), reading('07:00', 5600));

    expect((await detail()).picks).toBe(600);
  });
});

describe('a manual count on a gateway loom', () => {
  const anOfflineLoom = async () => {
    const mill = await aGatewayLoom(backend);
    await mill.send(reading('07:00', 0));
    backend.setTime(at('07:30'));
    await backend.runRules();
    return mill;
  };

  it('is refused while the gateway reports', async () => {
    const { manager, loom } = await aGatewayLoom(backend);

    expect(await manager.count(loom, 500)).toMatchObject(HAS_GATEWAY);
  });

  it('is taken if it was made before the loom was linked', async () => {
    const { manager, loom } = await aGatewayLoom(backend);

    expect((await manager.count(loom, 500, { at: at('06:50') })).status).toBe(201);
  });

  it('is refused to an operator even while the loom is offline', async () => {
    const { operator, loom, assign } = await anOfflineLoom();
    await assign(operator, [loom]);

    expect(await operator.count(loom, 18_000)).toMatchObject(HAS_GATEWAY);
  });

  it('by a supervisor during an outage is not counted again by the backlog', async () => {
    const { supervisor, loom, send, detail } = await anOfflineLoom();
    await ok(supervisor.count(loom, 18_000));
    backend.setTime(at('07:32'));

    await send(reading('07:20', 12_000), reading('07:31', 18_600), reading('07:32', 19_200));

    expect((await detail()).picks).toBe(19_200);
  });

  it('during an outage may not name a run that the gateway counted to its end', async () => {
    const { supervisor, loom, shifts, send } = await aGatewayLoom(backend);
    backend.setTime(at('15:00'));
    await send(reading('06:00', 0), reading('15:00', 300_000));
    backend.setTime(at('16:00'));
    await backend.runRules();
    await ok(supervisor.count(loom, 30_000));

    const response = await supervisor.count(loom, 260_000, { shiftId: shifts.A.id, date: TODAY });

    expect(response).toMatchObject(HAS_GATEWAY);
  });
});
