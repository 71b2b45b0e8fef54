import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { toastError } from '@/components/layout/toastError';
import { useEditGatewayMutation, useGatewaysQuery } from '@/components/pages/gateways/services/api';
import { LoomPicker } from '@/components/pages/looms/LoomPicker';
import type { ScreenProps } from '@/constants/routes';
import { joinFacts } from '@/utils/words';

export const GatewayLoomsScreen = ({ navigation, route }: ScreenProps<'GatewayLooms'>) => {
  const { t } = useTranslation();
  const query = useGatewaysQuery();
  const [edit] = useEditGatewayMutation();
  const [chosenIds, setChosenIds] = useState<string[]>();
  const gatewayWith = (id: string | null) => query.data?.find((gateway) => gateway.id === id);
  const { gatewayId } = route.params;
  const loomIds = chosenIds ?? gatewayWith(gatewayId)?.loomIds ?? [];
  const save = () =>
    edit({ id: gatewayId, loomIds })
      .unwrap()
      .then(() => navigation.goBack(), toastError);

  return (
    <LiveScreen
      title={t('gateways.chooseLooms')}
      subtitle={joinFacts(
        gatewayWith(gatewayId)?.name,
        t('units.looms', { count: loomIds.length }),
      )}
      width="full"
      scroll={false}
      footer={<Button label={t('common.save')} disabled={!chosenIds} onPress={save} />}
    >
      <Fetched query={query}>
        {() => (
          <LoomPicker
            selectedIds={loomIds}
            onChange={setChosenIds}
            captionOf={(loom) => ({
              text: gatewayWith(loom.gatewayId)?.name ?? t('gateways.manual'),
            })}
          />
        )}
      </Fetched>
    </LiveScreen>
  );
};
