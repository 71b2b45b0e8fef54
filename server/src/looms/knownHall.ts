import type { Scope } from '../db/scope';
import { sql } from '../db/sql';

/** "hall a" means the "Hall A" that other looms are already in. */
export const knownHall = async (
  scope: Scope,
  typed: string,
  exceptLoomId: string | null = null,
) => {
  const [known] = await sql<{ hall: string }>(
    scope,
    `SELECT hall FROM looms
     WHERE factory_id = $factoryId AND lower(hall) = lower($typed) AND id IS DISTINCT FROM $exceptLoomId
     LIMIT 1`,
    { factoryId: scope.factory.id, typed, exceptLoomId },
  );
  return known?.hall ?? typed;
};
