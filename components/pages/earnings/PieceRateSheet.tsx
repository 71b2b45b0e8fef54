import {
  newPieceRateSchema,
  type NewPieceRate,
  type PieceRate,
} from '@weftwatch/domain/contracts/earnings';
import { useTranslation } from 'react-i18next';

import { describeDate } from '@/components/common/calendarDates';
import { FormChoice } from '@/components/common/FormChoice';
import { FormDate } from '@/components/common/FormDate';
import { FormPicker } from '@/components/common/FormPicker';
import { SideBySide } from '@/components/common/SideBySide';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/layout/FormSheet';
import { useQuestion } from '@/components/layout/useQuestion';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { toTyped } from '@/utils/numbers';
import { typedMoney } from '@/utils/typedFields';

import { DestructiveButton } from '../settings/DestructiveButton';
import { useStyleOptions } from '../styles/useStyleOptions';
import { FormMoney } from './FormMoney';
import { describePieceRate } from './payWords';
import {
  usePayPeriodsQuery,
  useRemovePieceRateMutation,
  useSetPieceRateMutation,
} from './services/api';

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
  const { t, i18n } = useTranslation();
  const { today } = useFactoryTime();
  const [save] = useSetPieceRateMutation();
  const [remove] = useRemovePieceRateMutation();
  const styles = useStyleOptions(rate?.styleId);
  const closedUntil = usePayPeriodsQuery().data?.[0]?.to;
  const { ask, sheet: questionSheet } = useQuestion();

  const reachesClosed = ({ from }: NewPieceRate) =>
    closedUntil !== undefined && from <= closedUntil;
  const askAboutClosedPeriod = ({ amount, per, from }: NewPieceRate) =>
    ask({
      title: t('earnings.closedRateTitle'),
      message: t('earnings.closedRateMessage', {
        rate: describePieceRate(t, amount, per, currency),
        date: describeDate(from, i18n.language),
      }),
      confirmLabel: t('earnings.changeRate'),
    });

  const form = useSaveForm(
    schema,
    {
      styleId: rate?.styleId ?? null,
      per: rate?.per ?? 'metre',
      amount: toTyped(rate && Number(rate.amount)),
      from: rate && rate.from > today ? rate.from : today,
    },
    async (values) => {
      if (reachesClosed(values) && !(await askAboutClosedPeriod(values))) return;
      await save(values).unwrap();
      onClose();
    },
  );
  const { control } = form;

  return (
    <>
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
        {rate && rate.from < today && (
          <Text variant="small" tone="muted">
            {t('earnings.correctRateHint', { date: describeDate(rate.from, i18n.language) })}
          </Text>
        )}
        {rate && (
          <DestructiveButton
            label={t('users.remove')}
            question={t('earnings.removeTitle')}
            message={t(
              reachesClosed(rate) ? 'earnings.removeClosedMessage' : 'earnings.removeMessage',
            )}
            action={() => remove({ id: rate.id }).unwrap().then(onClose)}
          />
        )}
      </FormSheet>
      {questionSheet}
    </>
  );
};
