import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { Sheet } from '@/components/common/Sheet';
import { useSinglePress } from '@/components/common/useSinglePress';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { toastSaved, useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { EmptyListNotice } from '@/components/pages/settings/EmptyListNotice';
import { ReasonStarter } from '@/components/pages/stopReasons/ReasonStarter';
import { useChoices } from '@/services/floor/hooks';

interface ReasonSheetProps {
  stoppage: { id: string; loomId: string; reasonId: string | null };
  subtitle: string;
  footer?: ReactNode;
  onGiven?: () => void;
  onClose: () => void;
}

/** One tap on a reason gives it to the stoppage. */
export const ReasonSheet = ({ stoppage, subtitle, footer, onGiven, onClose }: ReasonSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite();
  const choices = useChoices('stopReasons');
  const [error, setError] = useState<unknown>(null);

  const give = async (reasonId: string) => {
    toastSaved(
      await write({
        kind: 'reason',
        loomId: stoppage.loomId,
        targetId: stoppage.id,
        body: { reasonId },
      }),
    );
    onGiven?.();
    onClose();
  };
  const { press } = useSinglePress((reasonId: string) => give(reasonId).catch(setError));

  return (
    <Sheet
      title={t('stoppages.why')}
      subtitle={subtitle}
      onClose={onClose}
      footer={error ? <ErrorNotice error={error} /> : footer}
    >
      {choices.length === 0 && (
        <EmptyListNotice title={t('stopReasons.empty')} starter={<ReasonStarter />} />
      )}
      <ChoiceGrid
        label={t('stoppages.reason')}
        options={choices}
        value={stoppage.reasonId}
        onChange={press}
      />
    </Sheet>
  );
};
