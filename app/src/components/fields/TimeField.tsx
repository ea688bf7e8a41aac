import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import type { FieldProps } from './Field';
import { parseTypedTime } from './parse-typed-time';
import { TextField } from './TextField';

interface TimeFieldProps extends FieldProps {
  value: string;
  /** Gets "HH:mm" on every keystroke, or the text itself while it is no time, for a schema to refuse. */
  onChange: (time: string) => void;
  disabled?: boolean;
}

const cleaned = (text: string): string => parseTypedTime(text) ?? text;

export function TimeField({ value, onChange, error, ...field }: TimeFieldProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const typing = typed !== null && cleaned(typed) === value;
  const unreadable = !typing && value !== '' && parseTypedTime(value) === null;
  return (
    <TextField
      icon={Clock}
      value={typing ? typed : value}
      onChangeText={(text) => {
        setTyped(text);
        onChange(cleaned(text));
      }}
      onBlur={() => setTyped(null)}
      error={error ?? (unreadable ? 'Enter a time like 07:30' : null)}
      placeholder="hh:mm"
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
      maxLength={8}
      {...field}
    />
  );
}
