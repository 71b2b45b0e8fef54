import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { AssignmentBoard } from '@/components/pages/assignments/AssignmentBoard';
import { useShiftsQuery } from '@/components/pages/shifts/services/api';
import type { ScreenProps } from '@/constants/routes';
import { selectCurrentRun, selectNextRun } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector } from '@/services/redux/hooks';

export const AssignmentsScreen = ({ navigation, route }: ScreenProps<'Assignments'>) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const shifts = useShiftsQuery();
  const run = useAppSelector((state) => selectCurrentRun(state) ?? selectNextRun(state));
  const shiftId = run?.shiftId ?? shifts.data?.find(({ retired }) => !retired)?.id;

  if (shiftId)
    return <AssignmentBoard firstRun={route.params ?? { shiftId, date: run?.date ?? today }} />;
  return (
    <LiveScreen title={t('assignments.title')}>
      <Fetched query={shifts}>
        {() => (
          <EmptyState
            icon="clock-outline"
            title={t('shifts.empty')}
            message={t('assignments.needsShifts')}
            action={{ label: t('shifts.title'), onPress: () => navigation.navigate('Shifts') }}
          />
        )}
      </Fetched>
    </LiveScreen>
  );
};
