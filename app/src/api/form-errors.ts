import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { ApiError } from './errors';

/** Puts a refusal beside the fields that it names, or else in the form's `errors.root`. */
export function showRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: Error,
): void {
  const refused = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([field]) => get(form.getValues(), field) !== undefined,
  );
  for (const [field, message] of refused) form.setError(field as Path<Values>, { message });
  if (refused.length === 0) form.setError('root', { message: error.message });
}
