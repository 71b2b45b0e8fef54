import type * as Api from '@weftwatch/domain/contracts/types';
import { mapAsync, memoize, Semaphore } from 'es-toolkit';
import type { Attributes, Transaction } from 'sequelize';

import type { Database } from './database';
import type { Factory } from './models/Factory';

export interface Connection {
  db: Database;
  transaction?: Transaction;
}

/** One factory at one instant: what every command and query works in. */
export interface Context extends Connection {
  factory: Attributes<Factory>;
  now: number;
}

export interface MemberContext extends Context {
  member: Api.Member;
}

/** Model options that keep a query inside the context's factory and transaction. */
export const within = <Where extends object>({ factory, transaction }: Context, where?: Where) => ({
  where: { ...where, factoryId: factory.id },
  transaction,
});

/** The same for `increment`, which would otherwise send every row back. */
export const byOneWithin = <Where extends object>(context: Context, where: Where) => ({
  by: 1,
  returning: false,
  ...within(context, where),
});

// A factory whose transactions wait for its own locks must leave connections for the others.
const TRANSACTIONS_OF_FACTORY = 4;
const turnsOf = memoize((_factoryId: string) => new Semaphore(TRANSACTIONS_OF_FACTORY));

export const inTransaction = async <Given extends Context, Result>(
  context: Given,
  work: (context: Given) => Promise<Result>,
) => {
  const turns = turnsOf(context.factory.id);
  await turns.acquire();
  try {
    return await context.db.sequelize.transaction((transaction) =>
      work({ ...context, transaction }),
    );
  } finally {
    turns.release();
  }
};

type ResultsOf<Reads extends readonly (() => unknown)[]> = {
  -readonly [Place in keyof Reads]: Awaited<ReturnType<Reads[Place]>>;
};

/** Runs some reads at once or, in a transaction, which has only one connection, in turn. */
export const readTogether = <const Reads extends readonly (() => Promise<unknown>)[]>(
  { transaction }: Connection,
  reads: Reads,
) =>
  mapAsync(reads, (read) => read(), transaction && { concurrency: 1 }) as Promise<ResultsOf<Reads>>;
