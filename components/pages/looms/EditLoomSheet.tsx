import { counterMultipliers, type Loom } from '@weftwatch/domain/contracts/looms';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '@/components/common/FormChoice';
import { FormField } from '@/components/common/FormField';
import { SideBySide } from '@/components/common/SideBySide';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { CountFirst } from '@/components/pages/production/CountFirst';
import { RetireButton } from '@/components/pages/settings/RetireButton';
import { selectCurrentRun } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';

import { densityUnitOptions } from './density';
import { countingWays, loomFormSchema, loomFormValues } from './loomForm';
import { useAddLoomsMutation, useEditLoomMutation } from './services/api';

const codeInput = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface EditLoomSheetProps {
  loom?: Loom;
  onClose: () => void;
}

export const EditLoomSheet = ({ loom, onClose }: EditLoomSheetProps) => {
  const { t } = useTranslation();
  const run = useAppSelector(selectCurrentRun);
  const [addLooms] = useAddLoomsMutation();
  const [editLoom] = useEditLoomMutation();
  const form = useSaveForm(
    loomFormSchema,
    loomFormValues(loom),
    async (values, { codes, ...changed }) => {
      await (
        loom ? editLoom({ id: loom.id, code: codes?.[0], ...changed }) : addLooms(values)
      ).unwrap();
      onClose();
    },
  );
  const { control } = form;
  const countedBy = useWatch({ control, name: 'countedBy' });

  return (
    <FormSheet
      title={loom?.code ?? t('looms.add')}
      subtitle={loom ? undefined : t('looms.addHint')}
      form={form}
      onClose={onClose}
    >
      <SideBySide>
        <FormField control={control} name="code" label={t('looms.code')} {...codeInput} />
        {!loom && (
          <FormField control={control} name="lastCode" label={t('looms.lastCode')} {...codeInput} />
        )}
      </SideBySide>
      <FormField
        control={control}
        name="hall"
        label={t('looms.optionalHall')}
        autoCapitalize="words"
      />
      <SideBySide>
        <FormField
          control={control}
          name="ratedPicksPerMin"
          label={t('looms.rate')}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="density"
          label={t('looms.density')}
          inputMode="decimal"
        />
      </SideBySide>
      <FormChoice
        control={control}
        name="unit"
        label={t('looms.densityUnit')}
        options={densityUnitOptions()}
      />
      {!loom?.gatewayId && (
        <FormChoice
          control={control}
          name="countedBy"
          label={t('looms.countedBy')}
          hint={t(`looms.wayHint.${countedBy}`)}
          options={countingWays.map((value) => ({ value, label: t(`looms.way.${value}`) }))}
        />
      )}
      {!loom?.gatewayId && countedBy === 'dial' && (
        <FormChoice
          control={control}
          name="multiplier"
          label={t('looms.multiplier')}
          options={counterMultipliers.map((value) => ({ value, label: `×${value}` }))}
        />
      )}
      {loom && (
        <RetireButton
          name={loom.code}
          isRetired={loom.retired}
          message={t('looms.retireMessage')}
          onChange={(retired) => form.submitWith({ retired })}
        >
          {run && loom.status !== 'idle' && (
            <CountFirst loomIds={[loom.id]} run={run} message={t('looms.countFirst')} />
          )}
        </RetireButton>
      )}
    </FormSheet>
  );
};
