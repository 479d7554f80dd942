import { useField } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { Field } from '../ui/Field';

/** A field of the surrounding form, by its path under `offers`. */
export function OffersField({
  path,
  ...props
}: { path: string } & ComponentProps<typeof Field>): ReactElement {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(
    `offers.${path}`,
  );
  return (
    <Field
      {...props}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
    />
  );
}
