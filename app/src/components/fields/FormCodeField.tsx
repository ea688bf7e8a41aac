import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { CodeField } from './CodeField';

interface FormCodeFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  secret?: boolean;
}

/** A `CodeField` that takes its digits and error from a react-hook-form form. */
export function FormCodeField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormCodeFieldProps<Values, Parsed>): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return <CodeField value={value} onChange={onChange} error={error?.message} {...rest} />;
}
