import { code, optionalCode, optionalName } from '@weftwatch/domain/contracts/fields';
import { counterMultipliers, loomSchema, type Loom } from '@weftwatch/domain/contracts/looms';
import { problem } from '@weftwatch/domain/messages/catalogue';
import { round } from 'es-toolkit';
import { z } from 'zod';

import { i18n } from '@/locales';
import { toTyped } from '@/utils/numbers';
import { typedDecimal, typedWhole } from '@/utils/typedFields';

import { codeRange } from './codeRange';

export const densityUnits = ['inch', 'cm', 'metre'] as const;
export const countingWays = ['amounts', 'dial', 'panel'] as const;
const metresIn = { inch: 0.0254, cm: 0.01, metre: 1 };

/** A density in the unit that it was likely typed in. One per inch is seldom whole per metre. */
export const densityOf = (picksPerMetre: number) => {
  const likely = Number.isInteger(picksPerMetre) ? 'cm' : 'inch';
  const value = round(picksPerMetre * metresIn[likely], 6);
  return value === round(value, 2)
    ? ({ unit: likely, value } as const)
    : ({ unit: 'metre', value: picksPerMetre } as const);
};

export const loomFormSchema = z
  .object({
    code,
    lastCode: optionalCode,
    hall: optionalName,
    ratedPicksPerMin: typedWhole.pipe(loomSchema.shape.ratedPicksPerMin),
    density: typedDecimal,
    unit: z.enum(densityUnits),
    countedBy: z.enum(countingWays),
    multiplier: z.literal(counterMultipliers),
  })
  .transform(
    ({ code: first, lastCode, density, unit, countedBy, multiplier, ...settings }, context) => {
      const complain = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      const codes = lastCode ? codeRange(first, lastCode) : [first];
      if (!codes) complain('lastCode', i18n.t('looms.badRange'));

      const picksPerMetre = round(density / metresIn[unit], 9);
      if (!loomSchema.shape.picksPerMetre.safeParse(picksPerMetre).success)
        complain('density', problem('bad_density'));
      const counting = {
        counterMultiplier: countedBy === 'dial' ? multiplier : null,
        countedByPanel: countedBy === 'panel',
      };
      return { ...settings, ...counting, picksPerMetre, codes: codes ?? [] };
    },
  );

export const loomFormValues = (loom?: Loom): z.input<typeof loomFormSchema> => {
  const withoutDial = loom?.countedByPanel ? 'panel' : 'amounts';
  const density = loom && densityOf(loom.picksPerMetre);
  return {
    code: loom?.code ?? '',
    lastCode: '',
    hall: loom?.hall ?? '',
    ratedPicksPerMin: toTyped(loom?.ratedPicksPerMin),
    density: toTyped(density?.value),
    unit: density?.unit ?? 'inch',
    countedBy: loom?.counterMultiplier ? 'dial' : withoutDial,
    multiplier: loom?.counterMultiplier ?? 1,
  };
};
