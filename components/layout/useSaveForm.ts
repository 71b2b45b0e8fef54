import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { failureOf } from '@/services/api/failure';

/** A form that checks by its schema, then saves. A refusal shows beside its field, or as `error`. */
export const useSaveForm = <Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  save: (values: Parsed) => Promise<unknown>,
) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [error, setError] = useState<unknown>(null);

  const submit = form.handleSubmit(async (values) => {
    setError(null);
    try {
      await save(values);
    } catch (failed) {
      const problems = Object.entries(failureOf(failed)?.fieldCodes ?? {}).filter(
        ([name]) => name in defaultValues,
      );
      for (const [name, message] of problems) form.setError(name as Path<Typed>, { message });
      if (problems.length === 0) setError(failed);
    }
  });

  return { ...form, isDirty: form.formState.isDirty, error, submit: () => submit() };
};
