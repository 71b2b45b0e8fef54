import { useTranslation } from 'react-i18next';

import { SheetButton } from '@/components/common/SheetButton';

import { useShiftsQuery } from '../shifts/services/api';
import { describeWeekday } from '../shifts/weekdays';
import { RotationSheet } from './RotationSheet';
import { useRotationsQuery } from './services/api';

/** Says how crews swap, and opens the sheet that changes it. */
export const RotationRow = () => {
  const { t } = useTranslation();
  const rotations = useRotationsQuery().data;
  const shifts = (useShiftsQuery().data ?? []).filter(({ retired }) => !retired);
  if (!rotations || shifts.length < 2) return null;

  const [rotation] = rotations;
  return (
    <SheetButton
      label={
        rotation
          ? t('rotation.next', { day: describeWeekday(rotation.nextDate) })
          : t('rotation.title')
      }
      icon="swap-horizontal"
      renderSheet={(onClose) => (
        <RotationSheet shifts={shifts} rotation={rotation} onClose={onClose} />
      )}
    />
  );
};
