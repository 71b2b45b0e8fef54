import type * as Api from '@weftwatch/domain/contracts/types';
import { roundTenth } from '@weftwatch/domain/efficiency';
import { orNotFound } from '@weftwatch/domain/refusal';
import { sumBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import { Beam } from '../../db/models/Beam';
import { RunFigure } from '../../db/models/RunFigure';
import { pageByTime, readCursor, toPage } from '../../db/paging';
import { idsOf } from '../../db/rows';
import { sumWovenFromBeams } from '../../db/sql/read/recordSums';
import { calculateRows } from '../figures/calculateRows';
import { findLoom } from '../looms/listLooms';
import { loadAuditNames, presentAudit } from '../records/presentAudit';
import { runAt } from '../schedule/storedRuns';
import { loadStyleNames } from '../settings/listStyles';
import { metresFrom, presentBeam } from './presentBeam';

/** A loom's beams, the latest first, voided ones included. */
export const listPastBeams = async (context: Context, loomId: string, cursor?: string) => {
  const loom = await findLoom(context, loomId);
  const page = toPage(
    await Beam.findAll(pageByTime('startAt', { loomId }, readCursor(cursor))),
    ({ startAt }) => startAt.getTime(),
  );
  const run = await runAt(context, context.now);
  const [woven, ended, current, names, styleNames] = await Promise.all([
    sumWovenFromBeams(context, idsOf(page.items)),
    RunFigure.findAll({
      where: { beamId: idsOf(page.items) },
      attributes: ['beamId', 'stoppageCount'],
      raw: true,
    }),
    run ? calculateRows(context, run, [loom]) : [],
    loadAuditNames(context, page.items),
    loadStyleNames(context),
  ]);

  const items = page.items.map((beam): Api.BeamRecord => ({
    ...presentBeam(beam, styleNames),
    ...presentAudit(beam, beam.startAt, names),
    removedAt: beam.endAt?.toISOString() ?? null,
    metres: roundTenth(metresFrom(orNotFound(woven.get(beam.id)), current)),
    stoppageCount: sumBy([...ended, ...current], (row) =>
      row.beamId === beam.id ? row.stoppageCount : 0,
    ),
  }));
  return { ...page, items };
};
