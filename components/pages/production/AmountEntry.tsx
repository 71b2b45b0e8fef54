import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldNote } from '@/components/common/FieldNote';
import { FormNumber } from '@/components/common/FormNumber';
import { Keypad } from '@/components/common/Keypad';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { LoomView } from '@/services/floor/selectors';

import { amountSchemas, type Amount, type Typed, type Unit } from './amounts';
import type { CountBasis } from './countBasis';
import { describePrevious } from './countWords';
import { PanelReadouts } from './PanelReadouts';
import { describeComingShares, reviewCount } from './reviewCount';
import { useCountHint } from './useCountHint';

interface AmountEntryProps {
  control: Control<Typed, unknown, Amount>;
  loom: LoomView;
  basis: CountBasis | undefined;
  unit: Unit;
  /** The panel's number that is being typed. */
  field: keyof Typed;
  onField: (field: keyof Typed) => void;
  /** An operator's own picks or metres are not shared out. */
  isOwn: boolean;
  glove?: boolean;
}

/** Takes a count, and shows it back as it was understood. */
export const AmountEntry = ({
  control,
  loom,
  basis,
  unit,
  field,
  onField,
  isOwn,
  glove,
}: AmountEntryProps) => {
  const { t } = useTranslation();
  const typed = useWatch({ control }) as Typed;
  const amount = amountSchemas[unit].safeParse(typed).data;
  const review = amount && reviewCount(loom, amount, basis);
  const hintFor = useCountHint();
  const hint = review?.summary ?? hintFor(loom, basis, unit) ?? t(`production.hint.${unit}`);
  const isShared = !isOwn || unit === 'reading' || unit === 'panel';
  const shares =
    isShared && basis && !!review?.picks && describeComingShares(review.picks, basis, unit);

  return (
    <>
      {unit === 'reading' && basis && <Text variant="smallStrong">{describePrevious(basis)}</Text>}
      {unit === 'panel' ? (
        <Controller
          key={field}
          control={control}
          name={field}
          render={({ field: { onChange }, formState }) => (
            <>
              <PanelReadouts typed={typed} field={field} onChoose={onField} />
              <FieldNote
                label={t('production.unit.panel')}
                hint={hint}
                error={Object.values(formState.errors)[0]?.message}
              />
              <Keypad value={typed[field]} maxLength={4} onChange={onChange} />
            </>
          )}
        />
      ) : (
        <FormNumber
          control={control}
          name="amount"
          glove={glove}
          decimal={unit === 'metres'}
          label={t(`production.label.${unit}`)}
          hintFor={() => hint}
        />
      )}
      {shares && (
        <Notice icon="account-multiple-outline" title={t('production.shared')} message={shares} />
      )}
    </>
  );
};
