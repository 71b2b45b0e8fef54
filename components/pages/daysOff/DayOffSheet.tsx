import { newDayOffSchema } from '@weftwatch/domain/contracts/shifts';
import { addToDate } from '@weftwatch/domain/time';
import { useTranslation } from 'react-i18next';

import { FormDate } from '@/components/common/FormDate';
import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useQuestion } from '@/components/layout/useQuestion';
import { useSaveForm } from '@/components/layout/useSaveForm';
import type { FloorRun } from '@/services/floor/runs';
import { selectCurrentRun } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector } from '@/services/redux/hooks';

import { useMarkDayOffMutation } from './services/api';

interface DayOffSheetProps {
  onClose: () => void;
}

export const DayOffSheet = ({ onClose }: DayOffSheetProps) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const [mark] = useMarkDayOffMutation();
  const run = useAppSelector(selectCurrentRun);
  const { ask, sheet: questionSheet } = useQuestion();

  const mayEnd = ({ name }: FloorRun) =>
    ask({
      title: t('daysOff.endTitle', { name }),
      message: t('daysOff.endMessage'),
      confirmLabel: t('daysOff.endConfirm'),
    });
  const form = useSaveForm(
    newDayOffSchema,
    { date: addToDate(today, 1), label: '' },
    async (dayOff) => {
      if (run?.date !== dayOff.date || (await mayEnd(run)))
        await mark(dayOff).unwrap().then(onClose);
    },
  );

  return (
    <>
      <FormSheet
        title={t('daysOff.add')}
        subtitle={t('daysOff.addHint')}
        form={form}
        onClose={onClose}
      >
        <FormDate control={form.control} name="date" label={t('common.date')} />
        <FormField
          control={form.control}
          name="label"
          label={t('daysOff.label')}
          hint={t('daysOff.labelHint')}
        />
      </FormSheet>
      {questionSheet}
    </>
  );
};
