import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { useTranslation } from 'react-i18next';

import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useNow } from '@/services/redux/hooks';
import { describeDuration } from '@/utils/words';

export const useStoppageWords = () => {
  const { t } = useTranslation();
  const { whenOf, timeOf } = useFactoryTime();
  const now = useNow();
  return {
    period: ({ startAt, endAt }: Stoppage) =>
      endAt
        ? `${whenOf(startAt)}–${timeOf(endAt)}`
        : t('stoppages.since', { time: whenOf(startAt) }),
    length: ({ startAt, endAt }: Stoppage) =>
      describeDuration((endAt ? Date.parse(endAt) : now) - Date.parse(startAt)),
  };
};
