import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { canSupervise } from '@weftwatch/domain/permissions';
import { addToDate } from '@weftwatch/domain/time';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/common/DateField';
import { FormChoice } from '@/components/common/FormChoice';
import { FormField } from '@/components/common/FormField';
import { SideBySide } from '@/components/common/SideBySide';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePermission } from '@/services/redux/hooks';
import { timeInput } from '@/utils/typedFields';
import { describeDuration } from '@/utils/words';

import type { usePeriod } from './usePeriod';

interface PeriodFieldsProps {
  period: ReturnType<typeof usePeriod>;
  /** It lasts, and may be over. Otherwise it happens at one instant. */
  hasEnd?: boolean;
}

/** When something began: now, or earlier. Only supervisors and managers are asked. */
export const PeriodFields = ({ period, hasEnd }: PeriodFieldsProps) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const { control, at, endAt } = period;
  if (!usePermission(canSupervise)) return null;

  const renderDate = (name: 'date' | 'untilDate', label: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <DateField
          label={label}
          min={addToDate(today, 1 - MAX_RANGE_DAYS)}
          max={today}
          value={period[name]}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <>
      <FormChoice
        control={control}
        name="when"
        label={t(hasEnd ? 'stoppages.began' : 'stoppages.when')}
        options={[
          { value: 'now', label: t('stoppages.now') },
          { value: 'earlier', label: t('stoppages.earlier') },
        ]}
      />
      {period.isEarlier && (
        <SideBySide>
          <FormField
            control={control}
            name="from"
            label={t(hasEnd ? 'stoppages.from' : 'common.time')}
            {...timeInput}
          />
          {renderDate('date', t('common.date'))}
        </SideBySide>
      )}
      {period.isEarlier && hasEnd && (
        <SideBySide>
          <FormField
            control={control}
            name="until"
            label={t('stoppages.until')}
            hint={
              at && endAt
                ? describeDuration(Date.parse(endAt) - Date.parse(at))
                : t('stoppages.untilHint')
            }
            {...timeInput}
          />
          {endAt && renderDate('untilDate', t('stoppages.untilDate'))}
        </SideBySide>
      )}
    </>
  );
};
