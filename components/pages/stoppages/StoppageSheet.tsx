import { canSupervise } from '@weftwatch/domain/permissions';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { FormChoice } from '@/components/common/FormChoice';
import { NoteField } from '@/components/common/NoteField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { EmptyListNotice } from '@/components/pages/settings/EmptyListNotice';
import { kindOptions } from '@/components/pages/stopReasons/kinds';
import { ReasonStarter } from '@/components/pages/stopReasons/ReasonStarter';
import { useChoices } from '@/services/floor/hooks';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePermission, usePlan } from '@/services/redux/hooks';

import { PeriodFields } from './PeriodFields';
import {
  periodOf,
  stoppageFormSchema,
  stoppageFormValues,
  type EnteredStoppage,
} from './stoppageForm';

interface StoppageSheetProps {
  title: string;
  subtitle: string;
  saveLabel: string;
  glove?: boolean;
  initial: Partial<EnteredStoppage>;
  onSave: (stoppage: EnteredStoppage) => Promise<unknown>;
  onClose: () => void;
  /** Shown above the reasons. */
  children?: ReactNode;
}

/** Asks for a stoppage's reason, kind and note, for one loom or many. */
export const StoppageSheet = ({ initial, onSave, children, ...sheetProps }: StoppageSheetProps) => {
  const { t } = useTranslation();
  const time = useFactoryTime();
  const reasons = usePlan()?.stopReasons;
  const choices = useChoices('stopReasons');
  const canBackdate = usePermission(canSupervise);
  const form = useSaveForm(stoppageFormSchema, stoppageFormValues(initial, time), (values) =>
    onSave({
      reasonId: values.reasonId,
      kind: values.kind,
      note: values.note,
      ...periodOf(values, time),
    }),
  );
  const { control } = form;
  const [reasonId, note, from] = useWatch({ control, name: ['reasonId', 'note', 'from'] });

  return (
    // A reason is one tap to choose again, so only typed text is worth a question on closing.
    <FormSheet
      {...sheetProps}
      form={{ ...form, isDirty: form.isDirty && note + from !== '' }}
      canSave={reasonId !== ''}
    >
      {children}
      {choices.length === 0 && (
        <EmptyListNotice title={t('stopReasons.empty')} starter={<ReasonStarter />} />
      )}
      <FormChoice
        control={control}
        name="reasonId"
        label={t('stoppages.reason')}
        chooser={ChoiceGrid}
        options={choices}
        onChosen={(id) =>
          form.setValue('kind', reasons?.find((reason) => reason.id === id)?.kind ?? 'stop')
        }
      />
      <FormChoice
        control={control}
        name="kind"
        label={t('stoppages.kindLabel')}
        chooser={sheetProps.glove ? ChoiceGrid : undefined}
        options={kindOptions()}
      />
      {canBackdate && <PeriodFields control={control} />}
      <NoteField control={control} name="note" />
    </FormSheet>
  );
};
