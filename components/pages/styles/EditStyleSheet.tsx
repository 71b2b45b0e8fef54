import { name } from '@weftwatch/domain/contracts/fields';
import { loomSchema } from '@weftwatch/domain/contracts/looms';
import type { Style } from '@weftwatch/domain/contracts/styles';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '@/components/common/FormChoice';
import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useQuestion } from '@/components/layout/useQuestion';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { toTyped } from '@/utils/numbers';
import { typedWhole, unlessBlank } from '@/utils/typedFields';

import {
  densityFormSchema,
  densityFormValues,
  densityUnitOptions,
  describeSetup,
  toPicksPerMetre,
} from '../looms/density';
import { useFloorWrite } from '../outbox/useFloorWrite';
import { RetireButton } from '../settings/RetireButton';
import { useSaveStyleMutation } from './services/api';

const schema = densityFormSchema
  .extend({
    name,
    ratedPicksPerMin: unlessBlank(typedWhole.pipe(loomSchema.shape.ratedPicksPerMin)),
  })
  .transform((values, context) => ({
    name: values.name,
    picksPerMetre: toPicksPerMetre(values, context),
    ratedPicksPerMin: values.ratedPicksPerMin ?? null,
  }));

interface EditStyleSheetProps {
  style?: Style;
  onClose: () => void;
}

export const EditStyleSheet = ({ style, onClose }: EditStyleSheetProps) => {
  const { t } = useTranslation();
  const [save] = useSaveStyleMutation();
  const write = useFloorWrite();
  const { ask, sheet: questionSheet } = useQuestion();
  const loomIds = useAppSelector(selectLooms).flatMap(({ id, styleId }) =>
    styleId === style?.id ? id : [],
  );

  const offerToLooms = async (saved: Style) => {
    const isWanted = await ask({
      title: t('styles.applyTitle', { count: loomIds.length }),
      message: `${describeSetup(saved)}\n${t('styles.applyMessage')}`,
      confirmLabel: t('styles.apply'),
      cancelLabel: t('styles.leaveLooms'),
    });
    if (isWanted)
      toastSaved(
        await write({ kind: 'changeStyle', loomId: null, body: { styleId: saved.id, loomIds } }),
      );
  };

  const form = useSaveForm(
    schema,
    {
      name: style?.name ?? '',
      ratedPicksPerMin: toTyped(style?.ratedPicksPerMin),
      ...densityFormValues(style?.picksPerMetre),
    },
    async (values, changed) => {
      const saved = await save(style ? { id: style.id, ...changed } : values).unwrap();
      if (loomIds.length > 0 && (changed.picksPerMetre || changed.ratedPicksPerMin))
        await offerToLooms(saved);
      onClose();
    },
  );
  const { control } = form;

  return (
    <>
      <FormSheet title={style?.name ?? t('styles.add')} form={form} onClose={onClose}>
        <FormField control={control} name="name" label={t('settings.name')} />
        <FormField
          control={control}
          name="density"
          label={t('looms.density')}
          inputMode="decimal"
        />
        <FormChoice
          control={control}
          name="unit"
          label={t('looms.densityUnit')}
          options={densityUnitOptions()}
        />
        <FormField
          control={control}
          name="ratedPicksPerMin"
          label={t('looms.rate')}
          hint={t('styles.speedHint')}
          inputMode="numeric"
        />
        {style && (
          <RetireButton
            name={style.name}
            isRetired={!style.active}
            message={t('settings.retireChoice')}
            onChange={(retired) => form.submitWith({ active: !retired })}
          />
        )}
      </FormSheet>
      {questionSheet}
    </>
  );
};
