import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { problem } from '@weftwatch/domain/messages/catalogue';
import { addToDate, toIso } from '@weftwatch/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShiftsQuery } from '@/components/pages/shifts/services/api';
import { isSameRun } from '@/services/floor/runs';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useNow } from '@/services/redux/hooks';
import { readClockTime } from '@/utils/typedTime';

/** A count as it was entered before. It may have been made later than the time that it counts to. */
type Earlier = Partial<RunName> & { at?: string; countedAt?: string };

/** A count's time, typed as a clock time. Its date follows from the run. With none, it is now. */
export const useCountTime = (run: RunName, earlier: Earlier, { isAsked }: { isAsked: boolean }) => {
  const { t } = useTranslation();
  const { timeOf, instantOf } = useFactoryTime();
  const now = useNow();
  const shownAt = earlier.countedAt ?? earlier.at;
  const initial = shownAt ? timeOf(shownAt) : '';
  const [text, setText] = useState(initial);
  const field = { text, setText, isDirty: text !== initial };
  const isUnchanged = !isAsked || (!field.isDirty && isSameRun(earlier, run));
  const isEmpty = text.trim() === '';
  const { data: shifts } = useShiftsQuery(undefined, { skip: isUnchanged || isEmpty });

  const read = (): { at?: string; error?: string } => {
    if (isUnchanged) return { at: earlier.at };
    if (isEmpty) return {};
    const clock = readClockTime(text);
    if (!clock) return { error: problem('bad_clock_time') };

    const shift = shifts?.find(({ id }) => id === run.shiftId);
    const isAfterMidnight = shift !== undefined && clock < shift.start;
    const at = instantOf(addToDate(run.date, isAfterMidnight ? 1 : 0), clock);
    return { at: toIso(at), error: at > now ? t('stoppages.notYet') : undefined };
  };
  return { ...field, isUnchanged, ...read() };
};
