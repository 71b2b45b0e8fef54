import { useNavigation } from '@react-navigation/native';
import { canManage } from '@weftwatch/domain/permissions';
import { useEffect, useRef } from 'react';

import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector, usePermission } from '@/services/redux/hooks';

/** Leads someone who has just created a factory on to its looms. */
export const useLoomsSetup = () => {
  const { navigate } = useNavigation();
  const isManager = usePermission(canManage);
  const lacksFactory = useAppSelector(
    ({ account }) => account.status === 'signedIn' && !account.member,
  );
  const loomCount = useAppSelector((state) => state.snapshot.plan && selectLooms(state).length);
  const lackedFactory = useRef(false);

  useEffect(() => {
    if (lacksFactory) lackedFactory.current = true;
    if (loomCount === null) return;
    if (lackedFactory.current && isManager && loomCount === 0) navigate('Looms');
    lackedFactory.current = false;
  }, [lacksFactory, loomCount, isManager, navigate]);
};
