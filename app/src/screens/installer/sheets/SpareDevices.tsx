import type { HomeDevice, Installation } from '@roomtide/core/contract';
import { isInUse } from '@roomtide/core/layout';
import type { ReactNode } from 'react';
import { CheckRow, ListGroup, Notice } from '../../../components';
import { mainReading, whatItIs } from '../../devices/device-words';
import { PairingCard } from '../../devices/PairingCard';

interface SpareDevicesProps {
  installation: Installation;
  fits: (device: HomeDevice) => boolean;
  value: string | undefined;
  onChange: (deviceId: string) => void;
}

/** A choice among the devices that are not in use, with the way to pair one more. */
export function SpareDevices({
  installation,
  fits,
  value,
  onChange,
}: SpareDevicesProps): ReactNode {
  const spares = installation.devices.filter(
    (device) =>
      device.id === value || (!isInUse(device) && device.membership === 'joined' && fits(device)),
  );
  return (
    <>
      {spares.length === 0 ? (
        <Notice tone="muted" message="No suitable device is free. Pair one, and it appears here." />
      ) : (
        <ListGroup>
          {spares.map((device) => (
            <CheckRow
              key={device.id}
              role="radio"
              title={device.name}
              subtitle={whatItIs(device)}
              value={mainReading(device) ?? undefined}
              checked={device.id === value}
              onPress={() => onChange(device.id)}
            />
          ))}
        </ListGroup>
      )}
      <PairingCard equipment={installation} />
    </>
  );
}
