import type { Room, RoomDestination, Schedule } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Chips, Field } from '../../../components';
import { ManualTargetStepper } from '../ManualTargetStepper';

export type Departure = Required<RoomDestination> & { room: Room };

interface LeavingRoomProps {
  departure: Departure;
  otherSchedules: Schedule[];
  onChange: (departure: Departure) => void;
}

/** Where a room goes that is taken off the schedule: onto another, or to one temperature. */
export function LeavingRoom({ departure, otherSchedules, onChange }: LeavingRoomProps): ReactNode {
  const { room, scheduleId, manualTarget } = departure;
  const label = `${room.name} then follows`;
  return (
    <>
      <Field label={label}>
        <Chips<string | null>
          label={label}
          options={[
            { value: null, label: 'No schedule' },
            ...otherSchedules.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={scheduleId}
          onChange={(chosen) => onChange({ ...departure, scheduleId: chosen })}
          wrap
        />
      </Field>
      {scheduleId === null && (
        <ManualTargetStepper
          room={room}
          value={manualTarget}
          onChange={(temp) => onChange({ ...departure, manualTarget: temp })}
        />
      )}
    </>
  );
}
