import type * as Api from '@weftwatch/domain/contracts/types';
import { problemOfBatch, readBatch } from '@weftwatch/domain/gateway/readBatch';
import { Refusal } from '@weftwatch/domain/refusal';
import { SECOND, toIso } from '@weftwatch/domain/time';
import { difference, isEqual, uniqBy } from 'es-toolkit';

import { Gateway } from '../../db/models/Gateway';
import { parseJson } from '../../http/params';
import type { PostingGateway } from '../../queries/gateways/findByCredential';
import type { ReadingStore } from './readingStore';

interface Contact {
  rejection: Api.Rejection | undefined;
  problem: Api.GatewayProblem | null;
  isAllRefused: boolean;
}

/** Kept out of the batch's transaction, so that one gateway's batches do not queue on its row. */
const noteContact = async (
  gateway: PostingGateway,
  now: number,
  { rejection, problem, isAllRefused }: Contact,
) => {
  const wasJustSeen =
    gateway.lastSeen !== null && Math.abs(now - gateway.lastSeen.getTime()) < SECOND;
  if (wasJustSeen && !rejection && isEqual(problem, gateway.problem)) return;
  await Gateway.update(
    {
      lastSeen: new Date(now),
      lastRejection: rejection && { ...rejection, at: toIso(now) },
      problem,
      refusedSince: isAllRefused ? (gateway.refusedSince ?? new Date(now)) : null,
    },
    { where: { id: gateway.id }, validate: false },
  );
};

/** Nobody reads a gateway's answers, so a body that is refused is noted where a manager sees it. */
const readOrNote = async (gateway: PostingGateway, text: string, now: number) => {
  try {
    return readBatch(parseJson(text), now);
  } catch (error) {
    if (error instanceof Refusal) {
      const { code, message } = error;
      const kind = code === 'too_many_readings' ? 'too_large' : 'unreadable';
      await noteContact(gateway, now, {
        rejection: { index: 0, code, message },
        problem: { kind, message },
        isAllRefused: true,
      });
    }
    throw error;
  }
};

/** Takes one request's readings: all that can be used, or after a failure none. */
export const takeReadings = async (
  store: ReadingStore,
  gateway: PostingGateway,
  text: string,
  now: number,
): Promise<Api.BatchResult> => {
  const batch = await readOrNote(gateway, text, now);
  const stored = await store({ gatewayId: gateway.id, readings: batch.readings, receivedAt: now });

  const rejected = uniqBy([...stored.rejected, ...batch.rejected], ({ index }) => index).sort(
    (a, b) => a.index - b.index,
  );
  const accepted = difference(
    stored.usedIndexes,
    rejected.map(({ index }) => index),
  ).length;
  await noteContact(gateway, now, {
    rejection: rejected.at(-1),
    problem: problemOfBatch(batch.clockLead, rejected.at(-1)),
    isAllRefused: batch.size > 0 && rejected.length === batch.size,
  });
  return { accepted, skipped: batch.size - accepted - rejected.length, rejected };
};
