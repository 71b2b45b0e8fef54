import type * as Api from '@weftwatch/domain/contracts/types';

import type { Context } from '../../db/context';
import { LoomSetup } from '../../db/models/LoomSetup';
import { pageByTime, readCursor, toPage } from '../../db/paging';
import { findLoom } from '../looms/listLooms';
import { loadAuditNames, presentAudit } from './presentAudit';

/** A loom's timeline, newest first, voided steps included. */
export const listSetups = async (context: Context, { loomId, cursor }: Api.LoomRecordsQuery) => {
  await findLoom(context, loomId);
  const setups = await LoomSetup.findAll(pageByTime('at', { loomId }, readCursor(cursor)));
  const { items, nextCursor } = toPage(setups, ({ at }) => at.getTime());
  const names = await loadAuditNames(context, items);

  const present = (setup: LoomSetup): Api.LoomSetup[] => {
    const { id, source, at, styleId, picksPerMetre, ratedPicksPerMin } = setup;
    if (source === 'first') return [];
    return [
      {
        id,
        loomId,
        source,
        styleId,
        picksPerMetre,
        ratedPicksPerMin,
        at: at.toISOString(),
        ...presentAudit(setup, at, names),
      },
    ];
  };
  return { items: items.flatMap(present), nextCursor };
};
