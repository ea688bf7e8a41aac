import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FormTextField } from '../../components';
import type { LocationForm } from './useLocationForm';

const DEGREES = {
  // The iPhone's decimal pad has no minus sign.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: 60,
} as const;

export function CoordinateFields({ form }: { form: LocationForm }): ReactNode {
  return (
    <>
      <FormTextField
        control={form.control}
        name="lat"
        label="Latitude"
        hint="Like 52.52. South of the equator is negative."
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('lon')}
        {...DEGREES}
      />
      <FormTextField
        control={form.control}
        name="lon"
        label="Longitude"
        hint="Like 13.41. West of Greenwich is negative."
        enterKeyHint="done"
        onFocus={form.splitPair}
        onSubmitEditing={form.submit}
        {...DEGREES}
      />
    </>
  );
}
