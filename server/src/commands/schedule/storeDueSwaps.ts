import { randomUUID } from 'node:crypto';

import { nextSwapAfter } from '@weftwatch/domain/schedule/rotation';

import type { Context } from '../../db/context';
import { Assignment } from '../../db/models/Assignment';
import type { Factory } from '../../db/models/Factory';
import { loadAssignments } from '../../queries/schedule/loadAssignments';

/** Once a run after a swap has begun, the swap is stored, so that no change to the rotation undoes it. */
export const storeDueSwaps = async (outer: Context, factory: Factory, date: string) => {
  const { rotation } = factory;
  if (!rotation || date < rotation.nextDate) return;

  const context = { ...outer, factory: factory.get() };
  const { transaction } = context;
  const rotated = await loadAssignments(
    context,
    rotation.shiftIds.map((shiftId) => ({ shiftId, date })),
  );
  const repeating = [...rotated.values()].flat().filter(({ repeats }) => repeats);
  await Assignment.bulkCreate(
    repeating.map(({ isUnstored, id, ...assignment }) => ({
      ...assignment,
      id: isUnstored ? randomUUID() : id,
      fromAt: null,
      bySwap: isUnstored === true,
    })),
    { updateOnDuplicate: ['lastDate'], returning: false, transaction },
  );
  await factory.update(
    { rotation: { ...rotation, nextDate: nextSwapAfter(rotation, date) } },
    { transaction },
  );
};
