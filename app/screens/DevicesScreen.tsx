import { canSupervise } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { RevocableSheet } from '@/components/pages/settings/RevocableSheet';
import { SettingsList } from '@/components/pages/settings/SettingsList';
import {
  useDevicesQuery,
  useEditDeviceMutation,
} from '@/components/pages/sharedDevices/services/api';
import { ShareDeviceSheet } from '@/components/pages/sharedDevices/ShareDeviceSheet';
import { useFactoryTime } from '@/services/floor/useFactoryTime';

export const DevicesScreen = () => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const [edit] = useEditDeviceMutation();

  return (
    <SettingsList
      title={t('devices.title')}
      icon="tablet-cellphone"
      addLabel={t('devices.share')}
      empty={{ title: t('devices.empty'), message: t('devices.emptyHint') }}
      query={useDevicesQuery()}
      mayEdit={canSupervise}
      mayOpen={({ revoked }) => !revoked}
      describe={({ name, sharedBy, sharedAt, revoked }) => ({
        title: name,
        subtitle: t('devices.sharedBy', { name: sharedBy.name, time: whenOf(sharedAt) }),
        outOfUse: revoked && t('gateways.revoked'),
      })}
      renderSheet={(device, onClose) =>
        device ? (
          <RevocableSheet
            name={device.name}
            message={t('devices.revokeMessage')}
            onSave={(change) => edit({ id: device.id, ...change }).unwrap()}
            onClose={onClose}
          />
        ) : (
          <ShareDeviceSheet onClose={onClose} />
        )
      }
    />
  );
};
