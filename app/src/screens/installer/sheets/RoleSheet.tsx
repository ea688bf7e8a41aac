import type { Installation } from '@roomtide/core/contract';
import { suitsRole } from '@roomtide/core/layout';
import { useState, type ReactNode } from 'react';
import { useChangeDevice } from '../../../api/installer';
import { Sheet, Text } from '../../../components';
import { ROLES } from '../../devices/device-words';
import { closeWith } from './close-with';
import { SaveButton } from './SaveButton';
import { SpareDevices } from './SpareDevices';

export const HOUSE_ROLES = {
  boiler: {
    action: 'Choose its relay',
    without: 'Until then, it has to run by its own controls.',
    about:
      'The relay takes the place of the boiler’s room thermostat. It is on while a room needs heat and that room’s valve is open.',
    done: 'Boiler relay chosen',
  },
  outdoor: {
    action: 'Choose a sensor',
    without: 'Optional. It stands in for a weather forecast.',
    about:
      'Hang it in the shade, out of the rain and away from windows. Savings, open windows and Warm on time go by it.',
    done: 'Outdoor sensor chosen',
  },
};
export type HouseRole = keyof typeof HOUSE_ROLES;

interface RoleSheetProps {
  installation: Installation;
  role: HouseRole;
  onClose: () => void;
}

export function RoleSheet({ installation, role, onClose }: RoleSheetProps): ReactNode {
  const [deviceId, setDeviceId] = useState('');
  const change = useChangeDevice(installation.homeId);
  const { about, done } = HOUSE_ROLES[role];
  return (
    <Sheet icon={ROLES[role].icon} title={ROLES[role].label} onClose={onClose}>
      <Text variant="small">{about}</Text>
      <SpareDevices
        installation={installation}
        fits={(spare) => suitsRole(spare, role)}
        value={deviceId}
        onChange={setDeviceId}
      />
      <SaveButton
        action={change}
        label="Use this device"
        disabled={!deviceId}
        onPress={() => change.mutate({ deviceId, place: { role } }, closeWith(done, onClose))}
      />
    </Sheet>
  );
}
