import { useTranslation } from 'react-i18next';

import { SettingsList } from '@/components/pages/settings/SettingsList';
import { useShiftsQuery } from '@/components/pages/shifts/services/api';
import { ShiftSheet } from '@/components/pages/shifts/ShiftSheet';
import { ShiftStarters } from '@/components/pages/shifts/ShiftStarters';
import { describeWeekdays } from '@/components/pages/shifts/weekdays';
import { joinFacts } from '@/utils/words';

export const ShiftsScreen = () => {
  const { t } = useTranslation();

  return (
    <SettingsList
      title={t('shifts.title')}
      icon="clock-outline"
      addLabel={t('shifts.add')}
      empty={{ title: t('shifts.empty'), message: t('shifts.emptyHint') }}
      query={useShiftsQuery()}
      describe={(shift) => ({
        title: shift.name,
        subtitle: joinFacts(`${shift.start}–${shift.end}`, describeWeekdays(shift.weekdays)),
        outOfUse: shift.retired && t('settings.retired'),
      })}
      renderExtra={(shifts) => shifts.every(({ retired }) => retired) && <ShiftStarters />}
      renderSheet={(shift, onClose) => <ShiftSheet shift={shift} onClose={onClose} />}
    />
  );
};
