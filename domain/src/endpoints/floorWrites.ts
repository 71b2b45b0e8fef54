import type { Route } from './all';

/** The writes that can wait on a phone, by their kinds. Phones save the kinds, so they never change. */
export const floorWriteRoutes = {
  status: 'POST /looms/:id/status',
  voidIdle: 'POST /idle-periods/:id/void',
  startStoppage: 'POST /looms/:id/stoppages',
  endStoppage: 'POST /stoppages/:id/end',
  reason: 'PATCH /stoppages/:id',
  voidStoppage: 'POST /stoppages/:id/void',
  count: 'POST /production',
  voidCount: 'POST /production/:id/void',
  quality: 'POST /quality-issues',
  voidQuality: 'POST /quality-issues/:id/void',
  beam: 'POST /looms/:id/beams',
  voidBeam: 'POST /beams/:id/void',
  changeStyle: 'POST /style-changes',
  voidStyleChange: 'POST /style-changes/:id/void',
  take: 'POST /stoppages/:id/take',
  repair: 'POST /stoppages/:id/repair',
  handoverNote: 'POST /handover-notes',
  stopFloor: 'POST /floor-stops',
  resumeFloor: 'POST /floor-stops/:id/end',
  voidFloorStop: 'POST /floor-stops/:id/void',
} satisfies Record<string, Route>;
