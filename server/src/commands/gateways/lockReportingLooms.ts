import type * as Api from '@weftwatch/domain/contracts/types';
import {
  afterClockJump,
  freshReadings,
  type TimedReading,
} from '@weftwatch/domain/gateway/applyReadings';
import { rejection, type NumberedReading } from '@weftwatch/domain/gateway/readBatch';
import { codeKey } from '@weftwatch/domain/loomCodes';
import { groupBy, uniqBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import { lockLoomsByCode, type CodedReason, type ReportingLoom } from '../../db/sql/write/ingest';
import type { Batch } from './readingStore';

/** Gives each of a gateway's looms the readings that are new to it. */
const sortReadings = (
  { readings, receivedAt }: Batch,
  looms: ReportingLoom[],
  reasons: Map<string, CodedReason>,
) => {
  const sent = new Map(
    looms.map((loom) => [codeKey(loom.code), { loom, own: [] as NumberedReading[] }]),
  );
  const rejected: Api.Rejection[] = [];
  for (const reading of readings) {
    const found = sent.get(codeKey(reading.loom));
    if (found && !found.loom.retired) found.own.push(reading);
    else
      rejected.push(
        rejection(reading.index, found ? 'loom_retired' : 'unknown_loom', reading.loom),
      );
  }

  const timed = (reading: NumberedReading): TimedReading & { index: number } => ({
    status: reading.status,
    counter: reading.counter,
    wrapsAt: reading.wrapsAt,
    perShift: reading.perShift,
    at: reading.at ?? receivedAt,
    reason: reading.stopCode ? reasons.get(codeKey(reading.stopCode)) : undefined,
    index: reading.index,
  });

  const byLoom = [...sent.values()].flatMap(({ loom, own }) => {
    // Of a loom's readings without a time, only the last can be the present one.
    const lastUntimed = own.findLast((reading) => !reading.at);
    const usable = own.filter((reading) => reading.at || reading === lastUntimed);
    const fresh = freshReadings(loom.state, usable.map(timed));
    return fresh[0] ? [{ loom, readings: fresh, at: fresh[0].at }] : [];
  });
  return { byLoom, rejected };
};

/** One loom's fresh readings, and the time of the first. */
export type LoomReadings = ReturnType<typeof sortReadings>['byLoom'][number];

/** Locks the looms that some batches name. No two of them may name the same one. */
export const lockReportingLooms = async (
  context: Context,
  batches: readonly Batch[],
  options: { waits: boolean },
) => {
  const wanted = batches.flatMap(({ gatewayId, readings }, place) =>
    uniqBy(readings, ({ loom }) => codeKey(loom)).map(({ loom }) => ({
      gatewayId,
      code: loom,
      place,
    })),
  );
  const { looms, codedReasons } = await lockLoomsByCode(context, wanted, options);
  for (const loom of looms) loom.state = afterClockJump(loom.state, context.now);

  const loomsAt = groupBy(looms, ({ place }) => place);
  const reasons = new Map(codedReasons.map((reason) => [codeKey(reason.code), reason]));
  return batches.map((batch, place) => sortReadings(batch, loomsAt[place] ?? [], reasons));
};
