import { runFigures } from '@weftwatch/domain/figures/runFigures';
import { sumTotals } from '@weftwatch/domain/figures/totals';
import { refusals } from '@weftwatch/domain/messages/catalogue';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import type { Span } from '@weftwatch/domain/spans';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { included } from '../../db/rows';
import { presentPerson } from '../../queries/accounts/loadNames';
import { loadLoomRun } from '../../queries/figures/loadRunRecords';
import { loadAuditNames } from '../../queries/records/presentAudit';
import { loadEntries } from '../../queries/records/presentEntries';
import { storedRunOf, type StoredRun } from '../../queries/schedule/storedRuns';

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

/** The time before a dial's first reading takes an amount. An earlier reading would count it again. */
export const refuseIfCountedAsAmount = async (
  context: Context,
  loom: LoomRow,
  series: Span,
  { startAt, endAt }: Span,
  seenPicks = 0,
) => {
  const amounts = await loadEntries({
    where: {
      loomId: loom.id,
      reading: null,
      voidedAt: null,
      countedAt: { [Op.gt]: new Date(startAt), [Op.lte]: new Date(endAt) },
    },
    order: ['countedAt'],
    transaction: context.transaction,
  });
  const runs = amounts.map(({ run }) => storedRunOf(included(run)));
  for (const run of runs.filter((one) => one.startAt < series.endAt))
    await refuseSecondCount(context, loom, run, seenPicks);
};
