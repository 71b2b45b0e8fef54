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
export interface Batch {
  gatewayId: string;
  readings: NumberedReading[];
  receivedAt: number;
}

interface Stored {
  usedIndexes: number[];
  rejected: Api.Rejection[];
}

export type ReadingStore = (batch: Batch) => Promise<Stored>;

// A backlog goes alone, so that it does not hold up the readings of the present.
const LARGEST_SHARED = 200;
const MOST_SHARING = 100;
// While PostgreSQL stores the readings of one transaction, the server works out those of another.
const TRANSACTIONS_AT_ONCE = 3;

const store = async (
  context: Context,
  batches: readonly Batch[],
  options: { waits: boolean },
): Promise<Stored[]> => {
  const sorted = await lockReportingLooms(context, batches, options);
  const byLoom = sorted.flatMap((batch) => batch.byLoom);
  if (byLoom.length > 0) {
    await storeCounters(context, byLoom);
    await storeStatuses(context, byLoom);
    await publish(
      context,
      'counts',
      byLoom.map(({ loom }) => loom.id),
    );
  }
  return sorted.map((batch) => ({
    usedIndexes: batch.byLoom.flatMap(({ readings }) => readings.map(({ index }) => index)),
    rejected: batch.rejected,
  }));
};

/**
 * Stores a factory's readings. Requests that arrive while others are being stored share a transaction.
 * If that fails, or meets a locked loom, each is stored alone, so that none suffers for another.
 */
export const readingStoreOf = (services: Services, factoryId: string): ReadingStore => {
  const storeAll = async (batches: readonly Batch[], options: { waits: boolean }) =>
    inTransaction(await catchUpFactory(services, { factoryId }), (context) =>
      store(context, batches, options),
    );

  const transactions = new Semaphore(TRANSACTIONS_AT_ONCE);
  const sharing = new DataLoader<Batch, Stored>(
    (batches) => storeAll(batches, { waits: false }).finally(() => transactions.release()),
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
  const storeAlone = async (batch: Batch) =>
    orNotFound((await storeAll([batch], { waits: true })).at(0));
  const inTurn = inTurnByKey();

  // A reading that a later one overtook would be skipped, so each loom's are stored in turn.
  return (batch) =>
    inTurn(
      batch.readings.map(({ loom }) => batch.gatewayId + codeKey(loom)),
      () =>
        batch.readings.length > LARGEST_SHARED
          ? storeAlone(batch)
          : sharing.load(batch).catch(() => storeAlone(batch)),
    );
};
