import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Pair } from '@/components/common/Pair';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { joinFacts } from '@/utils/words';

import { useAccessGrantsQuery } from './services/api';

interface AccessHistoryProps {
  userId: string;
}

/** Who made join codes and PINs for an operator, and when. */
export const AccessHistory = ({ userId }: AccessHistoryProps) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const grants = useAccessGrantsQuery({ id: userId }).currentData ?? [];
  if (grants.length === 0) return null;

  return (
    <Card title={t('users.accessHistory')}>
      {grants.map(({ id, kind, by, at }) => (
        <Pair
          key={id}
          label={t(kind === 'pin' ? 'users.pin' : 'users.joinCode')}
          value={joinFacts(by.name, whenOf(at))}
        />
      ))}
    </Card>
  );
};
