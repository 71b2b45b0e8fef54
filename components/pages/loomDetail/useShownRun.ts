import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { Routes } from '@/constants/routes';
import { isSameRun, toFloorRun } from '@/services/floor/runs';
import { selectCurrentRun } from '@/services/floor/selectors';
import { useAppSelector, useNow } from '@/services/redux/hooks';

import { useRunsQuery } from '../shifts/services/api';

/** The past run that Loom detail shows. It is `undefined` for the present, which moves on at the bell. */
export const useShownRun = ({ run, range }: Routes['LoomDetail']) => {
  const now = useNow();
  const current = useAppSelector(selectCurrentRun);
  const [chosen, setChosen] = useState(run);
  const runs = useRunsQuery(range ? { date: range.to } : skipToken);
  const lastOfRange = runs.currentData
    ?.map(toFloorRun)
    .filter(({ shiftId, startAt }) => startAt <= now && shiftId === (range?.shiftId ?? shiftId))
    .pop();
  const shown = chosen ?? lastOfRange;

  return {
    pastRun:
      shown && !isSameRun(shown, current)
        ? { shiftId: shown.shiftId, date: shown.date }
        : undefined,
    showRun: setChosen,
  };
};
