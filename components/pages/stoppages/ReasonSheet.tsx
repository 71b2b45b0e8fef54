import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { Sheet } from '@/components/common/Sheet';
import { useSinglePress } from '@/components/common/useSinglePress';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { toastSaved, useFloorWrite, useQueueWrite } from '@/components/pages/outbox/useFloorWrite';
import { EmptyListNotice } from '@/components/pages/settings/EmptyListNotice';
import { useChoices } from '@/services/floor/hooks';
import type { Draft } from '@/services/outbox/writes';
import { usePlan } from '@/services/redux/hooks';

import { RefusalQuestion } from '../outbox/RefusalQuestion';
import { StarterButton } from '../settings/StarterButton';

type Explained = Pick<Stoppage, 'id' | 'loomId' | 'reasonId'>;

interface ReasonSheetProps {
  stoppage: Explained;
  /** They get the same reason. If one is refused, it goes to "Not sent". */
  others?: Explained[];
  subtitle: string;
  onGiven?: () => void;
  onClose: () => void;
}

/** One tap on a reason gives it to the stoppage. */
export const ReasonSheet = ({
  stoppage,
  others = [],
  subtitle,
  onGiven,
  onClose,
}: ReasonSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite();
  const queue = useQueueWrite();
  const choices = useChoices('stopReasons');
  const [error, setError] = useState<unknown>(null);

  const reasons = usePlan()?.stopReasons;

  const finish = () => {
    onGiven?.();
    onClose();
  };
  const give = async (reasonId: string) => {
    const kind = reasons?.find(({ id }) => id === reasonId)?.kind;
    const draftFor = ({ id: targetId, loomId, reasonId: seenReasonId }: Explained): Draft => ({
      kind: 'reason',
      loomId,
      targetId,
      body: { reasonId, kind, seenReasonId },
    });
    for (const other of others) await queue(draftFor(other));
    toastSaved(await write(draftFor(stoppage)));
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
