import { useNavigation } from '@react-navigation/native';
import { describeAlert } from '@weftwatch/domain/alerts/wording';
import type { Alert } from '@weftwatch/domain/contracts/alerts';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Pair } from '@/components/common/Pair';
import { SideBySide } from '@/components/common/SideBySide';
import { StatusTag } from '@/components/common/StatusTag';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { describeAmount } from '@/components/pages/production/amounts';
import { useLoom } from '@/services/floor/hooks';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { currentLanguage } from '@/services/language';
import { joinFacts } from '@/utils/words';

import { stateTones, typeLooks } from './alertLooks';
import { useAlertMoves } from './useAlertMoves';

interface AlertDetailProps {
  alert: Alert;
}

export const AlertDetail = ({ alert }: AlertDetailProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { whenOf } = useFactoryTime();
  const moves = useAlertMoves(alert);
  const { loomId, metres, ackAt, resolvedAt } = alert;
  const loom = useLoom(loomId);
  const { title, body } = describeAlert(currentLanguage(), alert);

  return (
    <>
      <Card>
        <Tag
          label={t(`alerts.state.${alert.state}`)}
          icon={typeLooks[alert.type].icon}
          tone={stateTones[alert.state]}
        />
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Pair
          label={t(alert.type === 'quality' ? 'quality.defectType' : 'stoppages.reason')}
          value={body}
        />
        {metres !== null && <Pair label={t('quality.metres')} value={describeAmount({ metres })} />}
        {!!alert.note && <Pair label={t('alerts.note')} value={alert.note} />}
        <Pair label={t('alerts.raised')} value={whenOf(alert.createdAt)} />
        {ackAt && (
          <Pair
            label={t('alerts.state.acknowledged')}
            value={joinFacts(alert.ackByName, whenOf(ackAt))}
          />
        )}
        {resolvedAt && (
          <Pair
            label={t('alerts.state.resolved')}
            value={joinFacts(alert.resolvedByName ?? t('alerts.byItself'), whenOf(resolvedAt))}
          />
        )}
      </Card>
      <ListGroup>
        <ListRow
          icon="grid"
          title={t('alerts.openLoom', { code: alert.loomCode })}
          right={loom && <StatusTag status={loom.status} />}
          onPress={() => navigate('LoomDetail', { loomId })}
        />
      </ListGroup>
      <SideBySide>
        {moves.map(({ name, ...button }) => (
          <Button key={name} {...button} />
        ))}
      </SideBySide>
    </>
  );
};
