import uuid from 'react-native-uuid';

import type { PushPermission, PushService } from '@/services/push/pushService';

type Listener = Parameters<PushService['onOpen']>[0];

/** Hands out a made-up token, for which the dev server prints the pushes that it would send. */
export const fakePush = (permission: PushPermission = 'granted') => {
  const token = `dev-device-${uuid.v4()}`;
  const listeners = new Set<Listener>();
  const earlyTaps: (string | undefined)[] = [];

  const service: PushService = {
    register: async () => (permission === 'granted' ? token : null),
    permission: async () => permission,
    onOpen: (listener) => {
      listeners.add(listener);
      for (const alertId of earlyTaps.splice(0)) listener(alertId);
      return () => void listeners.delete(listener);
    },
  };

  /** Acts as a tap on a push. Before the app is running, it is the tap that starts it. */
  const openAlert = (alertId?: string) => {
    if (listeners.size === 0) earlyTaps.push(alertId);
    for (const listener of listeners) listener(alertId);
  };

  return { ...service, token, openAlert };
};
