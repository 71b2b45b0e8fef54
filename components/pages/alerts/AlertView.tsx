import { useNavigation } from '@react-navigation/native';
import { describeAlert } from '@weftwatch/domain/alerts/wording';
import type { Alert, AlertDetail } from '@weftwatch/domain/contracts/alerts';
import { canRepair } from '@weftwatch/domain/permissions';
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
import { describeAmount } from '@/components/pages/production/countWords';
import { useLoom, useStyleName } from '@/services/floor/hooks';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { currentLanguage } from '@/services/language';
import { useNow, usePermission, usePlan } from '@/services/redux/hooks';
import { describeLength, joinFacts } from '@/utils/words';

import { RepairButtons } from '../repairs/RepairButtons';
import { stateTones, typeLooks } from './alertLooks';
import { useAlertMoves } from './useAlertMoves';

interface AlertViewProps {
  /** With no connection, only what its row in the list had. */
  alert: Alert & Partial<AlertDetail>;
}

export const AlertView = ({ alert }: AlertViewProps) => {
  const now = useNow();
  const style = useStyleName()(alert.styleId ?? null);
  const hasRepairs = usePlan()?.hasRepairs;
  const mayRepair = usePermission(canRepair) && hasRepairs && alert.type === 'breakdown';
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
        {alert.type !== 'quality' && (alert.endedAt || loom?.status !== 'running') && (
          <Pair
            label={t('alerts.length')}
            value={describeLength({ startAt: alert.startedAt, endAt: alert.endedAt }, now)}
          />
        )}
        {alert.operatorName && <Pair label={t('users.role.operator')} value={alert.operatorName} />}
        {style && <Pair label={t('beams.style')} value={style} />}
        <Pair
          label={t('alerts.raised')}
          value={joinFacts(alert.raisedByName ?? alert.gatewayName, whenOf(alert.createdAt))}
        />
        {alert.fitterName && <Pair label={t('repairs.fitter')} value={alert.fitterName} />}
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
      {mayRepair && loom && alert.stoppageId && (
        <RepairButtons loom={loom} stoppageId={alert.stoppageId} />
      )}
      <SideBySide>
        {moves.map(({ name, ...button }) => (
          <Button key={name} {...button} {...(mayRepair && { variant: 'secondary' })} />
        ))}
      </SideBySide>
    </>
  );
};
