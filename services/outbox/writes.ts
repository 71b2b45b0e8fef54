import type { NewBeam } from '@weftwatch/domain/contracts/beams';
import type { VoidRequest } from '@weftwatch/domain/contracts/corrections';
import type { Write } from '@weftwatch/domain/contracts/fields';
import type { NewFloorStop } from '@weftwatch/domain/contracts/floorStops';
import type { NewStatus } from '@weftwatch/domain/contracts/looms';
import type { NewCount } from '@weftwatch/domain/contracts/production';
import type { NewQualityIssue } from '@weftwatch/domain/contracts/quality';
import type { NewStoppage } from '@weftwatch/domain/contracts/stoppages';
import type { AxiosRequestConfig } from 'axios';

import type { Failure } from '../api/failure';

interface Of<Kind, Body, LoomId = string> {
  kind: Kind;
  loomId: LoomId;
  body: Omit<Body, keyof Write | 'loomId'>;
  /** The record that it acts on. */
  targetId?: string;
}

/** A write from the floor, as a screen makes it. */
export type Draft =
  | Of<'status', NewStatus>
  | Of<'startStoppage', NewStoppage>
  | Of<'endStoppage', Write>
  | Of<'reason', { reasonId: string }>
  | Of<'voidStoppage', VoidRequest>
  | Of<'count', NewCount>
  | Of<'voidCount', VoidRequest>
  | Of<'quality', NewQualityIssue>
  | Of<'beam', NewBeam>
  | Of<'stopFloor', NewFloorStop, null>
  | Of<'resumeFloor', Write, null>;

export type QueuedWrite = Draft &
  Required<Write> & {
    /** Its place in the queue. */
    position: number;
    /** Once refused, it waits for its author. `queueEnd` was the last position at that moment. */
    refusal?: Failure & { queueEnd: number };
  };

export type WriteOf<Kind extends Draft['kind']> = Extract<QueuedWrite, { kind: Kind }>;

/** The time that a refused write keeps when it is sent again. One from a fast clock is no use. */
export const timeToKeep = (refused?: QueuedWrite) =>
  refused?.refusal?.code === 'time_ahead' ? undefined : refused?.at;

export const requestFor = ({
  kind,
  id,
  at,
  loomId,
  targetId,
  body,
}: QueuedWrite): AxiosRequestConfig => {
  const urls: Record<Draft['kind'], string> = {
    status: `/looms/${loomId}/status`,
    startStoppage: `/looms/${loomId}/stoppages`,
    endStoppage: `/stoppages/${targetId}/end`,
    reason: `/stoppages/${targetId}`,
    voidStoppage: `/stoppages/${targetId}/void`,
    count: '/production',
    voidCount: `/production/${targetId}/void`,
    quality: '/quality-issues',
    beam: `/looms/${loomId}/beams`,
    stopFloor: '/floor-stops',
    resumeFloor: `/floor-stops/${targetId}/end`,
  };
  return {
    method: kind === 'reason' ? 'PATCH' : 'POST',
    url: urls[kind],
    data: { ...body, id, at, loomId },
  };
};
