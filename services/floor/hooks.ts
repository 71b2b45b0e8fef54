import { spanAt } from '@weftwatch/domain/spans';
import { shallowEqual } from 'react-redux';

import { starterIconOf } from '@/components/common/icons';
import { localName } from '@/locales';

import { useAppSelector, usePlan } from '../redux/hooks';
import { selectCurrentRun, selectHalls, selectLoom, selectStyles } from './selectors';
import { useFactoryTime } from './useFactoryTime';

export const useLoom = (id: string) => useAppSelector((state) => selectLoom(state, id));

/** Looms with no hall are in the hall ''. */
export const useHalls = () => useAppSelector(selectHalls, shallowEqual);

/** What a sheet offers from one of the factory's lists. */
export const useChoices = (list: 'stopReasons' | 'defectTypes') =>
  (usePlan()?.[list] ?? [])
    .filter(({ active }) => active)
    .map(({ id, label }) => ({ value: id, label: localName(label), icon: starterIconOf(label) }));

export const useTarget = () =>
  useAppSelector((state) => state.snapshot.plan?.factory.targetEfficiencyPct ?? 0);

/** The styles that can be chosen. A mill that has none sees nothing about them. */
export const useStyles = () => (useAppSelector(selectStyles) ?? []).filter(({ active }) => active);

export const useStyleName = () => {
  const styles = useAppSelector(selectStyles);
  return (styleId: string | null) => styles?.find(({ id }) => id === styleId)?.name;
};

/** Who has a loom now. An operator's plan names nobody else. */
export const useOperatorName = (loomId: string) =>
  useAppSelector(
    (state) =>
      spanAt(selectCurrentRun(state)?.operatorPeriods[loomId] ?? [], state.clock.now)?.operatorName,
  );

/** Today. After midnight, the night shift under way still belongs to the date on which it began. */
export const useWorkingDate = () => {
  const { today } = useFactoryTime();
  return useAppSelector(selectCurrentRun)?.date ?? today;
};

export const useStopReason = () => {
  const reasons = useAppSelector((state) => state.snapshot.plan?.stopReasons);
  return (reasonId: unknown) => reasons?.find(({ id }) => id === reasonId);
};
