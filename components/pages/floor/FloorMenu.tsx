import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { useHalls, useStyles } from '@/services/floor/hooks';
import { usePlan } from '@/services/redux/hooks';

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
  const [sheet, setSheet] = useState<'stop' | 'note' | null>(null);
  if (sheet === 'stop') return <FloorStopSheet firstHall={filter.hall} onClose={onClose} />;
  if (sheet === 'note') return <HandoverSheet onClose={onClose} />;

  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };

  return (
    <Sheet title={t('floor.actions')} onClose={onClose}>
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
      <ListGroup>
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
