import {
  floorStopResultSchema,
  type FloorStop,
  type FloorStopResult,
} from '@weftwatch/domain/contracts/floorStops';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HallChips } from '@/components/pages/floor/HallChips';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import { useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { StoppageSheet } from '@/components/pages/stoppages/StoppageSheet';
import { useHalls } from '@/services/floor/hooks';
import type { WriteOf } from '@/services/outbox/writes';
import { hallName } from '@/utils/words';

import { toCorrect, type EnteredStoppage } from '../stoppages/StoppageSheet';
import { FloorStopResultSheet } from './FloorStopResultSheet';

interface FloorStopSheetProps {
  firstHall?: string | null;
  queued?: WriteOf<'stopFloor'>;
  /** The floor stop to correct. */
  original?: FloorStop;
  onClose: () => void;
}

export const FloorStopSheet = ({
  firstHall = null,
  queued,
  original,
  onClose,
}: FloorStopSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite(queued);
  const hasHalls = useHalls().length > 1;
  const [hall, setHall] = useState(original?.hall ?? queued?.body.hall ?? firstHall);
  const [result, setResult] = useState<FloorStopResult | null>(null);

  const stop = async ({ at, ...stoppage }: EnteredStoppage) => {
    const attempt = await write(
      { kind: 'stopFloor', loomId: null, body: { ...stoppage, hall: hall ?? undefined } },
      at,
    );
    if (attempt.outcome === 'sent') return setResult(floorStopResultSchema.parse(attempt.result));
    toastSaved(attempt);
    onClose();
  };

  const words = {
    title: t(hasHalls ? 'powerCuts.title' : 'powerCuts.allLooms'),
    subtitle: t(hasHalls ? 'powerCuts.hint' : 'powerCuts.allLoomsHint'),
    saveLabel:
      hall === null ? t('powerCuts.allLooms') : t('powerCuts.stopHall', { hall: hallName(hall) }),
  };

  if (result) return <FloorStopResultSheet result={result} onClose={onClose} />;
  return (
    <StoppageSheet
      {...words}
      {...(original && { title: t('entries.correctStoppage'), saveLabel: t('common.save') })}
      initial={original ? toCorrect(original) : { ...queued?.body, at: queued?.at }}
      onSave={stop}
      onClose={onClose}
    >
      <HallChips value={hall} onChange={setHall} />
    </StoppageSheet>
  );
};
