import type { RoomIcon, RoomLabel } from '@roomtide/core/contract';
import { iconFor } from '@roomtide/core/layout';
import { useState, type ReactNode } from 'react';
import { Stack, TextField } from '../../components';
import { ROOM_ICONS } from '../../format';
import { RoomIconPicker } from './RoomIconPicker';

interface RoomLabelFieldsProps {
  label: string;
  hint?: string;
  error?: string;
  value: RoomLabel;
  onChange: (value: RoomLabel) => void;
}

/** The name and the icon each suggest the other, until a person has chosen that one too. */
export function RoomLabelFields({ value, onChange, ...field }: RoomLabelFieldsProps): ReactNode {
  const [nameChosen, setNameChosen] = useState(
    !['', ROOM_ICONS[value.icon].label].includes(value.name),
  );
  const [iconChosen, setIconChosen] = useState(value.name !== '');

  function type(name: string): void {
    setNameChosen(name !== '');
    onChange({ name, icon: iconChosen ? value.icon : (iconFor(name) ?? 'other') });
  }

  function pick(icon: RoomIcon): void {
    setIconChosen(true);
    onChange({ icon, name: nameChosen || icon === 'other' ? value.name : ROOM_ICONS[icon].label });
  }

  return (
    <Stack>
      <TextField
        {...field}
        value={value.name}
        onChangeText={type}
        placeholder="Type a name or pick an icon"
        autoComplete="off"
      />
      <RoomIconPicker label={`${field.label}: icon`} value={value.icon} onChange={pick} />
    </Stack>
  );
}
