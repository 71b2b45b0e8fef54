import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Check, Confirmation } from '@weftwatch/domain/contracts/checks';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { toastError } from '@/components/layout/toastError';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import { joinFacts } from '@/utils/words';

import { useAnyLoom } from '../loomDetail/useAnyLoom';
import { useFloorWrite } from '../outbox/useFloorWrite';
import { CountSheet } from '../production/CountSheet';
import { StartStoppageSheet } from '../stoppages/StartStoppageSheet';
import { useConfirmCheckMutation, useStoppageQuery } from './services/api';
import { useCheckWords } from './useCheckWords';

/** What "It is right" sends. A gateway or counter that is still failing cannot be right. */
const confirmationOf = ({
  kind,
  loomId,
  run,
  stoppageId,
  counter,
  beam,
}: Check): Confirmation | undefined => {
  if (!loomId || kind === 'gateway') return undefined;
  if (kind === 'counter') return counter && { kind, loomId };
  if (kind === 'density' || kind === 'style') return beam && { kind, loomId, beamId: beam.id };
  if (kind === 'unknown_end') return stoppageId ? { kind, loomId, stoppageId } : undefined;
  return run && { kind, loomId, ...pick(run, ['shiftId', 'date', 'picks']) };
};

interface CheckSheetProps {
  check: Check;
  onClose: () => void;
}

/** Says why a figure is doubtful, and leads to its fix. */
export const CheckSheet = ({ check, onClose }: CheckSheetProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const words = useCheckWords();
  const { kind, loomId, gatewayId, run, beam } = check;
  const write = useFloorWrite();
  const loom = useAnyLoom(loomId);
  const stoppage = useStoppageQuery(check.stoppageId ? { id: check.stoppageId } : skipToken);
  const [confirm, { error }] = useConfirmCheckMutation();
  const [isFixing, setIsFixing] = useState(false);
  const confirmation = confirmationOf(check);
  const lacksCount = kind === 'missing_count' || kind === 'early_count';

  if (isFixing && loom) {
    return run ? (
      <CountSheet
        loom={loom}
        run={{ ...run, from: check.startAt, at: check.endAt ?? undefined }}
        onClose={onClose}
      />
    ) : (
      <StartStoppageSheet loom={loom} original={stoppage.currentData} onClose={onClose} />
    );
  }

  const renderLink = (label: string, open: () => void) => (
    <Button
      label={label}
      onPress={() => {
        onClose();
        open();
      }}
    />
  );

  return (
    <Sheet
      title={joinFacts(check.name, t(`checks.kind.${kind}`))}
      subtitle={words.when(check)}
      onClose={onClose}
    >
      <Text>{words.why(check)}</Text>
      {kind === 'density' && beam?.changesRate && (
        <Text>{words.why({ ...check, kind: 'style' })}</Text>
      )}
      {lacksCount && (
        <Button label={t('checks.enterCount')} disabled={!loom} onPress={() => setIsFixing(true)} />
      )}
      {kind === 'unknown_end' && (
        <Button
          label={t('checks.setEnd')}
          disabled={!loom || !stoppage.currentData}
          onPress={() => setIsFixing(true)}
        />
      )}
      {loomId &&
        kind === 'picks_while_stopped' &&
        renderLink(t('checks.openStoppages'), () =>
          navigate('LoomEntries', { loomId, list: 'stoppages' }),
        )}
      {loomId &&
        run &&
        !lacksCount &&
        renderLink(t('checks.openCounts'), () =>
          navigate('LoomEntries', { loomId, list: 'counts' }),
        )}
      {loomId &&
        kind === 'style' &&
        renderLink(t('beams.past'), () => navigate('LoomEntries', { loomId, list: 'beams' }))}
      {beam && loomId && kind === 'density' && (
        <Button
          label={t('checks.useDensity')}
          onPress={() =>
            write(
              { kind: 'changeStyle', loomId, body: { styleId: beam.styleId, loomIds: [loomId] } },
              check.startAt,
            )
              .then(toastSaved)
              .then(onClose, toastError)
          }
        />
      )}
      {gatewayId && renderLink(t('checks.openGateway'), () => navigate('Gateway', { gatewayId }))}
      {confirmation && (
        <Button
          label={t('checks.isRight')}
          variant="secondary"
          onPress={async () => {
            if (!(await confirm(confirmation)).error) onClose();
          }}
        />
      )}
      <ErrorNotice error={error ?? stoppage.error} />
    </Sheet>
  );
};
