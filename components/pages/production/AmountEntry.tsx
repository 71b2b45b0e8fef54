import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumber } from '@/components/common/FormNumber';
import { Segments } from '@/components/common/Segments';
import { Text } from '@/components/common/Text';
import type { LoomView } from '@/services/floor/selectors';

import { describePrevious, readAmount, unitOptions, type Unit } from './amounts';
import { reviewCount, type RunTotals } from './reviewCount';

interface AmountEntryProps<Parsed> {
  control: Control<{ unit: Unit; typed: string }, unknown, Parsed>;
  loom: LoomView;
  totals: RunTotals | undefined;
  glove?: boolean;
}

/** Takes a count, and shows it back as it was understood. */
export const AmountEntry = <Parsed,>({
  control,
  loom,
  totals,
  glove,
}: AmountEntryProps<Parsed>) => {
  const { t } = useTranslation();
  const unit = useController({ control, name: 'unit' }).field;

  const hintFor = (typed: string) => {
    const { amount } = readAmount(unit.value, typed);
    if (amount) return reviewCount(loom, amount, totals).summary;
    return t(unit.value === 'reading' ? 'production.readingHint' : 'production.countHint');
  };

  return (
    <>
      {unit.value === 'reading' ? (
        <Text variant="smallStrong">{describePrevious(loom)}</Text>
      ) : (
        <Segments
          glove={glove}
          label={t('production.countIn')}
          options={unitOptions()}
          value={unit.value}
          onChange={unit.onChange}
        />
      )}
      <FormNumber
        control={control}
        name="typed"
        glove={glove}
        decimal={unit.value === 'metres'}
        label={t(`production.label.${unit.value}`)}
        hintFor={hintFor}
      />
    </>
  );
};
