import { setImmediate } from 'node:timers/promises';

import type * as Api from '@weftwatch/domain/contracts/types';
import type { NumberedReading } from '@weftwatch/domain/gateway/readBatch';
import { codeKey } from '@weftwatch/domain/loomCodes';
import { orNotFound } from '@weftwatch/domain/refusal';
import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';

import { inTransaction, type Context } from '../../db/context';
import type { Services } from '../../services';
import { publish } from '../notices/publish';
import { catchUpFactory } from '../schedule/catchUpFactory';
import { lockReportingLooms } from './lockReportingLooms';
import { storeCounters } from './storeCounters';
import { storeStatuses } from './storeStatuses';

/** One request's readings, and when it arrived. */
export interface Posting {
  gatewayId: string;
  readings: NumberedReading[];
  receivedAt: number;
}

interface Stored {
  usedIndexes: number[];
  rejected: Api.Rejection[];
}

export type ReadingStore = (posting: Posting) => Promise<Stored>;

// A backlog goes alone, so that it does not hold up the readings of the present.
const LARGEST_SHARED = 200;
const MOST_SHARING = 100;
// While PostgreSQL stores the readings of one lane, the server works out those of another.
const LANES = 3;

const store = async (
  context: Context,
  postings: readonly Posting[],
  options: { waits: boolean },
): Promise<Stored[]> => {
  const sorted = await lockReportingLooms(context, postings, options);
  const reports = sorted.flatMap((posting) => posting.reports);
  if (reports.length > 0) {
    await storeCounters(context, reports);
    await storeStatuses(context, reports);
    await publish(
      context,
      'counts',
      reports.map(({ loom }) => loom.id),
    );
  }
  return sorted.map((posting) => ({
    usedIndexes: posting.reports.flatMap(({ readings }) => readings.map(({ index }) => index)),
    rejected: posting.rejected,
  }));
};

/** Those that share no loom with an earlier one. */
const independentOf = (postings: readonly Posting[]) => {
  const seen = new Set<string>();
  return postings.filter(({ gatewayId, readings }) => {
    const looms = readings.map(({ loom }) => gatewayId + codeKey(loom));
    const isIndependent = !looms.some((loom) => seen.has(loom));
    for (const loom of looms) seen.add(loom);
    return isIndependent;
  });
};

/**
 * Stores a factory's readings. Requests that arrive during one transaction share the next.
 * If that fails, or meets a locked loom, each is stored alone, so that none suffers for another.
 */
export const readingStoreOf = (services: Services, factoryId: string): ReadingStore => {
  const storeAll = async (postings: readonly Posting[], options: { waits: boolean }) =>
    inTransaction(await catchUpFactory(services, { factoryId }), (context) =>
      store(context, postings, options),
    );

  const laneOf = memoize((_number: number) => {
    let underWay: Promise<Stored[]> = Promise.resolve([]);
    return new DataLoader<Posting, Stored | undefined>(
      async (postings) => {
        const sharing = independentOf(postings);
        underWay = storeAll(sharing, { waits: false }).catch(() => []);
        const stored = await underWay;
        return postings.map((posting) => stored[sharing.indexOf(posting)]);
      },
      {
        cache: false,
        maxBatchSize: MOST_SHARING,
        batchScheduleFn: (begin) => void underWay.then(() => setImmediate()).then(begin),
      },
    );
  });
  let gateways = 0;
  const laneFor = memoize((_gatewayId: string) => laneOf(gateways++ % LANES));

  return async (posting) => {
    const shared =
      posting.readings.length <= LARGEST_SHARED
        ? await laneFor(posting.gatewayId).load(posting)
        : undefined;
    return shared ?? orNotFound((await storeAll([posting], { waits: true })).at(0));
  };
};
