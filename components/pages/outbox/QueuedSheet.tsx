import { canSupervise } from '@weftwatch/domain/permissions';
import { orNotFound } from '@weftwatch/domain/refusal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { ConfirmAction } from '@/components/layout/ConfirmAction';
import { toastError } from '@/components/layout/toastError';
import { HandoverSheet } from '@/components/pages/brief/HandoverSheet';
import { IdleSheet } from '@/components/pages/loomDetail/IdleSheet';
import { RepairSheet } from '@/components/pages/repairs/RepairSheet';
import { ReasonSheet } from '@/components/pages/stoppages/ReasonSheet';
import type { LoomView } from '@/services/floor/selectors';
import type { QueuedWrite } from '@/services/outbox/writes';
import { useAppSelector, usePermission } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

import { BeamSheet } from '../beams/BeamSheet';
import { useAnyLoom } from '../loomDetail/useAnyLoom';
import { FloorStopSheet } from '../powerCuts/FloorStopSheet';
import { CountSheet } from '../production/CountSheet';
import { QualitySheet } from '../quality/QualitySheet';
import { StartStoppageSheet } from '../stoppages/StartStoppageSheet';
import { describeWrite } from './describeWrite';
import { RefusalAnswers } from './RefusalAnswers';

interface QueuedSheetProps {
  /** As it was when it was tapped. */
  opened: QueuedWrite;
  onClose: () => void;
}

/** The sheet in which a write was made, if it has one. */
const editorFor = (
  write: QueuedWrite,
  { loom, ...props }: { loom?: LoomView; glove: boolean; onClose: () => void },
) => {
  if (write.kind === 'stopFloor') return <FloorStopSheet queued={write} onClose={props.onClose} />;
  if (write.kind === 'handoverNote')
    return <HandoverSheet queued={write} onClose={props.onClose} />;
  if (!loom) return null;
  switch (write.kind) {
    case 'count':
      return <CountSheet {...props} loom={loom} queued={write} />;
    case 'startStoppage':
      return <StartStoppageSheet {...props} loom={loom} queued={write} />;
    case 'quality':
      return <QualitySheet {...props} loom={loom} queued={write} />;
    case 'beam':
      return <BeamSheet {...props} loom={loom} queued={write} />;
    case 'status':
      return write.body.status === 'idle' && <IdleSheet {...props} loom={loom} queued={write} />;
    case 'repair':
      return (
        <RepairSheet
          loomId={loom.id}
          stoppageId={orNotFound(write.targetId)}
          queued={write}
          subtitle={loom.code}
          onClose={props.onClose}
        />
      );
    case 'reason': {
      const stoppage = {
        id: orNotFound(write.targetId),
        loomId: loom.id,
        reasonId: write.body.seenReasonId ?? null,
      };
      return (
        <ReasonSheet
          stoppage={stoppage}
          queued={write}
          subtitle={loom.code}
          onClose={props.onClose}
        />
      );
    }
    default:
      return null;
  }
};

/** A period's times were typed, so only its author can put them right. */
const isFromFastClock = ({ refusal, body }: QueuedWrite) =>
  refusal?.code === 'time_ahead' && !('endAt' in body && body.endAt);

/** What can be done with a write that was refused, or has not been sent yet. */
export const QueuedSheet = ({ opened, onClose }: QueuedSheetProps) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [step, setStep] = useState<'choose' | 'edit' | 'discard'>('choose');
  const write = useAppSelector(({ outbox }) => outbox.find(({ id }) => id === opened.id)) ?? opened;
  const entry = useAppSelector((state) => describeWrite(state, write));
  const glove = !usePermission(canSupervise);
  const editor = editorFor(write, { loom: useAnyLoom(write.loomId), glove, onClose });
  useEffect(() => (opened.refusal ? undefined : runtime.outbox.hold(opened.id)), [runtime, opened]);

  const withTrueTime = async () => {
    if (isFromFastClock(write)) await runtime.outbox.moveBackTo(runtime.clock.now(), write.id);
    return runtime.store.getState().outbox.find(({ id }) => id === write.id) ?? write;
  };
  const resend = async () => runtime.outbox.put(await withTrueTime());

  if (step === 'edit') return editor;
  return (
    <>
      <Sheet title={t('outbox.title')} subtitle={entry} onClose={onClose}>
        {write.refusal && <RefusalAnswers write={write} onAnswered={onClose} />}
        {editor && (
          <Button
            label={t('common.edit')}
            icon="pencil-outline"
            variant="secondary"
            onPress={() => withTrueTime().then(() => setStep('edit'), toastError)}
          />
        )}
        {write.refusal && (
          <Button
            label={t('outbox.resend')}
            icon="send-outline"
            variant="secondary"
            onPress={() => resend().then(onClose, toastError)}
          />
        )}
        <Button label={t('outbox.discard')} variant="text" onPress={() => setStep('discard')} />
      </Sheet>
      {step === 'discard' && (
        <ConfirmAction
          destructive
          title={t('outbox.discardTitle')}
          message={t('outbox.discardMessage', { entry })}
          confirmLabel={t('outbox.discardConfirm')}
          action={() => runtime.outbox.discard(write.id).then(onClose)}
          onClose={() => setStep('choose')}
        />
      )}
    </>
  );
};
