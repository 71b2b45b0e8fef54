import type { Beam } from '@weftwatch/domain/contracts/beams';
import { useTranslation } from 'react-i18next';

import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useNow } from '@/services/redux/hooks';
import { NO_FIGURE } from '@/utils/numbers';

export const useRunOutWords = () => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const now = useNow();
  return ({ runOutAt }: Beam) => {
    if (!runOutAt) return NO_FIGURE;
    return Date.parse(runOutAt) <= now ? t('beams.dueNow') : whenOf(runOutAt);
  };
};
