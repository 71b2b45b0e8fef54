import {
  floorStopResultSchema,
  type FloorStopResult,
} from '@weftwatch/domain/contracts/floorStops';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HallChips } from '@/components/pages/floor/HallChips';
import { toastSaved, useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { reopened, type EnteredStoppage } from '@/components/pages/stoppages/stoppageForm';
import { StoppageSheet } from '@/components/pages/stoppages/StoppageSheet';
import type { WriteOf } from '@/services/outbox/writes';

import { FloorStopResultSheet } from './FloorStopResultSheet';

interface FloorStopSheetProps {
  firstHall?: string | null;
  refused?: WriteOf<'stopFloor'>;
  onClose: () => void;
}

export const FloorStopSheet = ({ firstHall = null, refused, onClose }: FloorStopSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite(refused);
  const [hall, setHall] = useState(refused?.body.hall ?? firstHall);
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

  if (result) return <FloorStopResultSheet result={result} onClose={onClose} />;
  return (
    <StoppageSheet
      title={t('powerCuts.title')}
      subtitle={t('powerCuts.hint')}
      saveLabel={
        hall === null
          ? t('powerCuts.stopFloor')
          : t('powerCuts.stopHall', { hall: hall || t('looms.noHall') })
      }
      initial={reopened(refused)}
      onSave={stop}
      onClose={onClose}
    >
      <HallChips value={hall} onChange={setHall} />
    </StoppageSheet>
  );
};
