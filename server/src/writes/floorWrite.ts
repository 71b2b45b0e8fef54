import type { Write } from '@weftwatch/domain/contracts/fields';
import type { Member } from '@weftwatch/domain/contracts/members';
import { MAX_CLOCK_LEAD } from '@weftwatch/domain/limits';
import { maxWriteAge } from '@weftwatch/domain/permissions';
import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';

import { within, type Scope } from '../db/scope';
import { sql } from '../db/sql';
import { inFactory } from '../runs/inFactory';
import type { Services } from '../services';

export const checkWriteTime = (scope: Scope, member: Member, at: number, field = 'at') => {
  if (at > scope.now + MAX_CLOCK_LEAD) throw fieldRefusal('time_ahead', field);
  if (at < scope.now - maxWriteAge(member)) throw fieldRefusal('time_too_old', field);
};

/** While another transaction holds the same id, this waits to learn how that one ends. */
const claimId = async (scope: Scope, member: Member, id: string, action: string) => {
  const claimed = await sql(
    scope,
    `INSERT INTO writes (id, factory_id, action, entered_by, received_at)
     VALUES ($id, $factoryId, $action, $userId, from_ms($now))
     ON CONFLICT DO NOTHING RETURNING id`,
    { id, action, factoryId: member.factoryId, userId: member.userId, now: scope.now },
  );
  return claimed.length > 0;
};

/**
 * Performs a write from the floor once, at the time it was made.
 * The same id again gets the first result and changes nothing.
 */
export const floorWrite = <Result extends object>(
  services: Services,
  member: Member,
  { action, id, at: madeAt }: Write & { action: string },
  perform: (scope: Scope, at: number) => Promise<Result>,
) =>
  inFactory(services, member, async (scope) => {
    if (!(await claimId(scope, member, id, action))) {
      const first = await scope.db.Write.findOne(within(scope, { id, action }));
      if (!first) throw new Refusal('id_in_use');
      return first.result as Result;
    }

    const at = madeAt ? Date.parse(madeAt) : scope.now;
    checkWriteTime(scope, member, at);
    const result = await perform(scope, at);
    await scope.db.Write.update({ result }, within(scope, { id }));
    return result;
  });
