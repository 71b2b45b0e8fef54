import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { translateProblem } from '@/locales';
import { withNames } from '@/services/api/describeError';
import { failureOf } from '@/services/api/failure';

/**
 * A form that checks by its schema, then saves. A refusal shows beside its field, or as `error`.
 * An edit saves `changed`, so that it does not undo what someone else has changed meanwhile.
 */
export const useSaveForm = <Typed extends FieldValues, Parsed extends object, More = object>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  save: (values: Parsed, changed: Partial<Parsed & More>) => Promise<unknown>,
) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [opened] = useState(() => schema.safeParse(defaultValues).data);
  const [error, setError] = useState<unknown>(null);

  const showFailure = (failed: unknown) => {
    const failure = failureOf(failed);
    const problems = Object.entries(failure?.fieldCodes ?? {}).filter(
      ([name]) => name in defaultValues,
    );
    for (const [name, code] of problems) {
      form.setError(name as Path<Typed>, { message: withNames(translateProblem(code), failure) });
    }
    if (problems.length === 0) setError(failed);
  };

  /** For a button, such as Retire, that changes something itself and must not drop what was typed. */
  const submitWith = (more?: More) =>
    form.handleSubmit(async (values) => {
      setError(null);
      const changed = pickBy(
        values,
        (value, name) => !isEqual(value, opened?.[name as keyof Parsed]),
      );
      await save(values, { ...changed, ...more } as Partial<Parsed & More>).catch(showFailure);
    })();

  return {
    ...form,
    isDirty: form.formState.isDirty,
    error,
    submitWith,
    submit: () => submitWith(),
  };
};
