import { chunk } from 'es-toolkit';

import { sql, type Connection } from '../db/sql';

export const LIVE_CHANNEL = 'weftwatch_live';

// NOTIFY takes under 8,000 bytes, and an id takes 39.
const IDS_PER_NOTICE = 190;

/**
 * - `looms`: these tiles changed, and go out at once.
 * - `counts`: only these tiles' gateway counts changed, and may go out together.
 * - `alerts`: these alerts were raised or changed.
 * - `members`: these users' tokens may no longer be good.
 * - `resync`: settings or assignments changed, so clients fetch again.
 */
export interface Notice {
  factoryId: string;
  topic: 'looms' | 'counts' | 'alerts' | 'members' | 'resync';
  ids: string[];
}

type Announcer = Connection & { factory: { id: string } };

const notify = (scope: Announcer, topic: Notice['topic'], idGroups: string[][]) =>
  sql(scope, 'SELECT pg_notify($channel, notice) FROM unnest($notices::text[]) AS notice', {
    channel: LIVE_CHANNEL,
    notices: idGroups.map((ids) =>
      JSON.stringify({ factoryId: scope.factory.id, topic, ids } satisfies Notice),
    ),
  });

/** Tells every server what changed. PostgreSQL delivers it when the transaction commits. */
export const announce = async (
  scope: Announcer,
  topic: Exclude<Notice['topic'], 'resync'>,
  ids: string[],
) => {
  if (ids.length > 0) await notify(scope, topic, chunk(ids, IDS_PER_NOTICE));
};

export const announceResync = async (scope: Announcer) => {
  await notify(scope, 'resync', [[]]);
};
