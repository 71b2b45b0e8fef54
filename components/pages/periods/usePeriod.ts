import { useForm, useWatch } from 'react-hook-form';

import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useNow } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

import { periodValuesOf, readPeriod, type EnteredPeriod, type PeriodValues } from './readPeriod';

/** When something happened, as a part of any form. `PeriodFields` shows it. */
export const usePeriod = (initial: EnteredPeriod = {}) => {
  const time = useFactoryTime();
  const { clock } = useRuntime();
  const now = useNow();
  const form = useForm({ defaultValues: periodValuesOf(initial, time) });
  const values = useWatch({ control: form.control }) as PeriodValues;

  return {
    control: form.control,
    isDirty: form.formState.isDirty && values.from !== '',
    isEarlier: values.when === 'earlier',
    ...readPeriod(values, initial, time, now),
    /** The times to save, or `null` once what is wrong with them is shown. */
    check: () => {
      const {
        at = clock.stamp(),
        endAt,
        problem,
      } = readPeriod(form.getValues(), initial, time, clock.now());
      form.clearErrors();
      if (problem)
        form.setError(problem.field, { message: problem.message }, { shouldFocus: true });
      // `null` removes the end. `undefined` keeps one that somebody gave while this form was open.
      const noEnd = initial.endAt === undefined ? undefined : null;
      return problem ? null : { at, endAt: endAt ?? noEnd };
    },
  };
};
