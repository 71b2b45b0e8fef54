import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GatewaySheet } from '@/components/pages/gateways/GatewaySheet';
import { NewGatewaySheet } from '@/components/pages/gateways/NewGatewaySheet';
import { useGatewaysQuery } from '@/components/pages/gateways/services/api';
import { SettingsList } from '@/components/pages/settings/SettingsList';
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
      describe={({ name, loomIds, lastSeen, revoked }) => ({
        title: name,
        subtitle: joinFacts(
          t('units.looms', { count: loomIds.length }),
          `${t('gateways.lastHeard')}: ${lastSeen ? whenOf(lastSeen) : t('gateways.neverHeard')}`,
        ),
        outOfUse: revoked && t('gateways.revoked'),
      })}

      renderSheet={(gateway, onClose) => {
        const onChooseLooms = (gatewayId: string) => {
          onClose();
          navigate('GatewayLooms', { gatewayId });
        };
        return gateway ? (
          <GatewaySheet gateway={gateway} onChooseLooms={onChooseLooms} onClose={onClose} />
        ) : (
          <NewGatewaySheet onChooseLooms={onChooseLooms} onClose={onClose} />
        );
      }}
    />
  );
};
