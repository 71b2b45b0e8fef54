import { useNavigation } from '@react-navigation/native';
import { canManage } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ShiftStarters } from '@/components/pages/shifts/ShiftStarters';
import { useChoices } from '@/services/floor/hooks';
import { usePermission, usePlan } from '@/services/redux/hooks';

import { StarterButton } from '../settings/StarterButton';

/** What a manager has left to set up before the floor can be worked. */
export const SetupCards = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasShifts = usePlan()?.hasShifts;
  const hasReasons = useChoices('stopReasons').length > 0;
  const hasDefects = useChoices('defectTypes').length > 0;
  // Defect types are optional, so they are offered only while something else is missing.
  if (!usePermission(canManage) || (hasShifts && hasReasons)) return null;

  const ownChoice = (list: 'Shifts' | 'DefectTypes' | 'StopReasons') => ({
    label: t('floor.ownChoice'),
    onPress: () => navigate(list),
  });

  return (
    <>
      {!hasShifts && (
        <Card
          title={t('floor.setUpShifts')}
          subtitle={t('shifts.emptyHint')}
          action={ownChoice('Shifts')}
        >
          <ShiftStarters />
        </Card>
      )}
      {!hasDefects && (
        <Card
          title={t('floor.setUpDefects')}
          subtitle={t('defectTypes.emptyHint')}
          action={ownChoice('DefectTypes')}
        >
          <StarterButton list="defectTypes" />
        </Card>
      )}
      {!hasReasons && (
        <Card
          title={t('floor.setUpReasons')}
          subtitle={t('stopReasons.emptyHint')}
          action={ownChoice('StopReasons')}
        >
          <StarterButton list="stopReasons" />
        </Card>
      )}
    </>
  );
};
