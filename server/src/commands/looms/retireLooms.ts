import { randomUUID } from 'node:crypto';

import { bringBackLoom, retireLoom } from '@weftwatch/domain/status/rules';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { loadHistories } from '../../queries/looms/loadHistories';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';

/** Retires some locked looms, or brings them back. */
export const setRetired = async (context: Context, looms: LoomRow[], retired: boolean) => {
  const { now } = context;
  const rule = retired ? retireLoom : bringBackLoom;
  const updates = (await loadHistories(context, looms, now)).map(({ loom, history }) => ({
    loom,
    history,
    at: now,
    changes: rule(history, now, randomUUID()),
  }));
  await saveChanges(context, updates);
  await updateAlerts(context, updates);
};
