import { chunk } from 'es-toolkit';

import { byOneWithin, type Connection, type Context } from '../../db/context';
import { Loom } from '../../db/models/Loom';
import { anyOf } from '../../db/rows';
import { notify } from '../../db/sql/write/postgres';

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

type Publisher = Connection & { factory: { id: string } };

/** Tells every server's sockets what changed, once the transaction commits. */
export const publish = async (
  context: Publisher,
  topic: Exclude<Notice['topic'], 'resync'>,
  allIds: string[],
) => {
  if (allIds.length === 0) return;
  const notices = chunk(allIds, IDS_PER_NOTICE).map((ids): Notice => ({
    factoryId: context.factory.id,
    topic,
    ids,
  }));
  await notify(context, LIVE_CHANNEL, notices);
};

/** Gives some locked looms a new revision, and sends out their tiles. */
export const publishLooms = async (context: Context, loomIds: string[]) => {
  if (loomIds.length === 0) return;
  await Loom.increment('revision', byOneWithin(context, { id: anyOf(loomIds) }));
  await publish(context, 'looms', loomIds);
};

/** For a change to anything else that phones keep a copy of. They then fetch it all again. */
export const publishResync = async (context: Publisher) => {
  const notice: Notice = { factoryId: context.factory.id, topic: 'resync', ids: [] };
  await notify(context, LIVE_CHANNEL, [notice]);
};
