import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useStableCallback } from '@/components/common/useStableCallback';
import { useAppSelector } from '@/services/redux/hooks';

import type { Query } from './Fetched';

/** Fetches a query again as the floor moves on, while its screen is in front. */
export const useFollowFloor = ({ currentData, isFetching, refetch }: Query<unknown>) => {
  const isFocused = useIsFocused();
  const changes = useAppSelector((state) => (isFocused ? state.connection.floorChanges : null));
  const seen = useRef(changes);
  const fetchAgain = useStableCallback(() => {
    if (currentData !== undefined) refetch();
  });

  useEffect(() => {
    if (isFetching || changes === seen.current) return;
    seen.current = changes;
    if (changes !== null) fetchAgain();
  }, [changes, isFetching, fetchAgain]);
};
