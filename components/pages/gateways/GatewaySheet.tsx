import {
  newGatewaySchema,
  type Gateway,
  type GatewayChange,
} from '@weftwatch/domain/contracts/gateways';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { Pair } from '@/components/common/Pair';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { DestructiveButton } from '@/components/pages/settings/DestructiveButton';
import { useFactoryTime } from '@/services/floor/useFactoryTime';

import { useEditGatewayMutation } from './services/api';

interface GatewaySheetProps {
  gateway: Gateway;
  onChooseLooms: (gatewayId: string) => void;
  onClose: () => void;
}

export const GatewaySheet = ({ gateway, onChooseLooms, onClose }: GatewaySheetProps) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const { id, name, lastSeen, lastRejection, loomIds } = gateway;
  const [edit] = useEditGatewayMutation();
  const save = (change: GatewayChange) =>
    edit({ id, ...change })
      .unwrap()
      .then(onClose);
  const form = useSaveForm(newGatewaySchema, { name }, save);

  return (
    <FormSheet title={name} form={form} onClose={onClose}>
      <FormField control={form.control} name="name" label={t('settings.name')} />
      <Pair
        label={t('gateways.lastHeard')}
        value={lastSeen ? whenOf(lastSeen) : t('gateways.neverHeard')}
      />
      <Pair label={t('looms.title')} value={String(loomIds.length)} />
      {lastRejection && (
        <Notice
          tone="warning"
          title={t('gateways.rejected', { time: whenOf(lastRejection.at) })}
          message={lastRejection.message}
        />
      )}
      {!gateway.revoked && (
        <>
          <Button
            label={t('gateways.chooseLooms')}
            variant="secondary"
            size="small"
            onPress={() => onChooseLooms(id)}
          />
          <DestructiveButton
            label={t('gateways.revoke')}
            question={t('gateways.revokeTitle', { name })}
            message={t('gateways.revokeMessage')}
            action={() => save({ revoked: true })}
          />
        </>
      )}
    </FormSheet>
  );
};
