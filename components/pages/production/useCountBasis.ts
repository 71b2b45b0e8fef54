import { skipToken } from '@reduxjs/toolkit/query';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { pick } from 'es-toolkit';

import { isSameRun } from '@/services/floor/runs';
import type { LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useMember } from '@/services/redux/hooks';

import { basisFromServer, basisFromTile, type CountBasis } from './countBasis';
import { useRunCountQuery } from './services/api';

/**
 * A loom's records in any run, for a count at `at` or else now. The tile has those of the two recent
 * runs, with what is waiting on this phone. Older ones are fetched.
 */
export const useCountBasis = (
  loom: LoomView,
  { shiftId, date }: RunName,
  at?: string,
): CountBasis | undefined => {
  const { countIn, runsToCount } = useAccess();
  const author = useMember();
  const madeAt = Date.parse(at ?? loom.asOf);
  const run = runsToCount(loom).find((other) => isSameRun(other, { shiftId, date }));
  const count = run && !loom.gatewayId && countIn(loom, run);
  const known = run && count ? basisFromTile(loom, run, count, { author, madeAt }) : undefined;

  // The tile lacks the density of an earlier time, and the stops that a shared count goes by.
  const isTileEnough = known?.at === Date.parse(loom.asOf) && known.operators.length <= 1;
  const isNeeded = shiftId !== '' && !isTileEnough;
  const { currentData: setting } = useRunCountQuery(
    isNeeded ? { id: loom.id, shiftId, date, at } : skipToken,
  );
  const fetched = setting && basisFromServer(setting, madeAt);
  return known
    ? { ...known, ...(fetched && pick(fetched, ['running', 'picksPerMetre'])) }
    : fetched;
};
