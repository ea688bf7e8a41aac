import { useState, type ReactNode } from 'react';

export function degrees(temp: number, digits = 1): string {
  return `${temp.toFixed(digits).replace('-', '−')}°`;
}

export function Panel(props: { title: string; aside?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <section aria-label={props.title}>
      <div className="row spread">
        <h2>{props.title}</h2>
        {props.aside}
      </div>
      {props.children}
    </section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

export function Choice<const Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <div className="choice" role="group" aria-label={label}>
      {options.map(([option, text]) => (
        <button key={text} aria-pressed={option === value} onClick={() => onChange(option)}>
          {text}
        </button>
      ))}
    </div>
  );
}

/** Without a `value` it shows its label, and each option is a command. */
export function Menu<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'value'> & { value?: Value }): ReactNode {
  return (
    <select
      aria-label={label}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value as Value)}
    >
      {value === undefined && (
        <option value="" disabled>
          {label}
        </option>
      )}
      {options.map(([option, text]) => (
        <option key={option} value={option}>
          {text}
        </option>
      ))}
    </select>
  );
}

/** A switch for something that is normally not the case. */
export function Fault(props: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}): ReactNode {
  return (
    <label className="fault">
      <input type="checkbox" checked={props.on} onChange={() => props.onChange(!props.on)} />
      {props.label}
    </label>
  );
}

export function Copyable({ label, value }: { label: string; value: string }): ReactNode {
  const [copied, setCopied] = useState(false);
  return (
    <button
      className="copyable"
      title="Copy"
      onClick={() => navigator.clipboard.writeText(value).then(() => setCopied(true))}
      onBlur={() => setCopied(false)}
    >
      <small>{copied ? 'Copied' : label}</small>
      <strong>{value}</strong>
    </button>
  );
}
