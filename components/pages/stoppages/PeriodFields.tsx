import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { addToDate } from '@weftwatch/domain/time';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/common/DateField';
import { FormChoice } from '@/components/common/FormChoice';
import { FormField } from '@/components/common/FormField';
import { SideBySide } from '@/components/common/SideBySide';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { timeInput } from '@/utils/typedFields';
import { describeDuration } from '@/utils/words';

import {
  periodOf,
  stoppageFormSchema,
  type ParsedStoppage,
  type StoppageValues,
} from './stoppageForm';

interface PeriodFieldsProps {
  control: Control<StoppageValues, unknown, ParsedStoppage>;
}

/** When a stoppage began: now, or earlier, and then perhaps when it ended. */
export const PeriodFields = ({ control }: PeriodFieldsProps) => {
  const { t } = useTranslation();
  const time = useFactoryTime();
  const values = useWatch({ control });
  const parsed = stoppageFormSchema.safeParse(values).data;
  const { at, endAt } = parsed ? periodOf(parsed, time) : {};

  return (
    <>
      <FormChoice
        control={control}
        name="when"
        label={t('stoppages.began')}
        options={[
          { value: 'now', label: t('stoppages.now') },
          { value: 'earlier', label: t('stoppages.earlier') },
        ]}
      />
      {values.when === 'earlier' && (
        <>
          <Controller
            control={control}
            name="date"
            render={({ field }) => (
              <DateField
                label={t('common.date')}
                min={addToDate(time.today, 1 - MAX_RANGE_DAYS)}
                max={time.today}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <SideBySide>
            <FormField control={control} name="from" label={t('stoppages.from')} {...timeInput} />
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
          </SideBySide>
        </>
      )}
    </>
  );
};
