import Barcode from 'lucide-react-native/icons/barcode';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormTextField } from '../../components';

const PRINTED_CODE = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

/** What is printed on a base station, as the last fields of the surrounding form. */
export function StationLabelFields({ onDone }: { onDone: () => void }): ReactNode {
  const { control, setFocus } = useFormContext<{ serial: string; pairingCode: string }>();
  return (
    <>
      <FormTextField
        control={control}
        name="serial"
        label="Serial"
        hint="12 letters and digits"
        icon={Barcode}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('pairingCode')}
        {...PRINTED_CODE}
      />
      <FormTextField
        control={control}
        name="pairingCode"
        label="Pairing code"
        hint="8 letters and digits"
        icon={KeyRound}
        enterKeyHint="done"
        onSubmitEditing={onDone}
        {...PRINTED_CODE}
      />
    </>
  );
}
