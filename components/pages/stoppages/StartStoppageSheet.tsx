import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { useTranslation } from 'react-i18next';

import { toastSaved } from '@/components/pages/outbox/toastSaved';

import type { LoomSheetProps } from '../outbox/loomSheetProps';
import { useFloorWrite } from '../outbox/useFloorWrite';
import { StoppageSheet, toCorrect } from './StoppageSheet';

export const StartStoppageSheet = ({
  loom,
  glove,
  queued,
  original,
  onClose,
}: LoomSheetProps<'startStoppage', Stoppage>) => {
  const { t } = useTranslation();
  const write = useFloorWrite(queued);

  return (
    <StoppageSheet
      title={t(original ? 'entries.correctStoppage' : 'stoppages.start')}
      subtitle={loom.code}
      saveLabel={t(original ? 'common.save' : 'stoppages.confirm')}
      glove={glove}
      loomId={loom.id}
      initial={original ? toCorrect(original) : { ...queued?.body, at: queued?.at }}
      onSave={({ at, ...body }) =>
        write({ kind: 'startStoppage', loomId: loom.id, body }, at).then(toastSaved).then(onClose)
      }
      onClose={onClose}
    />
  );
};
