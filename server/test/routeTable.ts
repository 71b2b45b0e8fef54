import { randomUUID } from 'node:crypto';

import { pick } from 'es-toolkit';

import { anEmail, at, call, PASSWORD, TODAY } from './backend';

const nothing = () => ({});
const write = (more?) => ({ id: randomUUID(), at: at('07:00'), ...more });
const run = (mill) => ({ shiftId: mill.shifts.A.id, date: TODAY });
const earnings = ({ operator }) => ({
  query: { from: TODAY, to: TODAY, operatorId: operator.userId },
});
const report = (mill) => ({
  query: {
    ...earnings(mill).query,
    shiftId: mill.shifts.A.id,
    styleId: mill.style.id,
    hall: '',
    loomId: mill.loom.id,
  },
});
const loomSettings = (mill) => ({
  hall: 'North',
  ratedPicksPerMin: 600,
  picksPerMetre: 2000,
  counterMultiplier: 100,
  gatewayId: mill.gateway.id,
  retired: false,
});
const shiftTimes = { start: '14:00', end: '21:00', weekdays: [1, 2] };
const cursor = `99999999999999_${randomUUID()}`;

/** By who may call it, each route with a good request for it: the `id` in its path, `query`, `body`. */
const table = {
  anyone: {
    'GET /health': nothing,
    'POST /auth/register': () => ({ body: { name: 'Asha', email: anEmail(), password: PASSWORD } }),
    'POST /auth/login': (mill) => ({ body: { email: mill.manager.email, password: PASSWORD } }),
    'POST /auth/refresh': (mill) => ({ body: { refreshToken: mill.manager.tokens.refreshToken } }),
    'POST /auth/logout': (mill) => ({ body: { refreshToken: mill.leaver.refreshToken } }),
    'POST /auth/forgot': () => ({ body: { email: anEmail() } }),
    'POST /auth/reset': (mill) => ({ body: { ...mill.forgotten, password: PASSWORD } }),
    'POST /auth/read-invite': (mill) => ({ body: { token: mill.inviteToken } }),
    'POST /auth/join': (mill) => ({ body: { code: mill.joinCode.code } }),
    'POST /auth/pin': ({ device, weaver }) => ({
      body: { credential: device.credential, userId: weaver.userId, pin: '1234' },
    }),
    'GET /invite': (mill) => ({ query: { token: mill.inviteToken } }),
    'POST /auth/accept-invite': (mill) => ({
      body: { token: mill.inviteToken, name: 'Asha', password: PASSWORD },
    }),
  },
  user: {
    'GET /time-zones': nothing,
    'GET /membership': nothing,
    'POST /factory': () => ({ body: { name: 'Mill', timeZone: 'UTC', targetEfficiencyPct: 85 } }),
    'POST /me/password': () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  },
  gateway: {
    'POST /gateway/readings': () => ({
      body: {
        readings: [
          { loom: 'M3', status: 'running', counter: 1, at: at('07:00'), stopCode: 1, wrapsAt: 9 },
        ],
      },
    }),
  },
  device: { 'GET /crew': nothing },
  operatorOrManager: { 'GET /earnings': earnings, 'GET /pay-periods': nothing },
  operator: {
    'GET /me': nothing,
    'GET /members/:id/access': (mill) => ({ id: mill.operator.userId }),
    'PATCH /me': () => ({
      body: {
        name: 'Asha',
        language: 'hi',
        pushEnabled: true,
        pushToken: 'phone',
        pushPlatform: 'ios',
      },
    }),
    'GET /factory': nothing,
    'GET /looms': nothing,
    'GET /shifts': nothing,
    'GET /stop-reasons': nothing,
    'GET /defect-types': nothing,
    'GET /runs': () => ({ query: { date: TODAY } }),
    'GET /assignments': (mill) => ({ query: run(mill) }),
    'GET /floor': nothing,
    'GET /styles': nothing,
    'GET /setups': (mill) => ({ query: { loomId: mill.loom.id, cursor } }),
    'GET /looms/:id/beams': (mill) => ({ id: mill.loom.id, query: { cursor } }),
    'POST /beams/:id/void': (mill) => ({ id: mill.beam.id, body: write({ note: 'Typo' }) }),
    'GET /floor/plan': nothing,
    'GET /looms/:id': (mill) => ({ id: mill.loom.id, query: run(mill) }),
    'GET /looms/:id/count': (mill) => ({ id: mill.loom.id, query: run(mill) }),
    'POST /looms/:id/status': (mill) => ({ id: mill.loom.id, body: write({ status: 'running' }) }),
    'POST /looms/:id/beams': (mill) => ({
      id: mill.loom.id,
      body: write({ style: 'Poplin', lengthMetres: 900 }),
    }),
    'POST /looms/:id/stoppages': ({ loom, reason }) => ({
      id: loom.id,
      body: write({ kind: 'stop', reasonId: reason.id, at: at('06:10'), endAt: at('06:20') }),
    }),
    'GET /stoppages': (mill) => ({
      query: { loomId: mill.unexplained.loomId, unassigned: true, cursor },
    }),
    'GET /stoppages/:id': (mill) => ({ id: mill.stoppage.id }),
    'GET /idle-periods': (mill) => ({ query: { loomId: mill.idlePeriod.loomId, cursor } }),
    'GET /quality-issues': (mill) => ({ query: { loomId: mill.loom.id, cursor } }),
    'POST /quality-issues/:id/void': (mill) => ({
      id: mill.issue.id,
      body: write({ note: 'Typo' }),
    }),
    'PATCH /stoppages/:id': (mill) => ({
      id: mill.unexplained.id,
      body: write({ reasonId: mill.reason.id, note: 'Knot' }),
    }),
    'POST /stoppages/:id/end': (mill) => ({ id: mill.stoppage.id, body: write() }),
    'POST /stoppages/:id/take': (mill) => ({ id: mill.stoppage.id, body: write() }),
    'POST /stoppages/:id/repair': (mill) => ({
      id: mill.stoppage.id,
      body: write({ note: 'Worn', part: 'Belt' }),
    }),
    'GET /production': (mill) => ({ query: { loomId: mill.loom.id, cursor } }),
    'POST /production': (mill) => ({
      body: write({ loomId: mill.loom.id, picks: 500, ...run(mill) }),
    }),
    'POST /production/:id/void': (mill) => ({ id: mill.entry.id, body: write({ note: 'Typo' }) }),
    'POST /quality-issues': ({ loom, defectType }) => ({
      body: write({ loomId: loom.id, defectTypeId: defectType.id, metres: 2, note: 'Edge' }),
    }),
    'GET /alerts': () => ({ query: { state: 'open', type: 'breakdown', groups: 'whole', cursor } }),
    'GET /alerts/:id': (mill) => ({ id: mill.alert.id }),
  },
  supervisor: {
    'GET /members': nothing,
    'GET /invites': nothing,
    'POST /members/:id/join-code': (mill) => ({ id: mill.weaver.userId }),
    'PUT /members/:id/pin': (mill) => ({ id: mill.weaver.userId, body: { pin: '1234' } }),
    'GET /devices': nothing,
    'POST /devices': () => ({ body: { name: 'Phone' } }),
    'PATCH /devices/:id': (mill) => ({
      id: mill.device.id,
      body: { name: 'Tablet', revoked: false },
    }),
    'GET /rotations': nothing,
    'DELETE /rotations/:id': (mill) => ({ id: mill.rotation.id }),
    'POST /rotations': ({ rotation }) => ({
      body: pick(rotation, ['shiftIds', 'from', 'everyDays']),
    }),
    'GET /gateways': nothing,
    'GET /gateways/:id/looms': (mill) => ({ id: mill.gateway.id }),
    'GET /checks': () => ({ query: { cursor: `0_${randomUUID()}` } }),
    'POST /checks/confirm': (mill) => ({
      body: { kind: 'over_capacity', loomId: mill.loom.id, picks: 500, ...run(mill) },
    }),
    'GET /alert-rules': nothing,
    'GET /days-off': nothing,
    'GET /beams': nothing,
    'GET /reports': report,
    'GET /reports/looms': report,
    'GET /reports/choices': () => ({ query: { from: TODAY, to: TODAY } }),
    'GET /reports/missing-counts': report,
    'GET /reports/export.csv': report,
    'GET /reports/export.xlsx': report,
    'GET /reports/styles': report,
    'GET /reports/repairs': report,
    'GET /brief': (mill) => ({ query: run(mill) }),
    'GET /to-do': nothing,
    'POST /handover-notes': (mill) => ({ body: write({ ...run(mill), text: 'Mind L01' }) }),
    'PATCH /alert-groups/:id': (mill) => ({
      id: mill.floorStop.id,
      body: { state: 'acknowledged' },
    }),
    'POST /style-changes': ({ loom, style }) => ({
      body: write({ loomIds: [loom.id], styleId: style.id }),
    }),
    'POST /style-changes/:id/void': (mill) => ({
      id: mill.styleChange.id,
      body: write({ note: 'Typo', loomId: mill.loom.id }),
    }),
    'PUT /assignments': (mill) => ({
      body: {
        ...run(mill),
        loomIds: [mill.loom.id],
        operatorId: mill.operator.userId,
        repeat: true,
        from: at('06:45'),
      },
    }),
    'PATCH /alerts/:id': (mill) => ({ id: mill.alert.id, body: { state: 'resolved' } }),
    'POST /stoppages/:id/void': (mill) => ({ id: mill.stoppage.id, body: write({ note: 'Typo' }) }),
    'POST /floor-stops': ({ reason }) => ({
      body: write({ reasonId: reason.id, hall: '', at: at('06:01'), endAt: at('06:02') }),
    }),
    'GET /floor-stops/:id': (mill) => ({ id: mill.floorStop.id }),
    'POST /floor-stops/:id/end': (mill) => ({ id: mill.floorStop.id, body: write() }),
    'POST /floor-stops/:id/void': (mill) => ({
      id: mill.floorStop.id,
      body: write({ note: 'Typo' }),
    }),
    'POST /idle-periods/:id/void': (mill) => ({
      id: mill.idlePeriod.id,
      body: write({ note: 'Typo' }),
    }),
  },
  manager: {
    'PATCH /factory': () => ({ body: { name: 'Renamed', targetEfficiencyPct: 90 } }),
    'PATCH /alert-rules': () => ({
      body: { stopMinutes: 3, breakdownImmediate: true, offlineMinutes: 5 },
    }),
    'PATCH /members/:id': (mill) => ({
      id: mill.supervisor.userId,
      body: { role: 'supervisor', active: true, shiftIds: [mill.shifts.A.id] },
    }),
    'POST /members': () => ({
      body: { id: randomUUID(), name: 'Asha', staffNumber: 'W1', language: 'gu' },
    }),
    'POST /styles': () => ({ body: { name: 'Satin', picksPerMetre: 3000, ratedPicksPerMin: 500 } }),
    'PATCH /styles/:id': (mill) => ({
      id: mill.style.id,
      body: { name: 'Twill 2/1', active: true },
    }),
    'GET /piece-rates': nothing,
    'POST /piece-rates': (mill) => ({
      body: { styleId: mill.style.id, per: 'thousandPicks', amount: '0.9', from: TODAY },
    }),
    'DELETE /piece-rates/:id': (mill) => ({ id: mill.pieceRate.id }),
    'GET /pay-adjustments': earnings,
    'POST /pay-adjustments': ({ operator }) => ({
      body: {
        id: randomUUID(),
        operatorId: operator.userId,
        date: TODAY,
        amount: '100',
        kind: 'bonus',
        note: 'Diwali',
      },
    }),
    'POST /pay-adjustments/:id/void': (mill) => ({ id: mill.advance.id, body: { note: 'Typo' } }),
    'GET /earnings/export.xlsx': earnings,
    'POST /pay-periods': () => ({ body: { from: '2027-01-01', to: '2027-01-10' } }),
    'POST /members/batch': () => ({ body: { operators: [{ name: 'Bina' }] } }),
    'POST /invites': () => ({ body: { email: anEmail(), role: 'operator' } }),
    'PATCH /invites/:id': (mill) => ({ id: mill.pendingInvite.id, body: { revoked: true } }),
    'POST /looms': (mill) => ({ body: { code: 'N1', ...loomSettings(mill) } }),
    'POST /looms/batch': (mill) => ({ body: { codes: ['N2', 'N3'], ...loomSettings(mill) } }),
    'PATCH /looms/:id': (mill) => ({ id: mill.wiredLoom.id, body: loomSettings(mill) }),
    'POST /shifts': () => ({ body: { name: 'D', ...shiftTimes, retired: true } }),
    'PATCH /shifts': (mill) => ({ body: { shifts: [{ id: mill.shifts.B.id, ...shiftTimes }] } }),
    'PATCH /shifts/:id': (mill) => ({ id: mill.shifts.B.id, body: shiftTimes }),
    'POST /days-off': () => ({ body: { date: '2027-01-26', label: 'Republic Day' } }),
    'DELETE /days-off/:id': (mill) => ({ id: mill.dayOff.id }),
    'PATCH /halls': () => ({ body: { hall: 'North', name: 'NORTH' } }),
    'POST /starter-lists': () => ({ body: { list: 'stopReasons', language: 'hi' } }),
    'POST /stop-reasons': () => ({ body: { label: 'Power', kind: 'stop', code: '7' } }),
    'PATCH /stop-reasons/:id': (mill) => ({ id: mill.reason.id, body: { code: 8, active: true } }),
    'POST /defect-types': () => ({ body: { label: 'Float' } }),
    'PATCH /defect-types/:id': (mill) => ({ id: mill.defectType.id, body: { label: 'Thick' } }),
    'POST /gateways': () => ({ body: { name: 'South' } }),
    'PATCH /gateways/:id': (mill) => ({
      id: mill.gateway.id,
      body: { name: 'North', loomIds: [mill.wiredLoom.id] },
    }),
  },
};

export const routeTable = Object.entries(table).flatMap(([caller, routes]) =>
  Object.entries(routes).map(([route, requestIn]) => ({ route, caller, requestIn })),
);

export const callRoute = (backend, route, { id, query, body }, token) => {
  const [method, path] = route.split(' ');
  const target = path.replace(':id', encodeURIComponent(String(id).toWellFormed()));
  return call(backend, method, `${target}?${new URLSearchParams(query)}`, body, token);
};
