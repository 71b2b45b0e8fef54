import type { NavigationContainerRef } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useCallback, useEffect, useRef } from 'react';

import type { Routes } from '@/constants/routes';
import { useRuntime } from '@/services/useRuntime';

interface Request {
  route: keyof Routes;
  open: () => void;
}

/**
 * Opens what a tapped push or an invite link asks for. A request waits until its screen exists,
 * as after a cold start or a sign-in: call the returned function whenever the screens change.
 */
export const useOutsideRequests = (navigation: NavigationContainerRef<Routes>) => {
  const { push } = useRuntime().services;
  const waiting = useRef<Request | null>(null);

  const follow = useCallback(() => {
    const request = waiting.current;
    if (!request || !navigation.isReady()) return;
    if (!navigation.getRootState()?.routeNames.includes(request.route)) return;
    waiting.current = null;
    request.open();
  }, [navigation]);

  useEffect(() => {
    const ask = (route: keyof Routes, open: () => void) => {
      waiting.current = { route, open };
      follow();
    };

    const openLink = (url: string | null) => {
      const token = /\/invite\/?\?token=([\w-]+)/.exec(url ?? '')?.[1];
      if (token) ask('AcceptInvite', () => navigation.navigate('AcceptInvite', { token }));
    };
    void getInitialURL().then(openLink);
    const links = addEventListener('url', ({ url }) => openLink(url));

    const stopPushes = push.onOpen((alertId, brief) => {
      if (brief) ask('Brief', () => navigation.navigate('Brief', brief));
      else if (alertId) ask('Alert', () => navigation.navigate('Alert', { alertId }));
      else ask('Tabs', () => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true }));
    });

    return () => {
      links.remove();
      stopPushes();
    };
  }, [navigation, push, follow]);

  return follow;
};
