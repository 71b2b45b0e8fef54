import { useIsFocused } from '@react-navigation/native';
import { spanAt } from '@weftwatch/domain/spans';
import { MINUTE } from '@weftwatch/domain/time';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { selectCurrentRun, selectLooms } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import type { AppState } from '@/services/redux/store';

import { useToDoQuery } from './services/api';

interface Job {
  icon: IconName;
  title: string;
  count: number;
  screen: 'NeedsReason' | 'ToCheck' | 'RunningOut' | 'Assignments';
}

/** A mill that assigns nobody is not told to. */
const countWithoutOperator = (state: AppState) => {
  const run = selectCurrentRun(state);
  if (!run || !state.snapshot.plan?.runs.some(({ crew }) => crew.length > 0)) return 0;
  return selectLooms(state).filter(
    ({ id, baseStatus }) =>
      baseStatus !== 'idle' && !spanAt(run.operatorPeriods[id] ?? [], state.clock.now),
  ).length;
};

/** What waits for a supervisor. There are no `jobs` while the server has not said, or cannot. */
export const useToDo = (): { jobs?: Job[]; isError: boolean } => {
  const { t } = useTranslation();
  const { data, isError } = useToDoQuery(undefined, {
    skip: !useIsFocused(),
    pollingInterval: MINUTE,
  });
  const withoutOperator = useAppSelector(countWithoutOperator);
  if (!data || isError) return { isError };

  const jobs: Job[] = [
    {
      icon: 'help-circle-outline',
      title: t('stoppages.needsReason'),
      count: data.reasons,
      screen: 'NeedsReason',
    },
    {
      icon: 'clipboard-alert-outline',
      title: t('checks.title'),
      count: data.checks,
      screen: 'ToCheck',
    },
    { icon: 'timer-sand', title: t('beams.runningOut'), count: data.beams, screen: 'RunningOut' },
    {
      icon: 'account-question-outline',
      title: t('floor.withoutOperator'),
      count: withoutOperator,
      screen: 'Assignments',
    },
  ];
  return { isError, jobs: jobs.filter(({ count }) => count > 0) };
};
