import { anEmail, at, call, ok, signUp, TODAY } from './backend';

const anAccountWithAResetCode = async (backend) => {
  const email = anEmail();
  await signUp(backend, { email });
  await ok(call(backend, 'POST', '/auth/forgot', { email }));
  return { email, code: /\d{8}/.exec((await backend.mailTo(email))[0].text)[0] };
};

const anUnexplainedStoppage = async ({ operator, addLoom, addGateway, assign }) => {
  const loom = await addLoom('G1');
  await assign(operator, [loom]);
  const { send } = await addGateway([loom]);
  await ok(send([{ loom: 'G1', status: 'running', counter: 0, at: at('06:30') }]));
  await ok(send([{ loom: 'G1', status: 'stopped', counter: 9000 }]));
  return (await operator.stoppages(loom))[0];
};

/** A mill with one record of every kind, so that every route has something to act on. */
export const aFullMill = async (backend) => {
  const mill = await backend.aMill();
  const { manager, operator, loom, reason } = mill;
  const earlier = { at: at('06:30') };

  const [brokenLoom, cutLoom, wiredLoom] = await mill.addLooms(3);
  await mill.assign(operator, [loom, brokenLoom]);
  await ok(manager.start(cutLoom));
  const floorStop = await ok(
    manager.write('/floor-stops', { reasonId: reason.id, kind: 'breakdown', at: at('06:56') }),
  );

  const defectType = await ok(manager.post('/defect-types', { label: 'Slub' }));

  const [weaver, joiner] = await ok(
    manager.post('/members/batch', { operators: [{ name: 'Weaver' }, { name: 'Joiner' }] }),
  );
  await ok(manager.put(`/members/${weaver.userId}/pin`, { pin: '1234' }));

  await ok(manager.patch(`/members/${operator.userId}`, { fitter: true }));
  const style = await ok(manager.post('/styles', { name: 'Twill', picksPerMetre: 2000 }));

  return {
    ...mill,
    defectType,
    style,
    styleChange: await ok(
      manager.write('/style-changes', { loomIds: [loom.id], styleId: style.id, at: at('06:00') }),
    ),
    pieceRate: await ok(
      manager.post('/piece-rates', {
        styleId: null,
        per: 'metre',
        amount: '1.85',
        from: '2027-01-01',
      }),
    ),
    advance: await ok(
      manager.write('/pay-adjustments', {
        operatorId: operator.userId,
        date: TODAY,
        amount: '-500',
        note: 'Rent',
      }),
    ),
    weaver,
    joinCode: await ok(manager.post(`/members/${joiner.userId}/join-code`)),
    device: await ok(manager.post('/devices', { name: 'Wall tablet' })),
    rotation: await ok(
      manager.post('/rotations', {
        shiftIds: [mill.shifts.A.id, mill.shifts.C.id],
        from: '2027-01-18',
        everyDays: 7,
      }),
    ),
    idlePeriod: await ok(manager.idle(cutLoom, { at: at('06:05'), endAt: at('06:10') })),
    floorStop,
    wiredLoom,
    gateway: await mill.addGateway([wiredLoom]),
    entry: await ok(operator.count(loom, 500)),
    beam: await ok(operator.write(`/looms/${loom.id}/beams`, { lengthMetres: 900, ...earlier })),
    stoppage: await ok(operator.startStoppage(brokenLoom, { kind: 'breakdown', at: at('06:56') })),
    alert: (await manager.alerts())[0],
    issue: await ok(
      operator.write('/quality-issues', {
        loomId: loom.id,
        defectTypeId: defectType.id,
        metres: 2,
      }),
    ),
    dayOff: await ok(manager.post('/days-off', { date: '2027-01-14', label: 'Uttarayan' })),
    pendingInvite: await ok(manager.post('/invites', { email: anEmail(), role: 'operator' })),
    inviteToken: await mill.invite('operator'),
    forgotten: await anAccountWithAResetCode(backend),
    leaver: await signUp(backend),
    unexplained: await anUnexplainedStoppage(mill),
  };
};
