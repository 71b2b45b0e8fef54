import type { Write } from '@weftwatch/domain/contracts/fields';
import type { Member } from '@weftwatch/domain/contracts/members';
import type { InputOf, OutputOf } from '@weftwatch/domain/endpoints/all';
import { floorWriteRoutes } from '@weftwatch/domain/endpoints/floorWrites';

import type { Failure } from '../api/failure';
import { requestTo, type ApiRequest } from '../api/requestTo';

type WriteRoutes = typeof floorWriteRoutes;

interface DraftOf<Kind extends keyof WriteRoutes> {
  kind: Kind;
  loomId: WriteRoutes[Kind] extends `POST /${'floor-stops' | 'style-changes' | 'handover-notes'}${string}`
    ? string | null
    : string;
  body: Omit<InputOf<WriteRoutes[Kind]>, keyof Write | 'loomId'>;
  /** The record that it acts on. */
  targetId?: string;
}

/** A write from the floor, as a screen makes it. */
export type Draft = { [Kind in keyof WriteRoutes]: DraftOf<Kind> }[keyof WriteRoutes];

export type WriteReply = OutputOf<WriteRoutes[keyof WriteRoutes]>;

/** A write that release 1.0.0 saved has only the id. */
export type Author = Pick<Member, 'userId'> & Partial<Pick<Member, 'shownName' | 'role'>>;

export type QueuedWrite = Draft &
  Required<Write> & {
    /** Whose write it is. It is only ever sent in their name. */
    author: Author;
    /** Its place in the queue. */
    position: number;
    /** It has never left the phone, so it can still be changed. */
    isUnsent?: boolean;
    /** Its author has no session on this phone. This is never saved. */
    needsSignIn?: boolean;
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
  ...requestTo(floorWriteRoutes[kind], undefined, targetId ?? loomId ?? ''),
  data: { ...body, id, at, loomId },
});
