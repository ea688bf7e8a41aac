import { LIMITS, type Room } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { ListGroup, Stepper } from '../../components';
import { formatTemp } from '../../format';

interface ManualTargetStepperProps {
  room: Room;
  value: number;
  onChange: (temp: number) => void;
}

/** What a room is kept at once it has no schedule. */
export function ManualTargetStepper({ room, ...control }: ManualTargetStepperProps): ReactNode {
  return (
    <ListGroup>
      <Stepper
        label="Day and night"
        spokenLabel={`temperature of ${room.name}`}
        min={room.minTarget}
        max={room.maxTarget}
        step={LIMITS.targetStep}
        format={formatTemp}
        {...control}
      />
    </ListGroup>
  );
}
