import { canManage } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { useFollowFloor } from '@/components/layout/useFollowFloor';
import { GatewayLoomRow } from '@/components/pages/gateways/GatewayLoomRow';
import { describeLastHeard, describeProblem } from '@/components/pages/gateways/gatewayWords';
import {
  useEditGatewayMutation,
  useGatewayLoomsQuery,
  useGatewaysQuery,
} from '@/components/pages/gateways/services/api';
import { RevocableSheet } from '@/components/pages/settings/RevocableSheet';
import type { ScreenProps } from '@/constants/routes';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePermission } from '@/services/redux/hooks';

export const GatewayScreen = ({ navigation, route }: ScreenProps<'Gateway'>) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const { gatewayId } = route.params;
  const gateways = useGatewaysQuery();
  const query = useGatewayLoomsQuery({ id: gatewayId });
  const [edit] = useEditGatewayMutation();
  const [isEditing, setIsEditing] = useState(false);
  useFollowFloor(gateways);

  const gateway = gateways.data?.find(({ id }) => id === gatewayId);
  const problem = gateway && describeProblem(gateway);
  const canEdit = usePermission(canManage) && gateway?.revoked === false;

  return (
    <LiveScreen
      title={gateway?.name ?? t('gateways.title')}
      subtitle={gateway && describeLastHeard(gateway, whenOf)}
      action={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
      footer={
        canEdit && (
          <Button
            label={t('gateways.chooseLooms')}
            onPress={() => navigation.navigate('GatewayLooms', { gatewayId })}
          />
        )
      }
      scroll={false}
    >
      <Fetched query={query}>
        {(looms) => (
          <GroupedList
            items={looms}
            keyOf={({ loomId }) => loomId}
            renderRow={(loom) => <GatewayLoomRow loom={loom} />}
            header={
              (problem || gateway?.lastRejection) && (
                <>
                  {problem && <Notice tone="error" message={problem} />}
                  {gateway.lastRejection && (
                    <Notice
                      tone="neutral"
                      title={t('gateways.rejected', { time: whenOf(gateway.lastRejection.at) })}
                      message={gateway.lastRejection.message}
                    />
                  )}
                </>
              )
            }
            empty={
              <EmptyState
                icon="router-wireless"
                title={t('gateways.noLooms')}
                message={t('gateways.noLoomsHint')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </Fetched>
      {isEditing && gateway && (
        <RevocableSheet
          name={gateway.name}
          message={t('gateways.revokeMessage')}
          onSave={(change) => edit({ id: gatewayId, ...change }).unwrap()}
          onClose={() => setIsEditing(false)}
        />
      )}
    </LiveScreen>
  );
};
