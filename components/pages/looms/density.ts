import { loomSchema } from '@weftwatch/domain/contracts/looms';
import { problem } from '@weftwatch/domain/messages/catalogue';
import type { SetupChange } from '@weftwatch/domain/setups';
import { round } from 'es-toolkit';
import { z } from 'zod';

import { i18n } from '@/locales';
import { formatExact, toTyped } from '@/utils/numbers';
import { typedDecimal } from '@/utils/typedFields';
import { joinFacts } from '@/utils/words';

const densityUnits = ['inch', 'cm', 'metre'] as const;
const metresIn = { inch: 0.0254, cm: 0.01, metre: 1 };

/** A density in the unit that it was likely typed in. One per inch is seldom whole per metre. */
const densityOf = (picksPerMetre: number) => {
  const likely = Number.isInteger(picksPerMetre) ? 'cm' : 'inch';
  const value = round(picksPerMetre * metresIn[likely], 6);
  return value === round(value, 2)
    ? ({ unit: likely, value } as const)
    : ({ unit: 'metre', value: picksPerMetre } as const);
};

export const describeDensity = (picksPerMetre: number) => {
  const { unit, value } = densityOf(picksPerMetre);
  return `${formatExact(value)} ${i18n.t(`looms.per.${unit}`)}`;
};

/** A density and a speed, as far as they are given. */
export const describeSetup = ({ picksPerMetre, ratedPicksPerMin }: SetupChange) =>
  joinFacts(
    !!ratedPicksPerMin && i18n.t('units.picksPerMin', { value: ratedPicksPerMin }),
    !!picksPerMetre && describeDensity(picksPerMetre),
  );

export const densityUnitOptions = () =>
  densityUnits.map((value) => ({ value, label: i18n.t(`looms.per.${value}`) }));

export const densityFormSchema = z.object({ density: typedDecimal, unit: z.enum(densityUnits) });

export const densityFormValues = (picksPerMetre?: number): z.input<typeof densityFormSchema> => {
  const density = picksPerMetre ? densityOf(picksPerMetre) : undefined;
  return { density: toTyped(density?.value), unit: density?.unit ?? 'inch' };
};

/** For a form's transform. */
export const toPicksPerMetre = (
  { density, unit }: z.infer<typeof densityFormSchema>,
  context: z.RefinementCtx,
) => {
  const picksPerMetre = round(density / metresIn[unit], 9);
  if (!loomSchema.shape.picksPerMetre.safeParse(picksPerMetre).success) {
    context.addIssue({ code: 'custom', path: ['density'], message: problem('bad_density') });
  }
  return picksPerMetre;
};
