import { LIMITS } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Chips, ListGroup, Stepper } from '../../components';
import { plural } from '../../format';

const USUAL_HOURS = 2;

interface HoldChoiceProps {
  hours: number | null;
  hasSchedule: boolean;
  /** A mode outranks a room's own target, so a change there is a hold and has an end. */
  underMode: boolean;
  holding: boolean;
  disabled: boolean;
  onChange: (hours: number | null) => void;
}

export function HoldChoice({
  hours,
  hasSchedule,
  underMode,
  holding,
  disabled,
  onChange,
}: HoldChoiceProps): ReactNode {
  const offered = hours ?? USUAL_HOURS;
  const unscheduled = underMode ? 'For a day' : 'Until I change it';
  return (
    <>
      <Chips
        label="How long a change lasts"
        options={[
          { value: null, label: hasSchedule ? 'Until next schedule' : unscheduled },
          { value: offered, label: `For ${plural(offered, 'hour')}` },
        ]}
        value={hours}
        disabled={disabled}
        onChange={onChange}
      />
      {hours !== null && (
        <ListGroup>
          <Stepper
            label="Hold for"
            subtitle={holding ? 'From now' : 'Once you turn the dial'}
            spokenLabel="hours to hold"
            value={hours}
            min={1}
            max={LIMITS.maxHoldHours}
            format={(count) => `${count} h`}
            disabled={disabled}
            onChange={onChange}
          />
        </ListGroup>
      )}
    </>
  );
}
