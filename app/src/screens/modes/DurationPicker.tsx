import { parseTypedNumber } from '@roomtide/core/contract';
import { MINUTES_PER_DAY } from '@roomtide/core/time';
import { useState, type ReactNode } from 'react';
import { Chips, Row, TextField } from '../../components';
import { formatDuration } from '../../format';

const MINUTES_IN = { Days: MINUTES_PER_DAY, Hours: 60, Minutes: 1 };
type Unit = keyof typeof MINUTES_IN;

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
  const [typed, setTyped] = useState<Partial<Record<Unit, string>> | null>(null);

  function type(texts: NonNullable<typeof typed>): void {
    const parts = customUnits.map(
      (unit) => parseTypedNumber(texts[unit]?.trim() || '0') * MINUTES_IN[unit],
    );
    setTyped(texts);
    onChange(Math.round(parts.reduce((sum, part) => sum + part)));
  }

  function choose(choice: number | null | 'custom'): void {
    if (choice === 'custom') return type(typed ?? { Hours: String((minutes ?? 60) / 60) });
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
              maxLength={5}
              selectTextOnFocus
            />
          ))}
        </Row>
      )}
    </>
  );
}
