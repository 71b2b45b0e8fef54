import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { fillFigures } from '../figures/fillFigures';
import type { StoredBeam } from './loadBeam';

interface BeamInUse extends StoredBeam {
  /** What was woven from it in runs that have ended, and outside shifts. */
  earlierMetres: number;
  /** When its loom was last counted by hand, or 0. */
  lastCountAt: number;
}

export const loadBeamsInUse = async (scope: Scope, loomIds: string[]) => {
  await fillFigures(scope);
  return sql<BeamInUse>(
    scope,
    `SELECT id, loom_id AS "loomId", style, length_metres AS "lengthMetres", start_at AS "startAt",
            (SELECT coalesce(sum(metres), 0) FROM run_figures WHERE beam_id = beams.id)
              + (SELECT coalesce(sum(metres), 0) FROM gateway_buckets
                 WHERE loom_id = beams.loom_id AND run_id IS NULL AND bucket_at >= beams.start_at)
              AS "earlierMetres",
            (SELECT coalesce(to_ms(max(counted_at)), 0) FROM production_entries
             WHERE loom_id = beams.loom_id AND voided_at IS NULL) AS "lastCountAt"
     FROM beams WHERE loom_id = ANY($loomIds) AND end_at IS NULL`,
    { loomIds },
  );
};
