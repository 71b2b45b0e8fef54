import { useNavigation } from '@react-navigation/native';
import { canManage } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Columns } from '@/components/layout/Columns';
import { useMember, usePermission, usePlan } from '@/services/redux/hooks';
import { formatPercent } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

import { AlertRulesSheet } from './AlertRulesSheet';
import { FactorySheet } from './FactorySheet';
import { useAlertRulesQuery } from './services/api';

export const SettingsMenu = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const member = useMember();
  const isManager = usePermission(canManage);
  const { factory, hasGateways } = usePlan() ?? {};
  const rules = useAlertRulesQuery().data;
  const [sheet, setSheet] = useState<'factory' | 'rules' | null>(null);
  if (!factory) return null;

  const left = (
    <>
      <ListGroup>
        <ListRow
          icon="account-circle-outline"
          title={t('profile.title')}
          subtitle={member?.name}
          onPress={() => navigate('Profile')}
        />
        <ListRow
          icon="factory"
          title={factory.name}
          subtitle={joinFacts(
            factory.timeZone,
            t('figures.target', { target: formatPercent(factory.targetEfficiencyPct) }),
          )}
          onPress={isManager ? () => setSheet('factory') : undefined}
        />
      </ListGroup>
      <ListGroup title={t('settings.people')}>
        <ListRow
          icon="account-group-outline"
          title={t('users.title')}
          onPress={() => navigate('Users')}
        />
        <ListRow
          icon="clock-outline"
          title={t('shifts.title')}
          onPress={() => navigate('Shifts')}
        />
        <ListRow
          icon="account-switch-outline"
          title={t('assignments.title')}
          onPress={() => navigate('Assignments')}
        />
        <ListRow
          icon="calendar-remove-outline"
          title={t('daysOff.title')}
          onPress={() => navigate('DaysOff')}
        />
      </ListGroup>
    </>
  );

  const right = (
    <>
      <ListGroup title={t('settings.machines')}>
        <ListRow icon="grid" title={t('looms.title')} onPress={() => navigate('Looms')} />
        <ListRow
          icon="pause-circle-outline"
          title={t('stopReasons.title')}
          onPress={() => navigate('StopReasons')}
        />
        <ListRow
          icon="texture-box"
          title={t('defectTypes.title')}
          onPress={() => navigate('DefectTypes')}
        />
        <ListRow
          icon="bell-cog-outline"
          title={t('alertRules.title')}
          subtitle={
            rules &&
            joinFacts(
              t('alertRules.summary', { ...rules }),
              hasGateways && t('alertRules.summaryOffline', { ...rules }),
              rules.breakdownImmediate && t('alertRules.summaryBreakdown'),
            )
          }
          disabled={!rules}
          onPress={isManager ? () => setSheet('rules') : undefined}
        />
      </ListGroup>
      <ListGroup title={t('settings.optional')}>
        <ListRow icon="texture" title={t('styles.title')} onPress={() => navigate('Styles')} />
        {isManager && (
          <ListRow
            icon="cash-multiple"
            title={t('earnings.rates')}
            onPress={() => navigate('PieceRates')}
          />
        )}
        <ListRow
          icon="tablet-cellphone"
          title={t('devices.title')}
          onPress={() => navigate('Devices')}
        />
        <ListRow
          icon="router-wireless"
          title={t('gateways.title')}
          onPress={() => navigate('Gateways')}
        />
      </ListGroup>
    </>
  );

  return (
    <>
      {!isManager && <Notice message={t('settings.readOnly')} />}
      <Columns left={left} right={right} />
      {sheet === 'factory' && <FactorySheet factory={factory} onClose={() => setSheet(null)} />}
      {sheet === 'rules' && rules && (
        <AlertRulesSheet rules={rules} onClose={() => setSheet(null)} />
      )}
    </>
  );
};
