import {
  MAX_SENSOR_OFFSET,
  nameSchema,
  type DeviceEdit,
  type HomeDevice,
  type Installation,
} from '@roomtide/core/contract';
import { isInUse, isThermometer } from '@roomtide/core/layout';
import { roundTo } from '@roomtide/core/rounding';
import MapPin from 'lucide-react-native/icons/map-pin';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactNode } from 'react';
import { useChangeDevice } from '../../../api/installer';
import {
  Badge,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Sheet,
  Stepper,
  SwitchRow,
  TextField,
} from '../../../components';
import { capitalise, formatTemp } from '../../../format';
import { useNow } from '../../../store/useNow';
import { batteryBadge, DEVICE_ICONS, signalBadge } from '../../../format/devices';
import { ROLES, UNUSABLE_REASONS, whatItIs } from '../../devices/device-words';
import { IdentifyCard } from '../../devices/IdentifyCard';
import { seenWords } from '../channel-words';
import { closeWith } from './close-with';
import { PlaceForm } from './PlaceForm';
import { RemoveDeviceButton } from './RemoveDeviceButton';
import { ReplaceForm } from './ReplaceForm';
import { SaveButton } from './SaveButton';

export interface DeviceFormProps {
  installation: Installation;
  device: HomeDevice;
  onClose: () => void;
}

type Task = 'move' | 'replace';

function LinkBadges({ status }: { status: NonNullable<HomeDevice['status']> }): ReactNode {
  return (
    <Row wrap gap="xs">
      {[signalBadge(status), batteryBadge(status)].map(
        (badge) => badge && <Badge key={badge.label} {...badge} />,
      )}
      <Badge label={capitalise(seenWords(status, useNow()))} />
    </Row>
  );
}

function Settings({
  installation,
  device,
  onClose,
  start,
}: DeviceFormProps & { start: (task: Task) => void }): ReactNode {
  const [edits, setEdits] = useState<Omit<DeviceEdit, 'place'>>({});
  const save = useChangeDevice(installation.homeId);
  const shown = { ...device, ...edits };
  const changed = (Object.keys(edits) as (keyof typeof edits)[]).some(
    (key) => shown[key] !== device[key],
  );
  const nameError =
    edits.name === undefined
      ? undefined
      : nameSchema.safeParse(edits.name).error?.issues[0]?.message;
  const room = installation.rooms.find(({ id }) => id === device.roomId);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={MapPin}
          title="Move"
          value={room?.name ?? ROLES[device.role ?? 'unused'].label}
          disabled={changed}
          onPress={() => start('move')}
        />
        <ListRow
          icon={Replace}
          title="Replace"
          disabled={changed}
          onPress={() => start('replace')}
        />
        {isThermometer(device) && (
          <Stepper
            label="Offset"
            subtitle="Added to its reading"
            value={shown.offset}
            min={-MAX_SENSOR_OFFSET}
            max={MAX_SENSOR_OFFSET}
            step={0.1}
            format={(offset) => `${offset > 0 ? '+' : ''}${formatTemp(offset)}`}
            onChange={(offset) => setEdits({ ...edits, offset: roundTo(offset, 1) })}
          />
        )}
        {device.kind === 'relay' && room && (
          <SwitchRow
            title="Normally open"
            subtitle="For an actuator marked NO, which shuts when it has power"
            value={shown.normallyOpen}
            onChange={(normallyOpen) => setEdits({ ...edits, normallyOpen })}
          />
        )}
        {device.kind === 'thermostat' && (
          <SwitchRow
            title="Switches the heating"
            subtitle="Off where it is only a dial, with nothing wired to it"
            value={!shown.dialOnly}
            onChange={(switches) => setEdits({ ...edits, dialOnly: !switches })}
          />
        )}
      </ListGroup>
      <TextField
        label="Name"
        autoComplete="off"
        error={nameError}
        value={shown.name}
        onChangeText={(name) => setEdits({ ...edits, name })}
      />
      <SaveButton
        action={save}
        label="Save settings"
        disabled={!changed || nameError !== undefined}
        onPress={() =>
          save.mutate({ deviceId: device.id, ...edits }, closeWith('Settings saved', onClose))
        }
      />
    </>
  );
}

export function DeviceSheet(props: DeviceFormProps): ReactNode {
  const { installation, device, onClose } = props;
  const [task, setTask] = useState<Task>();
  // Fixed at opening, so that the form is still there to close the sheet once the device has its place.
  const [wasInUse] = useState(isInUse(device));

  return (
    <Sheet
      icon={DEVICE_ICONS[device.kind]}
      title={device.name}
      subtitle={whatItIs(device)}
      onClose={onClose}
    >
      {task === 'move' && <PlaceForm {...props} />}
      {task === 'replace' && <ReplaceForm {...props} />}
      {!task && device.unusableReason && (
        <Notice tone="warning" message={UNUSABLE_REASONS[device.unusableReason]} />
      )}
      {!task && !device.unusableReason && (
        <>
          {device.status && <LinkBadges status={device.status} />}
          <IdentifyCard equipment={installation} device={device} />
          {wasInUse ? <Settings {...props} start={setTask} /> : <PlaceForm {...props} />}
        </>
      )}
      {!task && device.membership !== 'leaving' && <RemoveDeviceButton {...props} />}
    </Sheet>
  );
}
