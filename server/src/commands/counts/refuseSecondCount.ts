import { runFigures } from '@weftwatch/domain/figures/runFigures';
import { sumTotals } from '@weftwatch/domain/figures/totals';
import { refusals } from '@weftwatch/domain/messages/catalogue';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { presentPerson } from '../../queries/accounts/loadNames';
import { loadLoomRun } from '../../queries/figures/loadRunRecords';
import { loadAuditNames } from '../../queries/records/presentAudit';
import type { StoredRun } from '../../queries/schedule/storedRuns';

/** Two people may have counted the same cloth. The second is shown the first, and chooses. */
export const refuseSecondCount = async (
  context: Context,
  loom: LoomRow,
  run: StoredRun,
  seenPicks: number,
) => {
  const standing = {
    where: { loomId: loom.id, runId: run.id, voidedAt: null, baseline: false },
    transaction: context.transaction,
  };
  const entries = await ProductionEntry.findAll(standing);
  if (entries.length === 0) return;

  const figures = runFigures(
    { ...run, previousEndAt: null },
    await loadLoomRun(context, run, loom),
    context.now,
  );
  const { picks } = sumTotals(figures.rows);
  if (picks <= seenPicks) return;

  const names = await loadAuditNames(context, entries);
  const counts = figures.counts.map((laid) => {
    const { id, enteredBy, at } = orNotFound(entries.find((entry) => entry.id === laid.count.id));
    return {
      id,
      name: presentPerson(names, enteredBy).name,
      picks: laid.picks,
      at: at.toISOString(),
    };
  });
  const listed = counts.map((count) => `${count.picks} picks by ${count.name}`).join(', ');
  throw new Refusal('already_counted', {
    message: `${refusals.already_counted.message}: ${listed}`,
    details: { picks, counts },
  });
};
