import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { SheetHost } from '@/components/common/SheetHost';
import { useRefusalToasts } from '@/components/pages/outbox/useRefusalToasts';
import { IdleGuard } from '@/components/pages/sharedDevices/IdleGuard';
import { navigationTheme } from '@/constants/navigationTheme';
import type { Routes } from '@/constants/routes';
import { useAppSelector } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

import { RootStack } from './RootStack';
import { useOutsideRequests } from './useOutsideRequests';

export const Navigation = () => {
  const runtime = useRuntime();
  const navigation = useNavigationContainerRef<Routes>();
  const followRequest = useOutsideRequests(navigation);
  const isLoading = useAppSelector((state) => state.account.status === 'loading');
  const [diskError, setDiskError] = useState<Error>();
  useRefusalToasts();

  useEffect(() => {
    if (isLoading) runtime.restore().catch(setDiskError);
  }, [runtime, isLoading]);

  // The recovery screen takes it from here, and can try again.
  if (diskError) throw diskError;
  if (isLoading) return null;
  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      onReady={followRequest}
      onStateChange={followRequest}
    >
      <IdleGuard>
        <SheetHost>
          <RootStack />
        </SheetHost>
      </IdleGuard>
    </NavigationContainer>
  );
};
