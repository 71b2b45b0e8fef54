import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { canSupervise } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import type { LoomSheetProps } from '@/components/pages/outbox/loomSheetProps';
import { toastSaved } from '@/components/pages/outbox/useFloorWrite';
import { RunPicker } from '@/components/pages/shifts/RunPicker';
import { runKey } from '@/services/floor/runs';
import { useAccess } from '@/services/floor/useAccess';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePermission } from '@/services/redux/hooks';
import { toTyped } from '@/utils/numbers';
import { describeDay, joinFacts } from '@/utils/words';

import { AmountEntry } from './AmountEntry';
import { readAmount, unitFor } from './amounts';
import { RunChoice } from './RunChoice';
import { useRecentTotals, useRunTotals } from './useRunTotals';
import { useSaveCount } from './useSaveCount';

const schema = z
  .object({ unit: z.enum(['picks', 'metres', 'reading']), typed: z.string() })
  .transform(({ unit, typed }, context) => {
    const { amount, problem } = readAmount(unit, typed);
    if (!amount) context.addIssue({ code: 'custom', path: ['typed'], message: problem });
    return amount ?? z.NEVER;
  });

interface CountSheetProps extends LoomSheetProps<'count'> {
  /** Settles which run is counted. With `at`, the count takes the place of one that was voided. */
  run?: RunName & { at?: string };
}

export const CountSheet = ({ loom, glove, refused, run: givenRun, onClose }: CountSheetProps) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const { awaitsClosingCount } = useRecentTotals();
  const { save, questionSheet } = useSaveCount(refused);
  const recentRuns = useAccess().runsToCount(loom);
  const canNameAnyRun = usePermission(canSupervise) && !givenRun;

  const [run, setRun] = useState<RunName>(() => {
    const likely =
      recentRuns.find((recent) => awaitsClosingCount(loom, recent)) ?? recentRuns.at(-1);
    const { shiftId = '', date = today } = givenRun ?? refused?.body ?? likely ?? {};
    return { shiftId, date };
  });
  const recent = recentRuns.find((other) => runKey(other) === runKey(run));
  const [isNaming, setIsNaming] = useState(canNameAnyRun && !recent);
  const totals = useRunTotals(loom, run);

  const { picks, metres, reading } = refused?.body ?? {};
  const unit = unitFor(loom, metres ? 'metres' : 'picks');
  const form = useSaveForm(
    schema,
    { unit, typed: toTyped({ picks, metres, reading }[unit]) },
    async (amount) => {
      const attempt = await save({ loom, run, totals, amount, at: givenRun?.at });
      if (!attempt) return;
      toastSaved(attempt);
      onClose();
    },
  );

  return (
    <>
      <FormSheet
        title={t('production.title')}
        subtitle={joinFacts(loom.code, recent?.name ?? describeDay(run.date))}
        form={form}
        canSave={run.shiftId !== ''}
        glove={glove}
        onClose={onClose}
      >
        {isNaming && <RunPicker pastOnly value={run} onChange={setRun} />}
        {!isNaming && !givenRun && (
          <RunChoice glove={glove} runs={recentRuns} value={run} onChange={setRun} />
        )}
        <AmountEntry control={form.control} loom={loom} totals={totals} glove={glove} />
        {canNameAnyRun && !isNaming && (
          <Button
            label={t('production.earlierShift')}
            variant="text"
            size="small"
            onPress={() => setIsNaming(true)}
          />
        )}
      </FormSheet>
      {questionSheet}
    </>
  );
};
