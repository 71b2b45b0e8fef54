import { newHandoverNoteSchema } from '@weftwatch/domain/contracts/handoverNotes';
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
import { isSameRun, toFloorRun } from '@/services/floor/runs';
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
  const runs = compact([useAppSelector(selectEndedRun), useAppSelector(selectCurrentRun)]);
  const [first] = useState(runs[0] ?? (plan?.lastEndedRun && toFloorRun(plan.lastEndedRun)));
  const [run, setRun] = useState(first);

  const [[own], others] = partition(
    plan?.handoverNotes ?? [],
    (note) => note.by.userId === userId && isSameRun(note, run),
  );
  const waiting = useAppSelector(selectQueue).waiting.flatMap(({ kind, body }) =>
    kind === 'handoverNote' && isSameRun(body, run) ? body : [],
  );

  const form = useSaveForm(
    schema,
    { text: (queued?.body ?? waiting.at(-1) ?? own)?.text ?? '' },
    async ({ text }, changed) => {
      const named = queued?.body ?? run;
      if (!named) throw new Refusal('no_shift_running');
      const { shiftId, date } = named;
      if (queued || changed.text !== undefined || run !== first)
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

  return (
    <FormSheet title={t('brief.handover')} form={form} onClose={onClose}>
      <HandoverNotes notes={others} />
      {run && !queued && <RunChoice runs={runs} value={run} onChange={setRun} />}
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
