import { randomUUID } from 'node:crypto';

import { call, ok, PASSWORD, personWith } from './person';

export const anEmail = () => `${randomUUID()}@example.com`;

const THREE_SHIFTS = [
  { name: 'A', start: '06:00', end: '14:00' },
  { name: 'B', start: '14:00', end: '22:00' },
  { name: 'C', start: '22:00', end: '06:00' },
];

export const signUp = (backend, { email = anEmail(), name = 'Test Manager' } = {}) =>
  ok(call(backend, 'POST', '/auth/register', { name, email, password: PASSWORD }));

/**
 * A factory of its own, made through the API: three shifts in UTC, the reason "Warp break",
 * the new loom L01 (rated 600, 2,000 picks a metre), and one member of each role.
 */
export const buildMill = async (backend, { timeZone = 'UTC', shifts = THREE_SHIFTS } = {}) => {
  const founder = personWith(backend, await signUp(backend));
  const factory = { name: 'Test Mill', timeZone, targetEfficiencyPct: 85 };
  const manager = personWith(backend, await ok(founder.post('/factory', factory)));

  const addLoom = (code, more?) =>
    ok(manager.post('/looms', { code, ratedPicksPerMin: 600, picksPerMetre: 2000, ...more }));

  /** Coded M1, M2 and so on. */
  const addLooms = (count, more?) => {
    const codes = Array.from({ length: count }, (_, index) => `M${index + 1}`);
    return ok(
      manager.post('/looms/batch', { codes, ratedPicksPerMin: 600, picksPerMetre: 2000, ...more }),
    );
  };

  const invite = async (role, email = anEmail()) => {
    await ok(manager.post('/invites', { email, role }));
    const mail = (await backend.mailTo(email)).at(-1);
    return /token=([\w-]+)/.exec(mail.text)[1];
  };

  const addMember = async (role, name) => {
    const body = { token: await invite(role), name, password: PASSWORD };
    return personWith(backend, await ok(call(backend, 'POST', '/auth/accept-invite', body)));
  };

  const addGateway = async (looms) => {
    const gateway = await ok(manager.post('/gateways', { name: 'Hall gateway' }));
    await ok(manager.patch(`/gateways/${gateway.id}`, { loomIds: looms.map(({ id }) => id) }));
    const send = (readings) =>
      call(backend, 'POST', '/gateway/readings', { readings }, gateway.credential);
    return { ...gateway, send };
  };

  const shiftByName = {};
  for (const shift of shifts) shiftByName[shift.name] = await ok(manager.post('/shifts', shift));

  /** For today's run of the first shift, unless told otherwise. */
  const assign = (operator, looms, more?) =>
    ok(
      manager.put('/assignments', {
        date: backend.today(),
        shiftId: shiftByName[shifts[0].name].id,
        loomIds: looms.map(({ id }) => id),
        operatorId: operator?.userId ?? null,
        ...more,
      }),
    );

  return {
    manager,
    supervisor: await addMember('supervisor', 'Test Supervisor'),
    operator: await addMember('operator', 'Test Operator'),
    shifts: shiftByName,
    reason: await ok(manager.post('/stop-reasons', { label: 'Warp break' })),
    loom: await addLoom('L01'),
    addLoom,
    addLooms,
    addMember,
    addGateway,
    assign,
    invite,
  };
};
