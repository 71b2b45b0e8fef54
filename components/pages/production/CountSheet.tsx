import type { ProductionEntry } from '@weftwatch/domain/contracts/production';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { canSupervise } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';
import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Segments } from '@/components/common/Segments';
import { TextField } from '@/components/common/TextField';
import { useIsShort } from '@/components/common/useIsShort';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import { isSameRun, runKey } from '@/services/floor/runs';
import { selectRuns } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, usePermission } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';
import { timeInput } from '@/utils/typedFields';
import { describeDay, joinFacts } from '@/utils/words';

import type { LoomSheetProps } from '../outbox/loomSheetProps';
import { RefusalQuestion } from '../outbox/RefusalQuestion';
import { useFloorWrite } from '../outbox/useFloorWrite';
import { RunPicker } from '../shifts/RunPicker';
import { AmountEntry } from './AmountEntry';
import {
  amountOf,
  amountSchemas,
  blankFor,
  nextFieldOf,
  typedOf,
  unitOf,
  unitOptions,
  type Typed,
} from './amounts';
import { basisWithout, unitsFor } from './countBasis';
import { RunChoice } from './RunChoice';
import { useConfirmCount } from './useConfirmCount';
import { useCountBasis } from './useCountBasis';
import { useCountTime } from './useCountTime';
import { useLikelyRun } from './useLikelyRun';

/** Why a loom may not take a unit at some time. */
const REFUSALS = {
  picks: 'reading_required',
  metres: 'reading_required',
  reading: 'reading_not_taken',
  panel: 'panel_too_early',
} as const;

interface CountSheetProps extends LoomSheetProps<'count', ProductionEntry> {
  /** Settles which run is counted, and with `from` and `at` which part of it. */
  run?: RunName & { from?: string; at?: string };
}

export const CountSheet = ({
  loom,
  glove,
  queued,
  original,
  run: givenRun,
  onClose,
}: CountSheetProps) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const { clock } = useRuntime();
  const write = useFloorWrite(queued);
  const { confirm, questionSheet } = useConfirmCount();
  const isSupervisor = usePermission(canSupervise);
  const isRoomy = !useIsShort();
  const { runs: recentRuns, likely } = useLikelyRun([loom]);

  const [run, setRun] = useState<RunName>(() => {
    const { shiftId = '', date = today } = givenRun ?? original ?? queued?.body ?? likely ?? {};
    return { shiftId, date };
  });
  const recent = recentRuns.find((other) => isSameRun(other, run));
  const shiftName = useAppSelector(selectRuns).find(({ shiftId }) => shiftId === run.shiftId)?.name;
  const canNameAnyRun = isSupervisor && !givenRun;
  const [isNaming, setIsNaming] = useState(canNameAnyRun && !recent && !original);

  const replaces = original?.id ?? queued?.body.replaces;
  const earlier = givenRun ?? original ?? { ...queued?.body, at: queued?.at };
  const time = useCountTime(run, useCountBasis(loom, run)?.run, earlier);
  const { at } = time;
  const stored = useCountBasis(loom, run, at);

  const from = givenRun?.from ?? queued?.body.from;
  const keepsItsPlace = original && !time.isDirty && isSameRun(original, run);
  const basis = stored && {
    ...basisWithout(stored, [replaces, queued?.id]),
    ...(from &&
      stored.gatewayGap && { gatewayGap: { ...stored.gatewayGap, startAt: Date.parse(from) } }),
    ...(keepsItsPlace && { at: Date.parse(original.countedAt) }),
  };
  const timeError = isNaming ? time.error : undefined;
  // A count that arrives while the sheet is open has not been seen.
  const [seen, setSeen] = useState({ key: runKey(run), picks: queued?.body.seenPicks });
  if (seen.key !== runKey(run) || (basis && seen.picks === undefined))
    setSeen({ key: runKey(run), picks: basis?.picks });

  const entered = original ? amountOf(original) : queued?.body;
  const [chosenUnit, setUnit] = useState(entered && unitOf(entered));
  const taken = unitsFor(loom, basis);
  const units = uniq(compact([...taken, original?.enteredAs, chosenUnit]));
  const unit = chosenUnit ?? units[0] ?? 'picks';
  const [field, setField] = useState<keyof Typed>('runTime');

  const form = useSaveForm(
    amountSchemas[unit],
    entered ? typedOf(entered) : blankFor(loom),
    async (amount) => {
      if (basis && !entered && !taken.includes(unit)) throw new Refusal(REFUSALS[unit]);

      const draft = await confirm({
        loom,
        run,
        basis,
        amount,
        seenPicks: seen.picks ?? 0,
        isCorrection: !!entered,
      });
      if (!draft) return;
      toastSaved(
        await write({ ...draft, body: { ...draft.body, replaces, from } }, at ?? clock.stamp()),
      );
      onClose();
    },
  );
  const typed = useWatch({ control: form.control }) as Typed;
  // Another run or time may bring other units, and a typed number must not change its meaning.
  if (form.isDirty && !chosenUnit) setUnit(unit);
  const nextField = unit === 'panel' && nextFieldOf(unit, typed, field);

  return (
    <>
      <FormSheet
        title={t(original ? 'entries.correctCount' : 'production.title')}
        subtitle={joinFacts(loom.code, shiftName, !recent && describeDay(run.date))}
        form={nextField ? { ...form, submit: async () => setField(nextField) } : form}
        alsoDirty={time.isDirty}
        saveLabel={nextField ? t('common.next') : undefined}
        canSave={run.shiftId !== '' && !timeError}
        glove={glove}
        onClose={onClose}
      >
        {isNaming && <RunPicker pastOnly value={run} onChange={setRun} />}
        {isNaming && (
          <TextField
            {...timeInput}
            label={t('production.countedAt')}
            hint={t('production.countedAtHint')}
            error={timeError}
            value={time.text}
            onChangeText={time.setText}
          />
        )}
        {!isNaming && !givenRun && !original && (
          <RunChoice glove={glove && isRoomy} runs={recentRuns} value={run} onChange={setRun} />
        )}
        {units.length > 1 && (
          <Segments
            glove={glove && isRoomy}
            label={t('production.countIn')}
            options={unitOptions(units)}
            value={unit}
            onChange={setUnit}
          />
        )}
        <AmountEntry
          control={form.control}
          loom={loom}
          basis={basis}
          unit={unit}
          field={field}
          onField={setField}
          isOwn={original ? original.enteredBy?.userId === original.operatorId : !isSupervisor}
          glove={glove}
        />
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
      <RefusalQuestion error={form.error} onAnswered={onClose} />
    </>
  );
};
