import type * as Api from '@weftwatch/domain/contracts/types';
import { checkPanel, ownerOfCount } from '@weftwatch/domain/counts';
import { orNotFound } from '@weftwatch/domain/refusal';
import { NEVER, periodAt } from '@weftwatch/domain/status/history';
import { countLoom } from '@weftwatch/domain/status/rules';
import { refuseIfRetired, wake } from '@weftwatch/domain/status/steps';
import { pick, uniq } from 'es-toolkit';

import { lockLoom } from '../../db/locks';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { loadCountings } from '../../queries/looms/loadCountings';
import { loadHistory } from '../../queries/looms/loadHistories';
import { presentEntries } from '../../queries/records/presentEntries';
import { runById } from '../../queries/schedule/storedRuns';
import { fitRisesToCount } from '../figures/fitRisesToCounts';
import { markLoomRunStale } from '../figures/markStale';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { checkWriteTime, type WriteContext } from '../writes/writes';
import { decideAmount, decideDialReading } from './decideCount';
import { recount } from './dialReadings';
import { findCountTime } from './findCountTime';
import { updatePanelSpeed } from './updatePanelSpeed';
import { voidOriginal } from './voidCount';

export const logProduction = async (context: WriteContext, input: Api.NewCount) => {
  const { member, now, transaction } = context;
  const original = input.replaces ? await voidOriginal(context, input.replaces, input) : null;
  const loom = await lockLoom(context, input.loomId);
  const countings = await loadCountings(context, loom);
  const time = await findCountTime(context, input, { loom, countings, original });
  const { run, countedAt, coversFrom } = time;
  const history = await loadHistory(context, loom, run.startAt);

  checkWriteTime(context, countedAt, 'date');
  checkPanel(input, run, countedAt);
  const { amount, next } =
    input.reading === undefined
      ? await decideAmount(context, input, { loom, countings, ...time })
      : await decideDialReading(context, input.reading, input, { loom, countings, ...time });
  // A loom that was retired during a run still takes a count that names that run.
  const namesItsRun = input.shiftId !== undefined || original !== null;
  if (!namesItsRun || periodAt(history, 'retired', run.startAt))
    refuseIfRetired(history, countedAt);
  // A baseline is no sign that the loom worked, but it makes the reading after it count.
  const nextRun = amount.baseline && next ? await runById(context, next.runId) : undefined;
  const changes = amount.baseline
    ? wake(history, nextRun?.startAt ?? NEVER)
    : countLoom(history, {
        startAt: coversFrom ?? run.startAt,
        endAt: Math.min(run.endAt, now + 1),
      });

  const entry = await ProductionEntry.create(
    {
      ...amount,
      ...pick(input, ['runMinutes', 'stops', 'picksPerMin']),
      id: input.id,
      loomId: loom.id,
      runId: run.id,
      operatorId: ownerOfCount(input, member, original),
      at: new Date(time.at),
      countedAt: new Date(countedAt),
      coversFrom: coversFrom === null ? null : new Date(coversFrom),
      enteredBy: member.userId,
      receivedAt: new Date(now),
    },
    { transaction },
  );
  if (next) await recount(context, next);
  if (input.picksPerMin) await updatePanelSpeed(context, loom.id);
  await saveChanges(context, [{ loom, history, at: run.startAt, changes }]);
  await markLoomRunStale(context, entry);
  await fitRisesToCount(context, entry);

  const loomIds = uniq([loom.id, original?.loomId ?? loom.id]);
  await publishLooms(context, loomIds);
  const awake = { ...loom, wokeAt: changes.wokeAt ? new Date(changes.wokeAt) : loom.wokeAt };
  const [record] = await presentEntries(context, awake, [entry], [run]);
  return { record: orNotFound(record), loomIds };
};
