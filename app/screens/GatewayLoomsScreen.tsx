import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Fetched } from '@/components/layout/Fetched';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { toastError } from '@/components/layout/toastError';
import { useEditGatewayMutation, useGatewaysQuery } from '@/components/pages/gateways/services/api';
import { LoomPicker } from '@/components/pages/looms/LoomPicker';
import { CountFirst } from '@/components/pages/production/CountFirst';
import type { ScreenProps } from '@/constants/routes';
import { selectCurrentRun, selectLooms } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

export const GatewayLoomsScreen = ({ navigation, route }: ScreenProps<'GatewayLooms'>) => {
  const { t } = useTranslation();
  const query = useGatewaysQuery();
  const [edit, { isSuccess: isSaved }] = useEditGatewayMutation();
  const [isAsking, setIsAsking] = useState(false);
  const run = useAppSelector(selectCurrentRun);
  const looms = useAppSelector(selectLooms);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const gatewayWith = (id: string | null) => query.data?.find((gateway) => gateway.id === id);
  const { gatewayId } = route.params;
  const loomIds = chosenIds ?? gatewayWith(gatewayId)?.loomIds ?? [];
  const joining = looms.filter(
    ({ id, gatewayId: own, capacity }) => loomIds.includes(id) && !own && capacity > 0,
  );
  const needsCounts = joining.some((loom) => loom.uncountedCapacity > 0);
  const save = () => edit({ id: gatewayId, loomIds }).unwrap().catch(toastError);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <LiveScreen
      title={t('gateways.chooseLooms')}
      subtitle={joinFacts(
        gatewayWith(gatewayId)?.name,
        t('units.looms', { count: loomIds.length }),
      )}
      width="full"
      scroll={false}
      footer={
        <Button
          label={t('common.save')}
          disabled={!chosenIds}
          onPress={needsCounts ? () => setIsAsking(true) : save}
        />
      }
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
      <LeaveGuard isDirty={chosenIds !== undefined && !isSaved} />
      {isAsking && run && (
        <Sheet
          title={t('gateways.chooseLooms')}
          footer={<Button label={t('gateways.link')} onPress={save} />}
          onClose={() => setIsAsking(false)}
        >
          <CountFirst
            loomIds={joining.map(({ id }) => id)}
            run={run}
            message={t('gateways.countFirst')}
          />
        </Sheet>
      )}
    </LiveScreen>
  );
};
