import { useTranslation } from 'react-i18next';

import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { AlertView } from '@/components/pages/alerts/AlertView';
import { useAlertQuery } from '@/components/pages/alerts/services/api';
import type { ScreenProps } from '@/constants/routes';
import { useAppSelector } from '@/services/redux/hooks';

export const AlertScreen = ({ route }: ScreenProps<'Alert'>) => {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const query = useAlertQuery({ id: alertId });
  const listed = useAppSelector((state) =>
    state.snapshot.alerts.items.find(({ id }) => id === alertId),
  );

  return (
    <LiveScreen title={t('alerts.one')}>
      <Fetched query={{ ...query, currentData: listed ?? query.currentData }}>
        {(alert) => <AlertView alert={{ ...query.currentData, ...alert }} />}
      </Fetched>
    </LiveScreen>
  );
};
