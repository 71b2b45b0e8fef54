import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeLastHeard, describeProblem } from '@/components/pages/gateways/gatewayWords';
import { NewGatewaySheet } from '@/components/pages/gateways/NewGatewaySheet';
import { useGatewaysQuery } from '@/components/pages/gateways/services/api';
import { SettingsList } from '@/components/pages/settings/SettingsList';
import { tones } from '@/constants/theme';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { joinFacts } from '@/utils/words';

export const GatewaysScreen = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { whenOf } = useFactoryTime();

  return (
    <SettingsList
      title={t('gateways.title')}
      icon="router-wireless"
      addLabel={t('gateways.add')}
      empty={{ title: t('gateways.empty'), message: t('gateways.emptyHint') }}
      query={useGatewaysQuery()}
      describe={(gateway) => {
        const { name, loomIds, revoked } = gateway;
        const warning = describeProblem(gateway);
        return {
          title: name,
          subtitle: joinFacts(
            t('units.looms', { count: loomIds.length }),
            describeLastHeard(gateway, whenOf),
          ),
          ...(warning && { warning, icon: 'alert-outline', iconTone: tones.error }),
          outOfUse: revoked && t('gateways.revoked'),
        };
      }}
      onOpen={({ id }) => navigate('Gateway', { gatewayId: id })}
      renderSheet={(_gateway, onClose) => (
        <NewGatewaySheet
          onChooseLooms={(gatewayId) => {
            onClose();
            navigate('GatewayLooms', { gatewayId });
          }}
          onClose={onClose}
        />
      )}
    />
  );
};
