import { unitOf } from '@roomtide/core/contract';
import { isInUse } from '@roomtide/core/layout';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { request } from '../../../api/client';
import { useInstallerAction } from '../../../api/installer';
import { confirm } from '../../../components';
import { lossWithout } from '../channel-words';
import { closeWith } from './close-with';
import type { DeviceFormProps } from './DeviceSheet';
import { SaveButton } from './SaveButton';

export function RemoveDeviceButton({ installation, device, onClose }: DeviceFormProps): ReactNode {
  const id = installation.homeId;
  const removal = useInstallerAction(id, () =>
    request('removeDevice', { params: { id, deviceId: device.id } }),
  );
  const isPaired = device.membership === 'joined';
  const siblings = installation.devices.filter(
    (other) => isPaired && other !== device && unitOf(other.id) === unitOf(device.id),
  );

  async function remove(): Promise<void> {
    const loss = lossWithout(installation, device);
    const consequences = [
      loss && `${loss.title}.`,
      isPaired
        ? 'The device leaves the Zigbee network, and has to be paired again before it can be used.'
        : 'It gives up its place.',
      siblings.length > 0 && `All ${siblings.length + 1} outputs of the unit go together.`,
    ];
    const sure = await confirm({
      icon: Trash,
      title: `Remove ${device.name}?`,
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: 'Remove it',
      destructive: true,
    });
    if (sure) removal.mutate(undefined, closeWith(`${device.name} removed`, onClose));
  }

  if (siblings.some(isInUse)) return null;
  return (
    <SaveButton
      action={removal}
      variant="outline"
      tone="danger"
      icon={Trash}
      label="Remove device"
      onPress={remove}
    />
  );
}
