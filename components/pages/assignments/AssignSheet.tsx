import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { nextSwapAfter } from '@weftwatch/domain/schedule/rotation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormChoice } from '@/components/common/FormChoice';
import { Notice } from '@/components/common/Notice';
import { toast } from '@/components/common/toast';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { useRunsQuery } from '@/components/pages/shifts/services/api';
import { localName } from '@/locales';
import { useWorkingDate } from '@/services/floor/hooks';
import { isSameRun } from '@/services/floor/runs';
import { selectCurrentRun } from '@/services/floor/selectors';
import { useAppSelector, useNow } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';
import { describeDay, joinFacts } from '@/utils/words';

import { CountFirst } from '../production/CountFirst';
import { useAssignmentsQuery, useAssignMutation, useRotationsQuery } from './services/api';
import type { OperatorOption } from './useOperatorOptions';

const schema = z.object({ lasts: z.enum(['daily', 'once']), begins: z.enum(['now', 'start']) });

interface AssignSheetProps {
  run: RunName;
  operator: OperatorOption;
  loomIds: string[];
  /** Those of the looms that someone else has in this run. */
  takenIds: string[];
  onSaved: () => void;
  onClose: () => void;
}

export const AssignSheet = ({
  run,
  operator,
  loomIds,
  takenIds,
  onSaved,
  onClose,
}: AssignSheetProps) => {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const [assign] = useAssignMutation();
  const now = useNow();
  const today = useWorkingDate();
  const current = useAppSelector(selectCurrentRun);
  const dated = useRunsQuery({ date: run.date }).data?.find(({ id }) => id === run.shiftId);
  const isUnderWay = isSameRun(run, current);
  const wasHandedOver = useAssignmentsQuery(run).currentData?.some(
    ({ loomId, from }) => from && loomIds.includes(loomId),
  );
  const [rotation] = useRotationsQuery().data ?? [];
  const swapDate = rotation && nextSwapAfter(rotation, run.date);
  // "Whole shift" would take the work so far from whoever has had one of these looms in it.
  const canHandOver =
    isUnderWay &&
    (takenIds.length > 0 ||
      loomIds.some((id) =>
        current?.operatorPeriods[id]?.some(({ operatorId }) => operatorId !== operator.value),
      ));

  // Repeating from an ended run starts now, or it would erase that run's handover.
  const beginsNow = ({ begins, lasts }: Partial<z.infer<typeof schema>>) =>
    begins === 'now' || (!isUnderWay && wasHandedOver && lasts === 'daily');

  const form = useSaveForm(
    schema,
    // Someone who steps in during a shift, or is named for a past one, seldom keeps the looms for good.
    canHandOver
      ? { lasts: 'once', begins: 'now' }
      : { lasts: run.date < today ? 'once' : 'daily', begins: 'start' },
    async (choice) => {
      const from = beginsNow(choice) ? clock.stamp() : undefined;
      await assign({
        ...run,
        loomIds,
        operatorId: operator.value,
        repeat: choice.lasts === 'daily',
        from,
      }).unwrap();
      toast.success(t('outbox.saved'));
      onSaved();
      onClose();
    },
  );
  const chosen = useWatch({ control: form.control });
  const isHandover = chosen.begins === 'now';
  const reachesBack = !beginsNow(chosen) && dated !== undefined && Date.parse(dated.startAt) < now;

  return (
    <FormSheet
      title={operator.label}
      subtitle={joinFacts(
        t('units.looms', { count: loomIds.length }),
        dated && localName(dated.name),
        describeDay(run.date),
      )}
      form={{ ...form, isDirty: false }}
      saveLabel={t(isHandover ? 'assignments.handOver' : 'assignments.confirm')}
      onClose={onClose}
    >
      <FormChoice
        control={form.control}
        name="lasts"
        label={t('assignments.lasts')}
        options={schema.shape.lasts.options.map((value) => ({
          value,
          label: t(`assignments.${value}`),
        }))}
      />
      {canHandOver && (
        <FormChoice
          control={form.control}
          name="begins"
          label={t('assignments.begins')}
          options={schema.shape.begins.options.map((value) => ({
            value,
            label: t(`assignments.from.${value}`),
          }))}
        />
      )}
      {isHandover && (
        <CountFirst loomIds={takenIds} run={run} message={t('assignments.countFirst')} />
      )}
      {reachesBack && (
        <Notice
          tone={canHandOver || takenIds.length > 0 ? 'warning' : 'info'}
          message={t('assignments.reachesBack')}
        />
      )}
      {chosen.lasts === 'daily' && swapDate && swapDate < rotation.nextDate && (
        <Notice
          tone="warning"
          message={t('rotation.alreadySwapped', { day: describeDay(swapDate) })}
        />
      )}
    </FormSheet>
  );
};
