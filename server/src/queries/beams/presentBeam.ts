import type * as Api from '@weftwatch/domain/contracts/types';

import type { Beam } from '../../db/models/Beam';

export const presentBeam = (
  beam: Pick<Beam, 'id' | 'loomId' | 'style' | 'lengthMetres' | 'startAt'>,
): Api.LoadedBeam => ({
  id: beam.id,
  loomId: beam.loomId,
  style: beam.style,
  lengthMetres: beam.lengthMetres,
  loadedAt: beam.startAt.toISOString(),
});
