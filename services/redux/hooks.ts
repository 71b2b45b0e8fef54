import type { Member } from '@weftwatch/domain/contracts/members';
import { useDispatch, useSelector } from 'react-redux';

import type { AppState, AppStore } from './store';

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export const useMember = () => useAppSelector((state) => state.account.member);

/** Whether the signed-in member has one of the domain's permissions. */
export const usePermission = (isAllowed: (member: Member) => boolean) => {
  const member = useMember();
  return member !== null && isAllowed(member);
};

export const usePlan = () => useAppSelector((state) => state.snapshot.plan);

export const useNow = () => useAppSelector((state) => state.clock.now);

export const useIsSharedDevice = () => useAppSelector((state) => state.crew !== null);
