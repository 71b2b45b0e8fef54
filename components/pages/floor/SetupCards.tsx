import { useNavigation } from '@react-navigation/native';
import { canManage } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ShiftStarters } from '@/components/pages/shifts/ShiftStarters';
import { ReasonStarter } from '@/components/pages/stopReasons/ReasonStarter';
import { useChoices } from '@/services/floor/hooks';
import { usePermission, usePlan } from '@/services/redux/hooks';

/** What a manager has left to set up before the floor can be worked. */
export const SetupCards = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasShifts = usePlan()?.hasShifts;
  const hasReasons = useChoices('stopReasons').length > 0;
  if (!usePermission(canManage)) return null;

  return (
    <>
      {!hasShifts && (
        <Card
          title={t('floor.setUpShifts')}
          subtitle={t('shifts.emptyHint')}
          action={{ label: t('floor.ownChoice'), onPress: () => navigate('Shifts') }}
        >
          <ShiftStarters />
        </Card>
      )}
      {!hasReasons && (
        <Card
          title={t('floor.setUpReasons')}
          subtitle={t('stopReasons.emptyHint')}
          action={{ label: t('floor.ownChoice'), onPress: () => navigate('StopReasons') }}
        >
          <ReasonStarter />
        </Card>
      )}
    </>
  );
};
