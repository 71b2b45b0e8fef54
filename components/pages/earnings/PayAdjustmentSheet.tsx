import { newPayAdjustmentSchema, type Earnings } from '@weftwatch/domain/contracts/earnings';
import { worksLooms } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '@/components/common/FormChoice';
import { FormDate } from '@/components/common/FormDate';
import { FormPicker } from '@/components/common/FormPicker';
import { NoteField } from '@/components/common/NoteField';
import { SideBySide } from '@/components/common/SideBySide';
import { toast } from '@/components/common/toast';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { useStableIds } from '@/components/layout/useStableIds';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { typedMoney } from '@/utils/typedFields';

import { useMembersQuery } from '../users/services/api';
import { FormMoney } from './FormMoney';
import { useAddPayAdjustmentMutation } from './services/api';

const { shape } = newPayAdjustmentSchema;
const schema = newPayAdjustmentSchema
  .omit({ id: true })
  .extend({ kind: shape.kind.unwrap(), amount: typedMoney.pipe(shape.amount) });

interface PayAdjustmentSheetProps {
  period: Earnings;
  operatorId?: string;
  onClose: () => void;
}

export const PayAdjustmentSheet = ({
  period,
  operatorId = '',
  onClose,
}: PayAdjustmentSheetProps) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const [add] = useAddPayAdjustmentMutation();
  const operators = (useMembersQuery().data ?? []).filter(
    (member) => worksLooms(member) || member.userId === operatorId,
  );
  const idOf = useStableIds();
  const date = period.state === 'open' && period.to < today ? period.to : today;

  const form = useSaveForm(
    schema,
    { operatorId, date, kind: 'advance', amount: '', note: '' },
    async (values) => {
      const amount = values.kind === 'bonus' ? values.amount : `-${values.amount}`;
      await add({ ...values, amount, id: idOf(JSON.stringify(values)) }).unwrap();
      toast.success(t('outbox.saved'));
      onClose();
    },
  );
  const { control } = form;

  return (
    <FormSheet title={t('earnings.adjust')} form={form} onClose={onClose}>
      <FormPicker
        control={control}
        name="operatorId"
        label={t('users.role.operator')}
        options={operators.map(({ userId, shownName }) => ({ value: userId, label: shownName }))}
      />
      <FormChoice
        control={control}
        name="kind"
        label={t('earnings.kindLabel')}
        options={schema.shape.kind.options.map((value) => ({
          value,
          label: t(`earnings.kind.${value}`),
        }))}
      />
      <SideBySide>
        <FormMoney control={control} name="amount" currency={period.currency} />
        <FormDate control={control} name="date" label={t('common.date')} />
      </SideBySide>
      <NoteField control={control} name="note" label={t('alerts.note')} />
    </FormSheet>
  );
};
