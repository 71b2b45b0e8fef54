import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import type { StoppageKind } from '@weftwatch/domain/contracts/stopReasons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { Field } from '@/components/common/Field';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { useSinglePress } from '@/components/common/useSinglePress';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import { useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { useQueueWrite } from '@/components/pages/outbox/useQueueWrite';
import { EmptyListNotice } from '@/components/pages/settings/EmptyListNotice';
import { kindOptions } from '@/components/pages/stopReasons/kinds';
import { useChoices, useStopReason } from '@/services/floor/hooks';
import type { Draft, WriteOf } from '@/services/outbox/writes';

import { RefusalQuestion } from '../outbox/RefusalQuestion';
import { StarterButton } from '../settings/StarterButton';

type Explained = Pick<Stoppage, 'id' | 'loomId' | 'reasonId'>;

interface ReasonSheetProps {
  stoppage: Explained;
  /** They get the same reason. If one is refused, it goes to "Not sent". */
  others?: Explained[];
  queued?: WriteOf<'reason'>;
  subtitle: string;
  onGiven?: () => void;
  onClose: () => void;
}

/** One tap on a reason gives it to the stoppage. */
export const ReasonSheet = ({
  stoppage,
  others = [],
  queued,
  subtitle,
  onGiven,
  onClose,
}: ReasonSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite(queued);
  const queue = useQueueWrite();
  const choices = useChoices('stopReasons');
  const [error, setError] = useState<unknown>(null);

  const reasonWith = useStopReason();
  const given = queued?.body;
  const [chosenKind, setChosenKind] = useState<StoppageKind | null>(
    given?.kind && given.kind !== reasonWith(given.reasonId)?.kind ? given.kind : null,
  );

  const finish = () => {
    onGiven?.();
    onClose();
  };
  const give = async (reasonId: string) => {
    const kind = chosenKind ?? reasonWith(reasonId)?.kind;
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
        <Field label={t('stoppages.kindLabel')}>
          <Segments
            glove
            label={t('stoppages.kindLabel')}
            options={[{ value: null, label: t('stoppages.usualKind') }, ...kindOptions()]}
            value={chosenKind}
            onChange={setChosenKind}
          />
        </Field>
        <ChoiceGrid
          label={t('stoppages.reason')}
          options={choices}
          value={given?.reasonId ?? stoppage.reasonId}
          onChange={press}
        />
      </Sheet>
      <RefusalQuestion error={error} onAnswered={finish} />
    </>
  );
};
