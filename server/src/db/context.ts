import type * as Api from '@weftwatch/domain/contracts/types';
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

export const inTransaction = <Given extends Connection, Result>(
  context: Given,
  work: (context: Given) => Promise<Result>,
) => context.db.sequelize.transaction((transaction) => work({ ...context, transaction }));
