import { canSupervise } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { ConfirmAction } from '@/components/layout/ConfirmAction';
import { toastError } from '@/components/layout/toastError';
import { BeamSheet } from '@/components/pages/beams/BeamSheet';
import { FloorStopSheet } from '@/components/pages/powerCuts/FloorStopSheet';
import { CountSheet } from '@/components/pages/production/CountSheet';
import { QualitySheet } from '@/components/pages/quality/QualitySheet';
import { StartStoppageSheet } from '@/components/pages/stoppages/StartStoppageSheet';
import { describeError } from '@/services/api/failure';
import { useLoom } from '@/services/floor/hooks';
import type { LoomView } from '@/services/floor/selectors';
import { timeToKeep, type QueuedWrite } from '@/services/outbox/writes';
import { useAppSelector, usePermission } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

import { describeWrite } from './describeWrite';
import { EndInsteadButton } from './EndInsteadButton';

interface RefusedSheetProps {
  write: QueuedWrite;
  onClose: () => void;
}

/** The sheet in which a write was made, if it has one. */
const editorFor = ({ write, onClose }: RefusedSheetProps, glove: boolean, loom?: LoomView) => {
  if (write.kind === 'stopFloor') return <FloorStopSheet refused={write} onClose={onClose} />;
  if (!loom) return null;
  const props = { loom, glove, onClose };
  switch (write.kind) {
    case 'count':
      return <CountSheet {...props} refused={write} />;
    case 'startStoppage':
      return <StartStoppageSheet {...props} refused={write} />;
    case 'quality':
      return <QualitySheet {...props} refused={write} />;
    case 'beam':
      return <BeamSheet {...props} refused={write} />;
    default:
      return null;
  }
};

export const RefusedSheet = ({ write, onClose }: RefusedSheetProps) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [step, setStep] = useState<'choose' | 'edit' | 'discard'>('choose');
  const entry = useAppSelector((state) => describeWrite(state, write));
  const glove = !usePermission(canSupervise);
  const editor = editorFor({ write, onClose }, glove, useLoom(write.loomId ?? ''));

  const resend = () => {
    const at = timeToKeep(write) ?? runtime.clock.stamp();
    return runtime.outbox.put({ ...write, at }).then(onClose, toastError);
  };

  if (step === 'edit') return editor;
  return (
    <>
      <Sheet title={t('outbox.title')} subtitle={entry} onClose={onClose}>
        <Notice tone="error" message={describeError(write.refusal)} />
        {write.kind === 'startStoppage' && <EndInsteadButton refused={write} onDone={onClose} />}
        {editor && (
          <Button label={t('common.edit')} icon="pencil-outline" onPress={() => setStep('edit')} />
        )}
        <Button
          label={t('outbox.resend')}
          icon="send-outline"
          variant="secondary"
          onPress={resend}
        />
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
