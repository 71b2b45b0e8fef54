import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { problem } from '@weftwatch/domain/messages/catalogue';
import { lengthOf, type Span } from '@weftwatch/domain/spans';
import { addToDate, toIso } from '@weftwatch/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSameRun } from '@/services/floor/runs';
import { selectRuns } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, useNow } from '@/services/redux/hooks';
import { readClockTime } from '@/utils/typedTime';

/** A count as it was entered before. It may have been made later than the time that it counts to. */
type Earlier = Partial<RunName> & { at?: string; countedAt?: string };

/** A count's time, as a clock time within its run. With no `at`, it is now. */
export const useCountTime = (run: RunName, knownSpan: Span | undefined, earlier: Earlier) => {
  const { t } = useTranslation();
  const { timeOf, instantOf } = useFactoryTime();
  const now = useNow();
  const [typed, setText] = useState<string | null>(null);

  const sameShift = useAppSelector(selectRuns).find(({ shiftId }) => shiftId === run.shiftId);
  const onItsDate = (other: Span) => {
    const startAt = instantOf(run.date, timeOf(toIso(other.startAt)));
    return { startAt, endAt: startAt + lengthOf(other) };
  };
  // Offline, an older run is taken to have had its shift's present hours.
  const span = knownSpan ?? (sameShift && onItsDate(sameShift));

  const asEntered = ({ at, countedAt }: Earlier) => {
    const madeAt = at ? Date.parse(at) : now;
    const standsAt =
      (isSameRun(earlier, run) && countedAt) || toIso(Math.min(madeAt, span?.endAt ?? madeAt));
    const error = span && madeAt < span.startAt ? t('production.outsideRun') : undefined;
    return { at, text: at ? timeOf(standsAt) : '', error };
  };

  const asTyped = (text: string): { at?: string; error?: string } => {
    const clock = readClockTime(text);
    if (!clock) return { error: problem('bad_clock_time') };
    if (!span) return { error: t('connection.unreachable') };

    const at = [run.date, addToDate(run.date, 1)]
      .map((date) => instantOf(date, clock))
      .find((instant) => span.startAt <= instant && instant <= span.endAt);
    if (at === undefined) return { error: t('production.outsideRun') };
    return at > now ? { error: t('stoppages.notYet') } : { at: toIso(at) };
  };

  const time = typed?.trim()
    ? { text: typed, ...asTyped(typed) }
    : asEntered(typed === null ? earlier : {});
  return { ...time, setText, isDirty: typed !== null };
};
