import { code, optionalCode, optionalName } from '@weftwatch/domain/contracts/fields';
import { counterMultipliers, loomSchema, type Loom } from '@weftwatch/domain/contracts/looms';
import { z } from 'zod';

import { i18n } from '@/locales';
import { toTyped } from '@/utils/numbers';
import { typedWhole } from '@/utils/typedFields';

import { codeRange } from './codeRange';
import { densityFormSchema, densityFormValues, toPicksPerMetre } from './density';

export const countingWays = ['amounts', 'dial', 'panel'] as const;
export const loomFormSchema = z
  .object({
    code,
    lastCode: optionalCode,
    hall: optionalName,
    ratedPicksPerMin: typedWhole.pipe(loomSchema.shape.ratedPicksPerMin),
    ...densityFormSchema.shape,
    countedBy: z.enum(countingWays),
    multiplier: z.literal(counterMultipliers),
  })
  .transform(
    ({ code: first, lastCode, density, unit, countedBy, multiplier, ...settings }, context) => {
      const codes = lastCode ? codeRange(first, lastCode) : [first];
      if (!codes)
        context.addIssue({ code: 'custom', path: ['lastCode'], message: i18n.t('looms.badRange') });
      const picksPerMetre = toPicksPerMetre({ density, unit }, context);
      const counting = {
        counterMultiplier: countedBy === 'dial' ? multiplier : null,
        countedByPanel: countedBy === 'panel',
      };
      return { ...settings, ...counting, picksPerMetre, codes: codes ?? [] };
    },
  );

export const loomFormValues = (loom?: Loom): z.input<typeof loomFormSchema> => {
  const withoutDial = loom?.countedByPanel ? 'panel' : 'amounts';
  return {
    code: loom?.code ?? '',
    lastCode: '',
    hall: loom?.hall ?? '',
    ratedPicksPerMin: toTyped(loom?.ratedPicksPerMin),
    ...densityFormValues(loom?.picksPerMetre),
    countedBy: loom?.counterMultiplier ? 'dial' : withoutDial,
    multiplier: loom?.counterMultiplier ?? 1,
  };
};
