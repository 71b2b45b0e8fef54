import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PushPermission } from '@/services/push/pushService';
import { useRuntime } from '@/services/useRuntime';

/** Asked again whenever the app comes back, since it is changed in the system's settings. */
export const usePushPermission = () => {
  const { push } = useRuntime().services;
  const [permission, setPermission] = useState<PushPermission>('undetermined');

  useEffect(() => {
    const check = () => void push.permission().then(setPermission);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [push]);

  return permission;
};
