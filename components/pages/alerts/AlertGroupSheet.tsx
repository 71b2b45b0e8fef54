import { useNavigation } from '@react-navigation/native';
import { describeAlert, describeAlerts } from '@weftwatch/domain/alerts/wording';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { GroupedList } from '@/components/common/GroupedList';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { SideBySide } from '@/components/common/SideBySide';
import { Tag } from '@/components/common/Tag';
import { currentLanguage } from '@/services/language';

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
  const moves = useAlertMoves(group.lead, group.id);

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
