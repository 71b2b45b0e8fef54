import type * as Api from '@weftwatch/domain/contracts/types';
import { sumBy } from 'es-toolkit';
import type { Attributes } from 'sequelize';

import type { Beam } from '../../db/models/Beam';
import type { FigureRow } from '../figures/calculateRows';

export const presentBeam = (
  beam: Attributes<Beam>,
  styleNames: Map<string | null, string>,
): Api.LoadedBeam => ({
  id: beam.id,
  loomId: beam.loomId,
  styleId: beam.styleId,
  style: styleNames.get(beam.styleId) ?? '',
  number: beam.number,
  warpLot: beam.warpLot,
  lengthMetres: beam.lengthMetres,
  loadedAt: beam.startAt.toISOString(),
});

/** `currentRows` are the loom's in the run under way. */
export const metresFrom = (earlier: { id: string; metres: number }, currentRows: FigureRow[]) =>
  earlier.metres + sumBy(currentRows, (row) => (row.beamId === earlier.id ? row.metres : 0));
