import type { Alert } from '@weftwatch/domain/contracts/alerts';
import { canSupervise } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { toastError } from '@/components/layout/toastError';
import { useAppDispatch, usePermission } from '@/services/redux/hooks';
import { alertsArrived } from '@/services/redux/snapshot';

import { useMoveAlertMutation } from './services/api';

const movesFrom = {
  open: ['acknowledged', 'resolved'],
  acknowledged: ['resolved'],
  resolved: [],
} as const;

/** What the member can do with an alert, for a swipe, a button or a screen reader. */
export const useAlertMoves = (alert: Alert) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [move] = useMoveAlertMutation();
  if (!usePermission(canSupervise)) return [];

  return movesFrom[alert.state].map((state) => ({
    name: state,
    label: t(`alerts.action.${state}`),
    variant: state === 'resolved' ? ('go' as const) : ('primary' as const),
    onPress: () =>
      move({ id: alert.id, state })
        .unwrap()
        .then((moved) => dispatch(alertsArrived([moved])), toastError),
  }));
};
