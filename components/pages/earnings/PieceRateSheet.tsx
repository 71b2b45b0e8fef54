import { newPieceRateSchema, type PieceRate } from '@weftwatch/domain/contracts/earnings';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '@/components/common/FormChoice';
import { FormDate } from '@/components/common/FormDate';
import { FormPicker } from '@/components/common/FormPicker';
import { SideBySide } from '@/components/common/SideBySide';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { toTyped } from '@/utils/numbers';
import { typedMoney } from '@/utils/typedFields';

import { DestructiveButton } from '../settings/DestructiveButton';
import { useStyleOptions } from '../styles/useStyleOptions';
import { FormMoney } from './FormMoney';
import { useRemovePieceRateMutation, useSetPieceRateMutation } from './services/api';

const schema = newPieceRateSchema.extend({
  amount: typedMoney.pipe(newPieceRateSchema.shape.amount),
});

interface PieceRateSheetProps {
  /** The rate that the new one follows or, with its date, replaces. */
  rate?: PieceRate;
  currency: string;
  onClose: () => void;
}

export const PieceRateSheet = ({ rate, currency, onClose }: PieceRateSheetProps) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const [save] = useSetPieceRateMutation();
  const [remove] = useRemovePieceRateMutation();
  const styles = useStyleOptions();
  const form = useSaveForm(
    schema,
    {
      styleId: rate?.styleId ?? null,
      per: rate?.per ?? 'metre',
      amount: toTyped(rate && Number(rate.amount)),
      from: rate && rate.from > today ? rate.from : today,
    },
    (values) => save(values).unwrap().then(onClose),
  );
  const { control } = form;

  return (
    <FormSheet
      title={t(rate ? 'earnings.changeRate' : 'earnings.addRate')}
      subtitle={t('earnings.rateHint')}
      form={form}
      onClose={onClose}
    >
      {styles.length > 0 && (
        <FormPicker
          control={control}
          name="styleId"
          label={t('beams.style')}
          options={[{ value: null, label: t('earnings.anyStyle') }, ...styles]}
        />
      )}
      <FormChoice
        control={control}
        name="per"
        label={t('earnings.paid')}
        options={schema.shape.per.options.map((value) => ({
          value,
          label: t(`earnings.per.${value}`),
        }))}
      />
      <SideBySide>
        <FormMoney control={control} name="amount" currency={currency} />
        <FormDate control={control} name="from" label={t('earnings.from')} />
      </SideBySide>
      {rate && (
        <DestructiveButton
          label={t('users.remove')}
          question={t('earnings.removeTitle')}
          message={t('earnings.removeMessage')}
          action={() => remove({ id: rate.id }).unwrap().then(onClose)}
        />
      )}
    </FormSheet>
  );
};
