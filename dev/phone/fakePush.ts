import uuid from 'react-native-uuid';

import type { PushPermission, PushService } from '@/services/push/pushService';

type Listener = Parameters<PushService['onOpen']>[0];

/** Hands out a made-up token, for which the dev server prints the pushes that it would send. */
export const fakePush = (permission: PushPermission = 'granted') => {
  const token = `dev-device-${uuid.v4()}`;
  const listeners = new Set<Listener>();
  const earlyTaps: Parameters<Listener>[] = [];

  const service: PushService = {
    register: async () => (permission === 'granted' ? token : null),
    permission: async () => permission,
    onOpen: (listener) => {
      listeners.add(listener);
      for (const tap of earlyTaps.splice(0)) listener(...tap);
      return () => void listeners.delete(listener);
    },
  };

  /** Acts as a tap on a push. Before the app is running, it is the tap that starts it. */
  const openAlert = (...tap: Parameters<Listener>) => {
    if (listeners.size === 0) earlyTaps.push(tap);
    for (const listener of listeners) listener(...tap);
  };

  return { ...service, token, openAlert };
};
