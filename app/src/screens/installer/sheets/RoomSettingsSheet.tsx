import {
  HUMIDITY_LIMITS,
  LIMITS,
  windowSensitivitySchema,
  type Installation,
  type InstalledRoom,
  type RoomSettings,
} from '@roomtide/core/contract';
import { hasDial } from '@roomtide/core/layout';
import { clampTarget, FROST_FLOOR } from '@roomtide/core/schedule';
import { suddenDropSize } from '@roomtide/core/window';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { request } from '../../../api/client';
import { useInstallerAction } from '../../../api/installer';
import { Chips, Field, ListGroup, Sheet, Stepper, SwitchRow } from '../../../components';
import {
  capitalise,
  formatNames,
  formatPercent,
  formatTemp,
  formatTempShort,
  ROOM_ICONS,
  SEASONS,
} from '../../../format';
import { EmitterChips, mayHaveFloor } from '../../devices/EmitterChips';
import { channelsOf } from '../channel-words';
import { closeWith } from './close-with';
import { RemoveRoomButton } from './RemoveRoomButton';
import { SaveButton } from './SaveButton';

const SENSITIVITIES = windowSensitivitySchema.options.map((value) => ({
  value,
  label: capitalise(value),
}));
const LIMIT = { step: LIMITS.targetStep, format: formatTemp };

interface RoomSettingsSheetProps {
  installation: Installation;
  room: InstalledRoom;
  onClose: () => void;
}

export function RoomSettingsSheet({
  installation,
  room,
  onClose,
}: RoomSettingsSheetProps): ReactNode {
  // Only what was touched is sent, so that two installers do not undo each other's changes.
  const [edits, setEdits] = useState<Partial<RoomSettings>>({});
  const save = useInstallerAction(installation.homeId, () =>
    request('setRoomSettings', { params: { id: room.id }, body: edits }),
  );
  const edit = (more: Partial<RoomSettings>): void => setEdits({ ...edits, ...more });
  const shown = { ...room, ...edits };
  const changed = (Object.keys(edits) as (keyof RoomSettings)[]).some(
    (key) => edits[key] !== room[key],
  );
  const devices = installation.devices.filter(({ roomId }) => roomId === room.id);
  const locking = devices.filter(({ abilities }) => abilities.includes('child_lock'));
  const lockless = devices
    .filter((one) => hasDial(one) && !locking.includes(one))
    .map(({ name }) => name);
  const isEmpty = installation.channels.every(({ roomId }) => roomId !== room.id);
  const floor = formatTempShort(clampTarget(FROST_FLOOR, shown));

  return (
    <Sheet
      icon={ROOM_ICONS[room.icon].icon}
      title={room.name}
      subtitle={`${channelsOf(installation, room.id)} · ${room.activeState} now`}
      onClose={onClose}
    >
      <ListGroup>
        <SwitchRow
          icon={SEASONS.heating.icon}
          tone="heating"
          title="Heating allowed"
          subtitle={`Off still keeps ${installation.systemMode === 'heating' ? floor : 'frost away'}`}
          value={shown.allowHeating}
          onChange={(allowHeating) => edit({ allowHeating })}
        />
        <SwitchRow
          icon={SEASONS.cooling.icon}
          tone="cooling"
          title="Cooling allowed"
          subtitle="Best off in humid rooms"
          value={shown.allowCooling}
          onChange={(allowCooling) => edit({ allowCooling })}
        />
        <Stepper
          {...LIMIT}
          label="Minimum target"
          subtitle={`For ${installation.systemMode}`}
          value={shown.minTarget}
          min={LIMITS.minTarget}
          max={shown.maxTarget}
          onChange={(minTarget) => edit({ minTarget })}
        />
        <Stepper
          {...LIMIT}
          label="Maximum target"
          subtitle={`For ${installation.systemMode}`}
          value={shown.maxTarget}
          min={shown.minTarget}
          max={LIMITS.maxTarget}
          onChange={(maxTarget) => edit({ maxTarget })}
        />
        {shown.allowCooling && mayHaveFloor(devices) && (
          <Stepper
            label="Humidity limit"
            subtitle="Cooling pauses here"
            value={shown.humidityLimit}
            {...HUMIDITY_LIMITS}
            step={5}
            format={formatPercent}
            onChange={(humidityLimit) => edit({ humidityLimit })}
          />
        )}
        {(locking.length > 0 || room.childLock) && (
          <SwitchRow
            icon={LockKeyhole}
            title="Child lock"
            subtitle={
              lockless.length > 0 ? `Not on ${formatNames(lockless)}` : 'Its dials cannot be turned'
            }
            value={shown.childLock}
            onChange={(childLock) => edit({ childLock })}
          />
        )}
      </ListGroup>
      {mayHaveFloor(devices) && (
        <EmitterChips
          roomName={room.name}
          value={shown.emitter}
          onChange={(emitter) => edit({ emitter })}
        />
      )}
      <Field
        label="Window sensitivity"
        hint={`A drop of ${formatTemp(suddenDropSize(shown.windowSensitivity))} within 5 minutes counts as an open window.`}
      >
        <Chips
          label="Window sensitivity"
          options={SENSITIVITIES}
          value={shown.windowSensitivity}
          onChange={(windowSensitivity) => edit({ windowSensitivity })}
        />
      </Field>
      <SaveButton
        action={save}
        label="Save settings"
        disabled={!changed}
        onPress={() => save.mutate(undefined, closeWith('Settings saved', onClose))}
      />
      {installation.isOwner && isEmpty && (
        <RemoveRoomButton homeId={installation.homeId} room={room} />
      )}
    </Sheet>
  );
}
