import { setImmediate } from 'node:timers/promises';

import type * as Api from '@weftwatch/domain/contracts/types';
import type { NumberedReading } from '@weftwatch/domain/gateway/readBatch';
import { codeKey } from '@weftwatch/domain/loomCodes';
import { orNotFound } from '@weftwatch/domain/refusal';
import DataLoader from 'dataloader';
import { Semaphore } from 'es-toolkit';

import { inTransaction, type Context } from '../../db/context';
import type { Services } from '../../services';
import { publish } from '../notices/publish';
import { catchUpFactory } from '../schedule/catchUpFactory';
import { inTurnByKey } from './inTurnByKey';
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
// While PostgreSQL stores the readings of one transaction, the server works out those of another.
const TRANSACTIONS_AT_ONCE = 3;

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

/**
 * Stores a factory's readings. Requests that arrive while others are being stored share a transaction.
 * If that fails, or meets a locked loom, each is stored alone, so that none suffers for another.
 */
export const readingStoreOf = (services: Services, factoryId: string): ReadingStore => {
  const storeAll = async (postings: readonly Posting[], options: { waits: boolean }) =>
    inTransaction(await catchUpFactory(services, { factoryId }), (context) =>
      store(context, postings, options),
    );

  const transactions = new Semaphore(TRANSACTIONS_AT_ONCE);
  const sharing = new DataLoader<Posting, Stored>(
    (postings) => storeAll(postings, { waits: false }).finally(() => transactions.release()),
    {
      cache: false,
      maxBatchSize: MOST_SHARING,
      batchScheduleFn: (begin) =>
        void transactions
          .acquire()
          .then(() => setImmediate())
          .then(begin),
    },
  );
  const storeAlone = async (posting: Posting) =>
    orNotFound((await storeAll([posting], { waits: true })).at(0));
  const inTurn = inTurnByKey();

  // A reading that a later one overtook would be skipped, so each loom's are stored in turn.
  return (posting) =>
    inTurn(
      posting.readings.map(({ loom }) => posting.gatewayId + codeKey(loom)),
      () =>
        posting.readings.length > LARGEST_SHARED
          ? storeAlone(posting)
          : sharing.load(posting).catch(() => storeAlone(posting)),
    );
};
