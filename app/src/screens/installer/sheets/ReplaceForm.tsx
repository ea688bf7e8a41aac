import { canReplace } from '@roomtide/core/layout';
import { useState, type ReactNode } from 'react';
import { request } from '../../../api/client';
import { useInstallerAction } from '../../../api/installer';
import { Text } from '../../../components';
import { closeWith } from './close-with';
import type { DeviceFormProps } from './DeviceSheet';
import { SaveButton } from './SaveButton';
import { SpareDevices } from './SpareDevices';

export function ReplaceForm({ installation, device, onClose }: DeviceFormProps): ReactNode {
  const id = installation.homeId;
  const [successorId, setSuccessorId] = useState('');
  const replacement = useInstallerAction(id, () =>
    request('replaceDevice', { params: { id, deviceId: device.id }, body: { successorId } }),
  );
  return (
    <>
      <Text variant="small">
        Which device takes its place?
        {device.roomId && ' The room keeps its history, schedule and settings.'}
      </Text>
      <SpareDevices
        installation={installation}
        fits={(spare) => canReplace(device, spare)}
        value={successorId}
        onChange={setSuccessorId}
      />
      <SaveButton
        action={replacement}
        label="Replace device"
        disabled={!successorId}
        onPress={() => replacement.mutate(undefined, closeWith(`${device.name} replaced`, onClose))}
      />
    </>
  );
}
