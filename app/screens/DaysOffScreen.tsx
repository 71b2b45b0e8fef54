import { useTranslation } from 'react-i18next';

import { describeDate } from '@/components/common/calendarDates';
import { DayOffSheet } from '@/components/pages/daysOff/DayOffSheet';
import { useDaysOffQuery } from '@/components/pages/daysOff/services/api';
import { UndoDayOffSheet } from '@/components/pages/daysOff/UndoDayOffSheet';
import { SettingsList } from '@/components/pages/settings/SettingsList';

export const DaysOffScreen = () => {
  const { t, i18n } = useTranslation();

  return (
    <SettingsList
      title={t('daysOff.title')}
      icon="calendar-remove-outline"
      addLabel={t('daysOff.add')}
      empty={{ title: t('daysOff.empty'), message: t('daysOff.emptyHint') }}
      query={useDaysOffQuery()}
      describe={(dayOff) => ({
        title: dayOff.label,
        subtitle: describeDate(dayOff.date, i18n.language),
      })}

      renderSheet={(dayOff, onClose) =>
        dayOff ? (
          <UndoDayOffSheet dayOff={dayOff} onClose={onClose} />
        ) : (
          <DayOffSheet onClose={onClose} />
        )
      }
    />
  );
};
