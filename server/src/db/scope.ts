import type { FactoryFields } from './models/accounts';
import type { Connection } from './sql';

/** One factory at one instant: what every command and query works in. */
export interface Scope extends Connection {
  factory: FactoryFields;
  now: number;
}

/** Model options that keep a query inside the scope's factory and transaction. */
export const within = <Where extends object>({ factory, transaction }: Scope, where?: Where) => ({
  where: { ...where, factoryId: factory.id },
  transaction,
});
