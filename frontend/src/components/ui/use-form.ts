import { getIn, setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import type { ZodType } from 'zod';
import { refusedSubmits } from './FieldFrame';

interface FormOptions<Values, Parsed> {
  initialValues: Values;
  schema: ZodType<Parsed>;
  onSubmit: (parsed: Parsed) => Promise<unknown> | void;
}

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  /** Props for a `Field`. Nested names work: `tickets.0.price`. */
  field: (name: string) => { value: string; error?: string; onChangeText: (text: string) => void };
  errorOf: (name: string) => string | undefined;
  /** Why the last submit was refused. What was typed stays. */
  submitError?: string;
  submit: () => void;
};

/** Formik with a zod schema. Errors show from the first submit on, and clear as they are fixed. */
export function useForm<Values extends FormikValues, Parsed>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Parsed>): Form<Values> {
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) =>
      (schema.safeParse(values).error?.issues ?? []).reduce<FormikErrors<Values>>(
        (errors, issue) => {
          const path = issue.path.join('.') || 'form';
          return getIn(errors, path) ? errors : setIn(errors, path, issue.message);
        },
        {},
      ),
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setStatus(error instanceof Error ? error.message : String(error));
      }
    },
  });

  const revealErrors = useEffectEvent(() => !formik.isValid && refusedSubmits.notify());
  useEffect(() => {
    if (formik.submitCount > 0 && !formik.isSubmitting) void revealErrors();
  }, [formik.submitCount, formik.isSubmitting]);

  const errorOf = (name: string): string | undefined => {
    const error: unknown = getIn(formik.errors, name);
    return formik.submitCount > 0 && typeof error === 'string' ? error : undefined;
  };

  return {
    ...formik,
    errorOf,
    field: (name) => ({
      value: getIn(formik.values, name),
      error: errorOf(name),
      onChangeText: (text) => void formik.setFieldValue(name, text),
    }),
    submitError: formik.status ?? errorOf('form'),
    submit: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
  };
}
