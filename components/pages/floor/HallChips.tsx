import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/common/FilterChips';
import { i18n } from '@/locales';
import { useHalls } from '@/services/floor/hooks';
import { hallName } from '@/utils/words';

export const hallOptions = (halls: string[]) => [
  { value: null, label: i18n.t('floor.allHalls') },
  ...halls.map((hall) => ({ value: hall, label: hallName(hall) })),
];

interface HallChipsProps {
  /** `null` is every hall. */
  value: string | null;
  onChange: (hall: string | null) => void;
  /** Offers only the halls that these looms are in. */
  among?: readonly { hall: string }[];
}

/** A mill with one hall has nothing to choose, and sees nothing. */
export const HallChips = ({ value, onChange, among }: HallChipsProps) => {
  const { t } = useTranslation();
  const halls = useHalls().filter((hall) => !among || among.some((loom) => loom.hall === hall));
  if (halls.length < 2 && value === null) return null;

  return (
    <FilterChips
      label={t('floor.filterByHall')}
      options={hallOptions(halls)}
      value={value}
      onChange={onChange}
    />
  );
};
