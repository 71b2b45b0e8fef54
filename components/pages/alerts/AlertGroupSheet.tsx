import { useNavigation } from '@react-navigation/native';
import { describeAlert, describeAlerts } from '@weftwatch/domain/alerts/wording';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { GroupedList } from '@/components/common/GroupedList';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { SideBySide } from '@/components/common/SideBySide';
import { Tag } from '@/components/common/Tag';
import { useLoomActions } from '@/components/pages/loomDetail/useLoomActions';
import { selectLooms } from '@/services/floor/selectors';
import { currentLanguage } from '@/services/language';
import { useAppSelector } from '@/services/redux/hooks';

import { stateTones } from './alertLooks';
import type { AlertGroup } from './groupAlerts';
import { useAlertMoves } from './useAlertMoves';

interface AlertGroupSheetProps {
  group: AlertGroup;
  onClose: () => void;
}

export const AlertGroupSheet = ({ group, onClose }: AlertGroupSheetProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { actionsFor } = useLoomActions({ glove: false });
  const stoppageIds = new Set(group.alerts.map(({ stoppageId }) => stoppageId));
  const takes = useAppSelector(selectLooms)
    .filter(({ openStoppageId }) => openStoppageId && stoppageIds.has(openStoppageId))
    .flatMap((loom) => actionsFor(loom).take || []);
  const takeAll = takes.length > 0 && {
    name: 'take',
    label: t('repairs.take'),
    onPress: () => Promise.all(takes.map(({ onPress }) => onPress())),
  };
  const moves = compact([takeAll, ...useAlertMoves(group.lead, group.id)]);

  const open = (alertId: string) => {
    onClose();
    navigate('Alert', { alertId });
  };

  return (
    <Sheet
      title={describeAlerts(currentLanguage(), group.alerts).title}
      subtitle={describeAlert(currentLanguage(), group.lead).body}
      contentHeight={Infinity}
      footer={
        moves.length > 0 && (
          <SideBySide>
            {moves.map(({ name, ...button }) => (
              <Button key={name} {...button} />
            ))}
          </SideBySide>
        )
      }
      onClose={onClose}
    >
      <GroupedList
        items={group.alerts}
        keyOf={({ id }) => id}
        renderRow={({ id, loomCode, state }) => (
          <ListRow
            title={loomCode}
            right={<Tag label={t(`alerts.state.${state}`)} tone={stateTones[state]} />}
            onPress={() => open(id)}
          />
        )}
      />
    </Sheet>
  );
};
