import { id, metres, note } from '@weftwatch/domain/contracts/fields';
import type { QualityIssue } from '@weftwatch/domain/contracts/quality';
import { capacityOf } from '@weftwatch/domain/efficiency';
import { lengthOf } from '@weftwatch/domain/spans';
import { DAY } from '@weftwatch/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { FormChoice } from '@/components/common/FormChoice';
import { FormNumber } from '@/components/common/FormNumber';
import { NoteField } from '@/components/common/NoteField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useQuestion } from '@/components/layout/useQuestion';
import { useSaveForm } from '@/components/layout/useSaveForm';
import type { LoomSheetProps } from '@/components/pages/outbox/loomSheetProps';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import { useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { describeAmount, metresUnderstood } from '@/components/pages/production/countWords';
import { EmptyListNotice } from '@/components/pages/settings/EmptyListNotice';
import { useChoices } from '@/services/floor/hooks';
import { selectCurrentRun } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { formatWhole, toTyped } from '@/utils/numbers';
import { typedDecimal } from '@/utils/typedFields';
import { joinFacts } from '@/utils/words';

import { PeriodFields } from '../periods/PeriodFields';
import { usePeriod } from '../periods/usePeriod';
import { StarterButton } from '../settings/StarterButton';

const schema = z.object({ defectTypeId: id, metres: typedDecimal.pipe(metres), note });

export const QualitySheet = ({
  loom,
  glove,
  queued,
  original,
  onClose,
}: LoomSheetProps<'quality', QualityIssue>) => {
  const { t } = useTranslation();
  const write = useFloorWrite(queued);
  const period = usePeriod({ at: (original ?? queued)?.at });
  const { ask, sheet: questionSheet } = useQuestion();
  const run = useAppSelector(selectCurrentRun);
  const types = useChoices('defectTypes');
  const entered = original ?? queued?.body;

  const isLikely = (affected: number) => {
    const most =
      capacityOf(loom.ratedPicksPerMin, run ? lengthOf(run) : DAY / 2) / loom.picksPerMetre;
    const message = t('quality.sureMessage', {
      amount: describeAmount({ metres: affected }),
      code: loom.code,
      most: formatWhole(most),
    });
    return (
      affected <= most ||
      ask({ title: t('production.sureTitle'), message, confirmLabel: t('production.sureConfirm') })
    );
  };

  const form = useSaveForm(
    schema,
    {
      defectTypeId: entered?.defectTypeId ?? '',
      note: entered?.note ?? '',
      metres: toTyped(entered?.metres),
    },
    async (values) => {
      const times = period.check();
      if (!times || !(await isLikely(values.metres))) return;
      const body = { ...values, replaces: original?.id ?? queued?.body.replaces };
      toastSaved(await write({ kind: 'quality', loomId: loom.id, body }, times.at));
      onClose();
    },
  );
  const { control } = form;
  const defectTypeId = useWatch({ control, name: 'defectTypeId' });
  const chosen = types.find(({ value }) => value === defectTypeId);

  return (
    <>
      <FormSheet
        title={t('quality.title')}
        subtitle={joinFacts(loom.code, chosen?.label)}
        form={form}
        alsoDirty={period.isDirty}
        saveLabel={t(original ? 'common.save' : 'quality.raise')}
        canSave={chosen !== undefined}
        glove={glove}
        onClose={onClose}
      >
        {types.length === 0 && (
          <EmptyListNotice
            title={t('defectTypes.empty')}
            starter={<StarterButton list="defectTypes" />}
          />
        )}
        {/* Once one is chosen the types fold away, to make room for the keypad. */}
        {chosen ? (
          <>
            <FormNumber
              decimal
              glove={glove}
              control={control}
              name="metres"
              label={t('quality.metres')}
              hintFor={metresUnderstood}
            />
            <NoteField control={control} name="note" />
            <PeriodFields period={period} />
            <Button
              label={t('quality.changeType')}
              variant="text"
              size={glove ? 'glove' : 'small'}
              onPress={() => form.setValue('defectTypeId', '')}
            />
          </>
        ) : (
          <FormChoice
            control={control}
            name="defectTypeId"
            label={t('quality.defectType')}
            chooser={ChoiceGrid}
            options={types}
          />
        )}
      </FormSheet>
      {questionSheet}
    </>
  );
};
