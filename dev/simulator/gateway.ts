import type { GatewayReading } from '@weftwatch/domain/contracts/gateways';
import { MAX_READINGS } from '@weftwatch/domain/limits';
import { contains, type Span } from '@weftwatch/domain/spans';
import { SECOND } from '@weftwatch/domain/time';
import { chunk } from 'es-toolkit';

import type { SimulatedLoom } from './loom';

interface Options {
  serverUrl: string;
  credential: string;
  looms: SimulatedLoom[];
  /** Where its backlog starts. */
  from: number;
  /** Before this, even a stop made by hand has its code. */
  explainedUntil?: number;
  /** While its link is down it keeps its readings, and sends them afterwards. */
  isSilentAt?: (at: number) => boolean;
  /** As a gateway does when it never hears the answer. */
  sendsTwice?: boolean;
  /** How far its clock is ahead at that time. */
  clockErrorAt?: (at: number) => number;
}

const readingAt = (loom: SimulatedLoom, at: number, explainedUntil: number): GatewayReading[] => {
  const { stop, counter } = loom.stateAt(at);
  const reading = { loom: loom.code, counter, at, wrapsAt: loom.wrapsAt };
  if (!stop) return [{ ...reading, status: 'running' }];
  // A loom that loses power is last heard of running.
  if (stop.status === 'off') return at === stop.startAt ? [{ ...reading, status: 'running' }] : [];

  const hasCode = !stop.byHand || stop.startAt < explainedUntil;
  return [{ ...reading, status: stop.status, stopCode: hasCode ? stop.code : null }];
};

/** At both ends of the span, whenever the loom stopped or started, and around each jump of its counter. */
const readingTimes = (loom: SimulatedLoom, span: Span) => {
  const changes = loom.stopsIn(span).flatMap((stop) => [stop.startAt, stop.endAt]);
  const aroundJumps = loom
    .jumpsIn(span)
    .flatMap((at) => [at - SECOND, at + SECOND, at + 10 * SECOND]);
  const inside = [...changes, ...aroundJumps].filter((at) => contains(span, at));
  return [span.startAt, ...inside.sort((a, b) => a - b), span.endAt];
};

const post = async ({ serverUrl, credential }: Options, readings: GatewayReading[]) => {
  const response = await fetch(`${serverUrl}/gateway/readings`, {
    method: 'POST',
    headers: { authorization: `Bearer ${credential}`, 'content-type': 'application/json' },
    body: JSON.stringify({ readings }),
  });
  const answer = await response.text();
  // With 401, someone has revoked it, and trying again would not help.
  if (!response.ok && response.status !== 401) throw new Error(`A simulated gateway got ${answer}`);
};

/** A gateway that knows the server only by its public API. */
export const simulateGateway = (options: Options) => {
  const { looms, explainedUntil = 0, isSilentAt, sendsTwice, clockErrorAt } = options;
  let sentUntil = options.from;

  return {
    /** Sends all that it has not sent yet. */
    report: async (now: number) => {
      if (isSilentAt?.(now)) return;
      const unsent = { startAt: sentUntil, endAt: now };
      const readings = looms.flatMap((loom) =>
        readingTimes(loom, unsent).flatMap((at) =>
          readingAt(loom, at, explainedUntil).map((reading) => ({
            ...reading,
            at: at + (clockErrorAt?.(at) ?? 0),
          })),
        ),
      );

      for (const batch of chunk(readings, MAX_READINGS)) {
        await post(options, batch);
        if (sendsTwice) await post(options, batch);
      }
      sentUntil = now;
    },
  };
};
