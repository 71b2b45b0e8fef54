import { keyBy } from 'es-toolkit';

import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { fillFigures } from '../figures/fillFigures';
import type { Selection } from '../figures/selectFigures';

/** The metres woven from each beam, in any run, and when its loom was last counted by hand. */
export const loadWovenMetres = async (
  scope: Scope,
  beamIds: string[],
  { currentRows }: Selection,
) => {
  await fillFigures(scope);
  const rows = await sql<{ id: string; metres: number; lastCountAt: number }>(
    scope,
    `SELECT beams.id, coalesce(sum(woven.metres), 0) AS metres,
            (SELECT coalesce(to_ms(max(counted_at)), 0) FROM production_entries
             WHERE loom_id = beams.loom_id AND voided_at IS NULL) AS "lastCountAt"
     FROM beams LEFT JOIN (
       SELECT beam_id, metres FROM run_figures WHERE beam_id = ANY($beamIds)
       UNION ALL
       SELECT beam_id, metres FROM json_populate_recordset(NULL::run_figures, $currentRows)
     ) AS woven ON beam_id = beams.id
     WHERE beams.id = ANY($beamIds)
     GROUP BY beams.id`,
    { beamIds, currentRows },
  );
  const byId = keyBy(rows, (row) => row.id);
  return (beamId: string) => byId[beamId] ?? { metres: 0, lastCountAt: 0 };
};
