import { id, note } from '@weftwatch/domain/contracts/fields';
import type { FloorStop } from '@weftwatch/domain/contracts/floorStops';
import type { NewStoppage, Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { stoppageKindSchema } from '@weftwatch/domain/contracts/stopReasons';
import { HOUR } from '@weftwatch/domain/time';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { FormChoice } from '@/components/common/FormChoice';
import { NoteField } from '@/components/common/NoteField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useQuestion } from '@/components/layout/useQuestion';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { useChoices, useStopReason } from '@/services/floor/hooks';
import { useNow } from '@/services/redux/hooks';
import { describeDuration } from '@/utils/words';

import { PeriodFields } from '../periods/PeriodFields';
import { usePeriod } from '../periods/usePeriod';
import { EmptyListNotice } from '../settings/EmptyListNotice';
import { StarterButton } from '../settings/StarterButton';
import { kindOptions } from '../stopReasons/kinds';
import { CoverNotice } from './CoverNotice';

const schema = z.object({ reasonId: id, kind: stoppageKindSchema, note });

export type EnteredStoppage = Omit<NewStoppage, 'id'>;

/** A stored stoppage or floor stop as the first values of its correction. */
export const toCorrect = (original: Stoppage | FloorStop): Partial<EnteredStoppage> => ({
  ...pick(original, ['kind', 'note']),
  endAt: original.endAt ?? undefined,
  reasonId: original.reasonId ?? undefined,
  at: original.startAt,
  replaces: original.id,
});

interface StoppageSheetProps {
  title: string;
  subtitle: string;
  saveLabel: string;
  glove?: boolean;
  /** Without one, it stops many looms. */
  loomId?: string;
  initial: Partial<EnteredStoppage>;
  onSave: (stoppage: EnteredStoppage) => Promise<unknown>;
  onClose: () => void;
  /** Shown above the reasons. */
  children?: ReactNode;
}

/** Asks for a stoppage's reason, kind and note, for one loom or many. */
export const StoppageSheet = ({
  loomId,
  initial,
  onSave,
  children,
  ...sheetProps
}: StoppageSheetProps) => {
  const { t } = useTranslation();
  const now = useNow();
  const reasonWith = useStopReason();
  const choices = useChoices('stopReasons');
  const period = usePeriod(initial);
  const { ask, sheet: questionSheet } = useQuestion();
  const { replaces } = initial;

  // An empty Until on an old stop is more often forgotten than meant.
  const stillStands = (at: string) => {
    const age = now - Date.parse(at);
    if (age < HOUR || (at === initial.at && !initial.endAt)) return true;
    return ask({
      title: t('stoppages.stillTitle'),
      message: t('stoppages.stillMessage', { duration: describeDuration(age) }),
      confirmLabel: t('stoppages.stillConfirm'),
    });
  };

  const form = useSaveForm(
    schema,
    { reasonId: initial.reasonId ?? '', kind: initial.kind ?? 'stop', note: initial.note ?? '' },
    async (values) => {
      const times = period.check();
      if (times && (times.endAt || (await stillStands(times.at))))
        await onSave({ ...values, ...times, replaces });
    },
  );
  const { control } = form;
  const [reasonId, typedNote] = useWatch({ control, name: ['reasonId', 'note'] });
  // A reason is one tap to choose again, so only typed text is worth a question on closing.
  const isDirty = period.isDirty || (form.isDirty && typedNote !== '');

  return (
    <>
      <FormSheet {...sheetProps} form={{ ...form, isDirty }} canSave={reasonId !== ''}>
        {children}
        {choices.length === 0 && (
          <EmptyListNotice
            title={t('stopReasons.empty')}
            starter={<StarterButton list="stopReasons" />}
          />
        )}
        <FormChoice
          control={control}
          name="reasonId"
          label={t('stoppages.reason')}
          chooser={ChoiceGrid}
          options={choices}
          onChosen={(chosen) => form.setValue('kind', reasonWith(chosen)?.kind ?? 'stop')}
        />
        <FormChoice
          control={control}
          name="kind"
          label={t('stoppages.kindLabel')}
          chooser={sheetProps.glove ? ChoiceGrid : undefined}
          options={kindOptions()}
        />
        <PeriodFields hasEnd period={period} />
        {period.at && period.endAt && !period.problem && (
          <CoverNotice
            loomId={loomId}
            replaces={replaces}
            period={{ startAt: period.at, endAt: period.endAt }}
          />
        )}
        <NoteField control={control} name="note" />
      </FormSheet>
      {questionSheet}
    </>
  );
};
