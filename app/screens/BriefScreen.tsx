import { useTranslation } from 'react-i18next';

import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { BriefView } from '@/components/pages/brief/BriefView';
import { useBriefQuery } from '@/components/pages/brief/services/api';
import type { ScreenProps } from '@/constants/routes';

export const BriefScreen = ({ navigation, route }: ScreenProps<'Brief'>) => {
  const { t } = useTranslation();
  const query = useBriefQuery(route.params);

  return (
    <LiveScreen title={t('brief.title')} width="wide" onRefresh={query.refetch}>
      <Fetched query={query}>
        {(brief) => <BriefView brief={brief} onStep={(run) => navigation.setParams(run)} />}
      </Fetched>
    </LiveScreen>
  );
};
