import { loomStatusSchema, type LoomStatus } from '@weftwatch/domain/contracts/looms';
import { countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { FilterChips } from '@/components/common/FilterChips';
import { selectLooms, type LoomView } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';

import { HallChips } from './HallChips';

/** `null` lets everything through. */
export interface FloorFilter {
  status: LoomStatus | null;
  hall: string | null;
}

export const passes = (loom: LoomView, { status, hall }: FloorFilter) =>
  (status === null || loom.status === status) && (hall === null || loom.hall === hall);

interface FloorFiltersProps {
  filter: FloorFilter;
  onChange: (filter: FloorFilter) => void;
}

export const FloorFilters = ({ filter, onChange }: FloorFiltersProps) => {
  const { t } = useTranslation();
  const counts = useAppSelector((state) => {
    const inHall = selectLooms(state).filter((loom) => passes(loom, { ...filter, status: null }));
    return { ...countBy(inHall, ({ status }) => status), all: inHall.length };
  }, shallowEqual);

  return (
    <>
      <FilterChips
        label={t('floor.filterByStatus')}
        options={[
          { value: null, label: t('floor.all'), count: counts.all },
          ...loomStatusSchema.options.map((value) => ({
            value,
            label: t(`common.status.${value}`),
            count: counts[value] ?? 0,
          })),
        ]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <HallChips value={filter.hall} onChange={(hall) => onChange({ ...filter, hall })} />
    </>
  );
};
