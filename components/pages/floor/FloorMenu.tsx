import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Field } from '@/components/common/Field';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { useQuickWrite } from '@/components/pages/outbox/useQueueWrite';
import { useHalls, useStyles } from '@/services/floor/hooks';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector, usePlan } from '@/services/redux/hooks';

import { HandoverSheet } from '../brief/HandoverSheet';
import { FloorStopSheet } from '../powerCuts/FloorStopSheet';
import type { FilterProps } from './floorFilter';

interface FloorMenuProps extends FilterProps {
  onClose: () => void;
}

/** The order of the looms, and the supervisor's jobs that concern many at once. */
export const FloorMenu = ({ filter, onChange, onClose }: FloorMenuProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { hasGateways, hasBeams } = usePlan() ?? {};
  const hasStyles = useStyles().length > 0;
  const hasHalls = useHalls().length > 1;
  const write = useQuickWrite();
  const newLooms = useAppSelector(selectLooms).filter(
    ({ isNew, gatewayId }) => isNew && !gatewayId,
  );
  const [sheet, setSheet] = useState<'start' | 'stop' | 'note' | null>(null);
  const startNewLooms = async () => {
    onClose();
    for (const { id } of newLooms)
      await write({ kind: 'status', loomId: id, body: { status: 'running' } });
  };

  if (sheet === 'start')
    return (
      <ConfirmSheet
        title={t('floor.startNew', { total: newLooms.length })}
        message={t('floor.startNewMessage')}
        confirmLabel={t('floor.startThem')}
        onConfirm={startNewLooms}
        onClose={onClose}
      />
    );
  if (sheet === 'stop') return <FloorStopSheet firstHall={filter.hall} onClose={onClose} />;
  if (sheet === 'note') return <HandoverSheet onClose={onClose} />;

  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };

  return (
    <Sheet title={t('floor.actions')} onClose={onClose}>
      <Field label={t('floor.order')}>
        <Segments
          label={t('floor.order')}
          options={[
            { value: 'code', label: t('floor.byCode') },
            { value: 'attention', label: t('floor.byAttention') },
          ]}
          value={filter.order}
          onChange={(order) => {
            onClose();
            onChange({ ...filter, order });
          }}
        />
      </Field>
      <ListGroup>
        {newLooms.length > 1 && (
          <ListRow
            icon="play"
            title={t('floor.startNew', { total: newLooms.length })}
            onPress={() => setSheet('start')}
          />
        )}
        <ListRow
          icon="power-plug-off-outline"
          title={t(hasHalls ? 'powerCuts.title' : 'powerCuts.allLooms')}
          onPress={() => setSheet('stop')}
        />
        <ListRow
          icon="account-switch-outline"
          title={t('floor.assignLooms')}
          onPress={closeAnd(() => navigate('Assignments'))}
        />
        {hasStyles && (
          <ListRow
            icon="texture"
            title={t('styles.change')}
            onPress={closeAnd(() => navigate('ChangeStyle', {}))}
          />
        )}
        <ListRow
          icon="note-text-outline"
          title={t('brief.handover')}
          onPress={() => setSheet('note')}
        />
        {hasGateways && (
          <ListRow
            icon="help-circle-outline"
            title={t('stoppages.needsReason')}
            onPress={closeAnd(() => navigate('NeedsReason'))}
          />
        )}
        <ListRow
          icon="clipboard-alert-outline"
          title={t('checks.title')}
          onPress={closeAnd(() => navigate('ToCheck'))}
        />
        {hasBeams && (
          <ListRow
            icon="timer-sand"
            title={t('beams.runningOut')}
            onPress={closeAnd(() => navigate('RunningOut'))}
          />
        )}
      </ListGroup>
    </Sheet>
  );
};
