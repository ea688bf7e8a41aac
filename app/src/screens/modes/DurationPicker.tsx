import { useState, type ReactNode } from 'react';
import { Chips, Row, TextField } from '../../components';
import { formatDuration } from '../../format';
import { typedMinutes, type TypedDuration, type Unit } from './typed-duration';

export interface DurationChoices {
  /** Minutes, or null for "until I change it". */
  presets: (number | null)[];
  customUnits: Unit[];
}

interface DurationPickerProps extends DurationChoices {
  minutes: number | null;
  /** Gets NaN while the typed text is not a number. */
  onChange: (minutes: number | null) => void;
}

export function DurationPicker({
  presets,
  customUnits,
  minutes,
  onChange,
}: DurationPickerProps): ReactNode {
  const [typed, setTyped] = useState<TypedDuration | null>(null);

  function type(texts: TypedDuration): void {
    setTyped(texts);
    onChange(typedMinutes(texts));
  }

  function choose(choice: number | null | 'custom'): void {
    if (choice === 'custom') return type(typed ?? {});
    setTyped(null);
    onChange(choice);
  }

  return (
    <>
      <Chips<number | null | 'custom'>
        label="For how long"
        options={[
          ...presets.map((value) => ({
            value,
            label: value === null ? 'Until I change it' : formatDuration(value),
          })),
          { value: 'custom', label: 'Custom' },
        ]}
        value={typed ? 'custom' : minutes}
        onChange={choose}
      />
      {typed && (
        <Row align="flex-start">
          {customUnits.map((unit) => (
            <TextField
              key={unit}
              grow
              label={unit}
              value={typed[unit] ?? ''}
              onChangeText={(text) => type({ ...typed, [unit]: text })}
              placeholder="0"
              inputMode="decimal"
              maxLength={10}
              selectTextOnFocus
            />
          ))}
        </Row>
      )}
    </>
  );
}
