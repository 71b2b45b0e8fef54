import type { FloorStopResult } from '@weftwatch/domain/contracts/floorStops';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { localName } from '@/locales';

interface FloorStopResultSheetProps {
  result: FloorStopResult;
  onClose: () => void;
}

export const FloorStopResultSheet = ({ result, onClose }: FloorStopResultSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet
      title={localName(result.reasonLabel)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Notice tone="success" message={t('powerCuts.stopped', { count: result.stopped.length })} />
      {(['stopped', 'idle'] as const).map((status) => {
        const codes = result.skipped
          .filter((loom) => loom.status === status)
          .map(({ code }) => code);
        return (
          codes.length > 0 && (
            <Notice
              key={status}
              tone="neutral"
              title={`${t(`powerCuts.leftAlone.${status}`)} (${codes.length})`}
              message={codes.join(', ')}
            />
          )
        );
      })}
    </Sheet>
  );
};
