import { canRepair } from '@weftwatch/domain/permissions';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { currentLanguage } from '@/services/language';
import { useAppSelector, useIsSharedDevice, useMember } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

import { changeProfile } from './services/api';
import { usePushPermission } from './usePushPermission';

/** Tells the server where to push, and in which language. Nothing waits for it. */
export const useDeviceRegistration = () => {
  const { account, services } = useRuntime();
  const { language } = useTranslation().i18n;
  const member = useMember();
  const isReached = useAppSelector((state) => state.connection.isReached);
  const permission = usePushPermission();
  const isShared = useIsSharedDevice();
  const wantsPush = !isShared && member?.pushEnabled && (canRepair(member) || member.ownStopsPush);

  useEffect(() => {
    if (!isReached) return;
    const { session } = account;
    const register = async () => {
      const pushToken = wantsPush && (await services.push.register());
      const pushPlatform = Platform.OS === 'ios' ? 'ios' : 'android';
      if (pushToken && account.session === session) {
        await changeProfile(account, { pushToken, pushPlatform, language: currentLanguage() });
      }
    };
    // It is tried again when the server is next reached, or the permission changes.
    void Promise.allSettled([register()]);
  }, [account, services, isReached, wantsPush, permission, language]);
};
