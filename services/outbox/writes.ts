import type { Write } from '@weftwatch/domain/contracts/fields';
import type { InputOf, OutputOf, Route } from '@weftwatch/domain/endpoints/all';

import type { Failure } from '../api/failure';
import { requestTo, type ApiRequest } from '../api/requestTo';

/** Each kind of write from the floor, and its endpoint. The kinds are saved, so they never change. */
const routes = {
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
  stopFloor: 'POST /floor-stops',
  resumeFloor: 'POST /floor-stops/:id/end',
  voidFloorStop: 'POST /floor-stops/:id/void',
} satisfies Record<string, Route>;

type Routes = typeof routes;

interface DraftOf<Kind extends keyof Routes> {
  kind: Kind;
  loomId: Routes[Kind] extends `POST /floor-stops${string}` ? null : string;
  body: Omit<InputOf<Routes[Kind]>, keyof Write | 'loomId'>;
  /** The record that it acts on. */
  targetId?: string;
}

/** A write from the floor, as a screen makes it. */
export type Draft = { [Kind in keyof Routes]: DraftOf<Kind> }[keyof Routes];

export type WriteReply = OutputOf<Routes[keyof Routes]>;

export type QueuedWrite = Draft &
  Required<Write> & {
    /** Its place in the queue. */
    position: number;
    /** It has never left the phone, so it can still be changed. */
    isUnsent?: boolean;
    /** Once refused, it waits for its author. `queueEnd` was the last position at that moment. */
    refusal?: Failure & { queueEnd: number };
  };

export type WriteOf<Kind extends Draft['kind']> = Extract<QueuedWrite, { kind: Kind }>;

export const requestFor = ({
  kind,
  id,
  at,
  loomId,
  targetId,
  body,
}: QueuedWrite): ApiRequest<WriteReply> => ({
  ...requestTo(routes[kind], undefined, targetId ?? loomId ?? ''),
  data: { ...body, id, at, loomId },
});
