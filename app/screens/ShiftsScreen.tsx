import { useTranslation } from 'react-i18next';

import { SheetButton } from '@/components/common/SheetButton';
import { SettingsList } from '@/components/pages/settings/SettingsList';
import { AllHoursSheet } from '@/components/pages/shifts/AllHoursSheet';
import { useShiftsQuery } from '@/components/pages/shifts/services/api';
import { ShiftSheet } from '@/components/pages/shifts/ShiftSheet';
import { ShiftStarters } from '@/components/pages/shifts/ShiftStarters';
import { describeWeekdays } from '@/components/pages/shifts/weekdays';
import { localName } from '@/locales';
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
        title: localName(shift.name),
        subtitle: joinFacts(`${shift.start}–${shift.end}`, describeWeekdays(shift.weekdays)),
        outOfUse: shift.retired && t('settings.retired'),
      })}
      renderExtra={(shifts) => {
        const inUse = shifts.filter(({ retired }) => !retired);
        if (inUse.length === 0) return <ShiftStarters />;
        return (
          inUse.length > 1 && (
            <SheetButton
              label={t('shifts.allHours')}
              renderSheet={(onClose) => <AllHoursSheet shifts={inUse} onClose={onClose} />}
            />
          )
        );
      }}
      renderSheet={(shift, onClose) => <ShiftSheet shift={shift} onClose={onClose} />}
    />
  );
};
