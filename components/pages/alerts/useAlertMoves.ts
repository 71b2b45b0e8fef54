import type { Alert } from '@weftwatch/domain/contracts/alerts';
import { canSupervise } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { toastError } from '@/components/layout/toastError';
import { useAppDispatch, usePermission } from '@/services/redux/hooks';
import { alertsArrived } from '@/services/redux/snapshot';

import { useMoveAlertGroupMutation, useMoveAlertMutation } from './services/api';

const movesFrom = {
  open: ['acknowledged', 'resolved'],
  acknowledged: ['resolved'],
  resolved: [],
} as const;

/** What the member can do with an alert or its whole group, for a swipe, a button or a screen reader. */
export const useAlertMoves = (alert: Alert, groupId?: string) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [move] = useMoveAlertMutation();
  const [moveGroup] = useMoveAlertGroupMutation();
  if (!usePermission(canSupervise)) return [];

  const moveTo = async (state: Alert['state']) =>
    groupId
      ? moveGroup({ id: groupId, state }).unwrap()
      : [await move({ id: alert.id, state }).unwrap()];

  return movesFrom[alert.state].map((state) => ({
    name: state,
    label: t(`alerts.action.${state}`),
    variant: state === 'resolved' ? ('go' as const) : ('primary' as const),
    onPress: () => moveTo(state).then((moved) => dispatch(alertsArrived(moved)), toastError),
  }));
};
