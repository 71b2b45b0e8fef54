import { latestBelievable } from '@weftwatch/domain/limits';
import { orNotFound } from '@weftwatch/domain/refusal';
import type { Moment } from '@weftwatch/domain/status/steps';
import { keyBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { idsOf } from '../../db/rows';
import { findWeavingAfter } from '../../db/sql/read/searches';
import { runAt } from '../schedule/storedRuns';
import { wakeTimeOf } from './findWokeAt';
import { loadHistories } from './loadHistories';

/**
 * Each loom with its history, and what else a rule must know about a person's change at that time.
 * A correction gives `from`, so that the history includes the record that it replaces.
 */
export const loadMoments = async (
  context: Context,
  looms: readonly LoomRow[],
  at: number,
  from = at,
) => {
  const run = await runAt(context, at);
  const found = await findWeavingAfter(context, idsOf(looms), at);
  const weaving = keyBy(
    found.filter(
      ({ weavingAgainBy }) =>
        weavingAgainBy !== null && weavingAgainBy <= latestBelievable(context.now),
    ),
    ({ loomId }) => loomId,
  );

  return (await loadHistories(context, looms, Math.min(at, from))).map(({ loom, history }) => {
    const moment: Moment = {
      at,
      wakeFrom: wakeTimeOf(loom, run, at),
      runEndAt: run?.endAt ?? null,
      weavingAgainBy: weaving[loom.id]?.weavingAgainBy ?? null,
    };
    return { loom, history, moment };
  });
};

export const loadMoment = async (context: Context, loom: LoomRow, at: number, from = at) =>
  orNotFound((await loadMoments(context, [loom], at, from)).at(0));
