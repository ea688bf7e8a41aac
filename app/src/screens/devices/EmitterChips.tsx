import type { Emitter, HomeDevice } from '@roomtide/core/contract';
import { isActuator, likelyEmitter } from '@roomtide/core/layout';
import type { ReactNode } from 'react';
import { Chips, Field, type ChipOption } from '../../components';

const OPTIONS: ChipOption<Emitter>[] = [
  { value: 'floor', label: 'Underfloor' },
  { value: 'radiator', label: 'Radiators' },
];

/** A radiator valve leaves no doubt about what it feeds. */
export function mayHaveFloor(devices: HomeDevice[]): boolean {
  return devices.some(isActuator) && likelyEmitter(devices) !== 'radiator';
}

interface EmitterChipsProps {
  roomName: string;
  value: Emitter | null;
  onChange: (emitter: Emitter) => void;
}

export function EmitterChips({ roomName, value, onChange }: EmitterChipsProps): ReactNode {
  return (
    <Field label="What heats it?">
      <Chips
        label={`What heats ${roomName}`}
        options={OPTIONS}
        value={value ?? undefined}
        onChange={onChange}
      />
    </Field>
  );
}
