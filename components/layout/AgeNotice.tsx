import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useNow } from '@/services/redux/hooks';

import type { Query } from './Fetched';
import { useFollowFloor } from './useFollowFloor';

interface AgeNoticeProps {
  query: Query<unknown>;
}

/** Keeps a query current. While that fails, it says how old the data on the screen is. */
export const AgeNotice = ({ query }: AgeNoticeProps) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const now = useNow();
  const [fetched, setFetched] = useState({ stamp: query.fulfilledTimeStamp, at: now });
  // The query's own stamp is by the phone's clock, which may be wrong.
  if (fetched.stamp !== query.fulfilledTimeStamp)
    setFetched({ stamp: query.fulfilledTimeStamp, at: now });
  useFollowFloor(query);

  if (!query.error || query.currentData === undefined) return null;
  return (
    <Button
      label={t('connection.asOf', { time: whenOf(fetched.at) })}
      icon="refresh"
      variant="text"
      size="small"
      onPress={query.refetch}
    />
  );
};
