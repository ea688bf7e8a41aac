import { LIMITS } from '@roomtide/core/contract';
import type { UntimedSpan } from '@roomtide/core/schedule';
import type { ReactNode } from 'react';
import { Chips, ListGroup, Stepper } from '../../components';
import { plural } from '../../format';

const USUAL_HOURS = 2;
const UNTIMED: Record<UntimedSpan, string> = {
  untilNextSchedule: 'Until next schedule',
  forADay: 'For a day',
  forGood: 'Until I change it',
};

interface HoldChoiceProps {
  hours: number | null;
  untimed: UntimedSpan;
  holding: boolean;
  disabled: boolean;
  onChange: (hours: number | null) => void;
}

export function HoldChoice({
  hours,
  untimed,
  holding,
  disabled,
  onChange,
}: HoldChoiceProps): ReactNode {
  const offered = hours ?? USUAL_HOURS;
  return (
    <>
      <Chips
        label="How long a change lasts"
        options={[
          { value: null, label: UNTIMED[untimed] },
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
