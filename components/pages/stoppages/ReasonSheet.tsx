import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { Sheet } from '@/components/common/Sheet';
import { useSinglePress } from '@/components/common/useSinglePress';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { toastSaved, useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { EmptyListNotice } from '@/components/pages/settings/EmptyListNotice';
import { useChoices } from '@/services/floor/hooks';
import { usePlan } from '@/services/redux/hooks';

import { RefusalQuestion } from '../outbox/RefusalQuestion';
import { StarterButton } from '../settings/StarterButton';

interface ReasonSheetProps {
  stoppage: { id: string; loomId: string; reasonId: string | null };
  subtitle: string;
  onGiven?: () => void;
  onClose: () => void;
}

/** One tap on a reason gives it to the stoppage. */
export const ReasonSheet = ({ stoppage, subtitle, onGiven, onClose }: ReasonSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite();
  const choices = useChoices('stopReasons');
  const [error, setError] = useState<unknown>(null);

  const reasons = usePlan()?.stopReasons;

  const finish = () => {
    onGiven?.();
    onClose();
  };
  const give = async (reasonId: string) => {
    const body = {
      reasonId,
      kind: reasons?.find(({ id }) => id === reasonId)?.kind,
      seenReasonId: stoppage.reasonId,
    };
    toastSaved(
      await write({ kind: 'reason', loomId: stoppage.loomId, targetId: stoppage.id, body }),
    );
    finish();
  };
  const { press } = useSinglePress((reasonId: string) => give(reasonId).catch(setError));

  return (
    <>
      <Sheet
        title={t('stoppages.why')}
        subtitle={subtitle}
        onClose={onClose}
        footer={!!error && <ErrorNotice error={error} />}
      >
        {choices.length === 0 && (
          <EmptyListNotice
            title={t('stopReasons.empty')}
            starter={<StarterButton list="stopReasons" />}
          />
        )}
        <ChoiceGrid
          label={t('stoppages.reason')}
          options={choices}
          value={stoppage.reasonId}
          onChange={press}
        />
      </Sheet>
      <RefusalQuestion error={error} onAnswered={finish} />
    </>
  );
};
