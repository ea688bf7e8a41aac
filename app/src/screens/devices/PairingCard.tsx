import type { Equipment, HomeDevice } from '@roomtide/core/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactNode } from 'react';
import { request } from '../../api/client';
import { useInstallerAction } from '../../api/installer';
import { useOnline } from '../../api/useOnline';
import {
  Button,
  Card,
  FieldError,
  Icon,
  IconTile,
  Notice,
  Row,
  Stack,
  Text,
} from '../../components';
import { Countdown } from './Countdown';
import { UNUSABLE_REASONS } from './device-words';

function Arrival({ device: { name, unusableReason } }: { device: HomeDevice }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon
        icon={unusableReason ? CircleAlert : CircleCheck}
        tone={unusableReason ? 'warning' : 'success'}
        size={18}
      />
      <Text variant="small" grow aria-live="polite">
        {name} has joined. {unusableReason && UNUSABLE_REASONS[unusableReason]}
      </Text>
    </Row>
  );
}

interface PairingCardProps {
  equipment: Equipment;
  /** Where pairing is the one thing to do. */
  prominent?: boolean;
}

export function PairingCard({ equipment, prominent }: PairingCardProps): ReactNode {
  const { homeId: id, pairing, networkListed, stationConnected } = equipment;
  const online = useOnline();
  const members = equipment.devices.filter(({ membership }) => membership === 'joined');
  const [knownBefore, setKnownBefore] = useState<string[]>();
  const opening = useInstallerAction(id, async (open: boolean) => {
    await request('setPairing', { params: { id }, body: { open } });
    setKnownBefore(open ? members.map((device) => device.id) : undefined);
  });
  const arrivals = members.filter((device) => knownBefore?.includes(device.id) === false);

  if (!networkListed) return null;
  if (!pairing) {
    return (
      <>
        {knownBefore && arrivals.length === 0 && !opening.isPending && (
          <Notice
            tone="muted"
            title="Nothing has joined"
            message="Put in fresh batteries, bring the device close to the base station, and try again. Its leaflet says which button pairs it."
          />
        )}
        <FieldError message={opening.error?.message} />
        <Button
          label="Pair a device"
          icon={Plus}
          variant={prominent ? 'solid' : 'outline'}
          disabled={!online || !stationConnected}
          loading={opening.isPending}
          onPress={() => opening.mutate(true)}
        />
      </>
    );
  }
  return (
    <Card tone="primary" gap="md">
      <Row gap="md">
        <IconTile icon={Radar} size={44} />
        <Stack grow>
          <Text variant="heading">{pairing.open ? 'Ready to pair' : 'Opening the network'}</Text>
        </Stack>
        {pairing.open && <Countdown until={pairing.until} />}
      </Row>
      <Text variant="small" tone="muted">
        {pairing.open
          ? 'Hold the device’s pairing button until it blinks, usually for 5 to 10 seconds. You can pair several in a row.'
          : 'This takes a moment. If it lasts, check that Zigbee2MQTT is running on the base station.'}
      </Text>
      {arrivals.map((device) => (
        <Arrival key={device.id} device={device} />
      ))}
      <FieldError message={opening.error?.message} />
      <Button
        label="Stop pairing"
        variant="outline"
        size="small"
        disabled={!online}
        loading={opening.isPending}
        onPress={() => opening.mutate(false)}
      />
    </Card>
  );
}
