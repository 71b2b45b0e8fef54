import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumber } from '@/components/common/FormNumber';
import { formatDecimal } from '@/utils/numbers';
import { typedMoney } from '@/utils/typedFields';

interface FormMoneyProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  currency: string;
}

/** Shows a typed amount back, since "1,250" means different things in different regions. */
export const FormMoney = <Values extends FieldValues, Parsed>({
  currency,
  ...field
}: FormMoneyProps<Values, Parsed>) => {
  const { t } = useTranslation();
  const understood = (text: string) => {
    const { data } = typedMoney.safeParse(text);
    return data && formatDecimal(data, currency);
  };

  return <FormNumber decimal {...field} label={t('earnings.amount')} hintFor={understood} />;
};
