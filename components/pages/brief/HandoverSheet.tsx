import { newHandoverNoteSchema } from '@weftwatch/domain/contracts/handoverNotes';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { MAX_HANDOVER_LENGTH } from '@weftwatch/domain/limits';
import { Refusal } from '@weftwatch/domain/refusal';
import { compact, partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import { RunChoice } from '@/components/pages/production/RunChoice';
import { isSameRun, toFloorRun, type FloorRun } from '@/services/floor/runs';
import { selectCurrentRun, selectEndedRun, selectQueue } from '@/services/floor/selectors';
import type { WriteOf } from '@/services/outbox/writes';
import { useAppSelector, useMember, usePlan } from '@/services/redux/hooks';

import { useFloorWrite } from '../outbox/useFloorWrite';
import { HandoverNotes } from './HandoverNotes';

const schema = newHandoverNoteSchema.pick({ text: true });

interface HandoverSheetProps {
  queued?: WriteOf<'handoverNote'>;
  onClose: () => void;
}

/** Shows the notes of the others, and takes one's own. For an hour after the bell, it asks which run is meant. */
export const HandoverSheet = ({ queued, onClose }: HandoverSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite(queued);
  const userId = useMember()?.userId;
  const plan = usePlan();
  const ended = useAppSelector(selectEndedRun);
  const runs = compact([ended, useAppSelector(selectCurrentRun)]);
  const [own, others] = partition(plan?.handoverNotes ?? [], (note) => note.by.userId === userId);
  // Someone who finds only a colleague's note on the run that ended is most likely coming on.
  const isOnEnded = (note: RunName) => isSameRun(note, ended);
  const likely = others.some(isOnEnded) && !own.some(isOnEnded) ? runs.at(-1) : runs[0];
  const [run, setRun] = useState(likely ?? (plan?.lastEndedRun && toFloorRun(plan.lastEndedRun)));

  const waiting = useAppSelector(selectQueue).waiting.flatMap(({ kind, body }) =>
    kind === 'handoverNote' ? body : [],
  );
  const ownTextOn = (named: typeof run) =>
    [...own, ...waiting].filter((note) => isSameRun(note, named)).pop()?.text ?? '';

  const form = useSaveForm(
    schema,
    { text: queued?.body.text ?? ownTextOn(run) },
    async ({ text }) => {
      const named = queued?.body ?? run;
      if (!named) throw new Refusal('no_shift_running');
      const { shiftId, date } = named;
      if (queued || text !== ownTextOn(run))
        toastSaved(
          await write({
            kind: 'handoverNote',
            loomId: null,
            body: { shiftId, date, text },
          }),
        );
      onClose();
    },
  );

  const chooseRun = (chosen: FloorRun) => {
    setRun(chosen);
    if (!form.isDirty) form.reset({ text: ownTextOn(chosen) });
  };

  return (
    <FormSheet title={t('brief.handover')} form={form} onClose={onClose}>
      <HandoverNotes notes={[...others, ...own.filter((note) => !isSameRun(note, run))]} />
      {run && !queued && <RunChoice runs={runs} value={run} onChange={chooseRun} />}
      <FormField
        multiline
        counter
        control={form.control}
        name="text"
        label={t('brief.yourNote')}
        hint={queued ? undefined : run?.name}
        maxLength={MAX_HANDOVER_LENGTH}
      />
    </FormSheet>
  );
};
