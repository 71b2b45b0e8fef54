import type { ComponentProps } from 'react';

import { ErrorState } from '@/components/common/ErrorState';
import { Loading } from '@/components/common/Loading';
import { useAppSelector } from '@/services/redux/hooks';
import { useFetchFloor } from '@/services/useRuntime';

import { ConnectionBanner } from './ConnectionBanner';
import { Screen } from './Screen';

type LiveScreenProps = Omit<ComponentProps<typeof Screen>, 'banner'>;

/** A member's screen. It has the connection banner, and waits for the first copy of the floor. */
export const LiveScreen = ({ children, footer, ...screenProps }: LiveScreenProps) => {
  const fetchFloor = useFetchFloor();
  const hasFloor = useAppSelector((state) => state.snapshot.plan !== null);
  const hasFailed = useAppSelector((state) => state.connection.isReached === false);
  const placeholder = hasFailed ? <ErrorState onRetry={fetchFloor} /> : <Loading />;

  return (
    <Screen {...screenProps} banner={<ConnectionBanner />} footer={hasFloor && footer}>
      {hasFloor ? children : placeholder}
    </Screen>
  );
};
