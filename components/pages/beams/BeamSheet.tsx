import type { BeamRecord, NewBeam } from '@weftwatch/domain/contracts/beams';
import { id, metres, optionalName } from '@weftwatch/domain/contracts/fields';
import { canSupervise } from '@weftwatch/domain/permissions';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { FormNumber } from '@/components/common/FormNumber';
import { FormPicker } from '@/components/common/FormPicker';
import { SideBySide } from '@/components/common/SideBySide';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import { metresUnderstood } from '@/components/pages/production/countWords';
import { useStyles } from '@/services/floor/hooks';
import { usePermission } from '@/services/redux/hooks';
import { toTyped } from '@/utils/numbers';
import { typedDecimal, unlessBlank } from '@/utils/typedFields';

import { describeSetup } from '../looms/density';
import type { LoomSheetProps } from '../outbox/loomSheetProps';
import { useFloorWrite } from '../outbox/useFloorWrite';
import { PeriodFields } from '../periods/PeriodFields';
import { usePeriod } from '../periods/usePeriod';
import { useStyleOptions } from '../styles/useStyleOptions';

const schema = z.object({
  styleId: id.nullable(),
  style: optionalName,
  number: optionalName,
  warpLot: optionalName,
  lengthMetres: unlessBlank(typedDecimal.pipe(metres)),
});

interface BeamSheetProps extends LoomSheetProps<'beam', BeamRecord> {
  /** Moves on to the hall's next loom, with this one's style, warp lot and earlier time. */
  onNext?: (carried: Partial<NewBeam>) => void;
  carried?: Partial<NewBeam>;
}

export const BeamSheet = ({ loom, queued, original, carried, onNext, onClose }: BeamSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite(queued);
  const period = usePeriod({ at: original?.loadedAt ?? queued?.at ?? carried?.at });
  const styles = useStyles();
  const options = useStyleOptions(original?.styleId);
  const isSupervisor = usePermission(canSupervise);
  const entered = original ?? queued?.body ?? carried;

  const form = useSaveForm(
    schema,
    {
      styleId: entered?.styleId ?? null,
      style: original ? '' : (entered?.style ?? ''),
      number: entered?.number ?? '',
      warpLot: entered?.warpLot ?? '',
      lengthMetres: toTyped(entered?.lengthMetres),
    },
    async (values, { goesOn }: { goesOn?: boolean }) => {
      const times = period.check();
      if (!times) return;
      const body = {
        ...values,
        styleId: values.styleId ?? undefined,
        replaces: original?.id ?? queued?.body.replaces,
      };
      toastSaved(await write({ kind: 'beam', loomId: loom.id, body }, times.at));
      const at = period.isEarlier ? times.at : undefined;
      if (goesOn) onNext?.({ ...pick(body, ['styleId', 'style', 'warpLot']), at });
      else onClose();
    },
  );
  const { control } = form;
  const typed = useWatch({ control });
  // What was only carried over must not take off a beam that is running.
  const isUntouched = carried !== undefined && !form.isDirty;
  const isEmpty = isUntouched || !Object.values(typed).some((value) => value?.trim());
  // A typed name becomes the factory's first style, which is not an operator's decision.
  const isStyleTyped = !!typed.style || (isSupervisor && options.length === 0);
  const style = styles.find((one) => one.id === typed.styleId);

  return (
    <FormSheet
      title={t(original ? 'beams.correct' : 'beams.load')}
      subtitle={loom.code}
      form={form}
      alsoDirty={period.isDirty}
      canSave={!isEmpty}
      beside={
        onNext && (
          <Button
            label={t('shiftEnd.saveAndNext')}
            variant="secondary"
            disabled={isEmpty}
            onPress={() => form.submitWith({ goesOn: true })}
          />
        )
      }
      onClose={onClose}
    >
      {isStyleTyped && (
        <FormField control={control} name="style" label={t('beams.optionalStyle')} />
      )}
      {!isStyleTyped && options.length > 0 && (
        <FormPicker
          control={control}
          name="styleId"
          label={t('beams.optionalStyle')}
          hint={
            isSupervisor && style ? t('beams.setsUp', { setup: describeSetup(style) }) : undefined
          }
          options={[{ value: null, label: t('beams.sameStyle') }, ...options]}
        />
      )}
      <FormNumber
        decimal
        control={control}
        name="lengthMetres"
        label={t('beams.optionalLength')}
        hintFor={(text) => metresUnderstood(text) ?? t('beams.lengthHint')}
      />
      <SideBySide>
        <FormField control={control} name="number" label={t('beams.number')} autoCorrect={false} />
        <FormField
          control={control}
          name="warpLot"
          label={t('beams.warpLot')}
          autoCorrect={false}
        />
      </SideBySide>
      <PeriodFields period={period} />
      {onNext && isUntouched && (
        <Button
          label={t('beams.skip', { code: loom.code })}
          variant="text"
          size="small"
          onPress={() => onNext(carried)}
        />
      )}
    </FormSheet>
  );
};
