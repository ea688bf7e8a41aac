import { LIMITS, type DayBlock, type ScheduleTemps } from '@roomtide/core/contract';
import { COMFORT_FIELD } from '@roomtide/core/schedule';
import type { ReactNode } from 'react';
import { ListGroup, Section, Stepper } from '../../../components';
import { SEASONS, formatTemp } from '../../../format';

export type OwnTemps = Pick<DayBlock, 'comfortHeat' | 'comfortCool'>;

interface BlockTemperaturesProps {
  own: OwnTemps;
  schedule: ScheduleTemps;
  onChange: (own: OwnTemps) => void;
}

/** A comfort block's temperature in each season. Stepped back to the schedule's, it follows that. */
export function BlockTemperatures({ own, schedule, onChange }: BlockTemperaturesProps): ReactNode {
  const ranges = {
    heating: { min: schedule.ecoHeat, max: LIMITS.maxTarget },
    cooling: { min: LIMITS.minTarget, max: schedule.ecoCool },
  };
  const reset = { label: 'Reset', onPress: () => onChange({}) };
  return (
    <Section title="Temperature" action={Object.keys(own).length > 0 ? reset : undefined}>
      <ListGroup>
        {(['heating', 'cooling'] as const).map((season) => {
          const field = COMFORT_FIELD[season];
          const { [field]: temp, ...otherSeason } = own;
          return (
            <Stepper
              key={season}
              label={SEASONS[season].label}
              spokenLabel={`this block’s ${season} temperature`}
              subtitle={temp === undefined ? 'As usual' : 'This block only'}
              value={temp ?? schedule[field]}
              onChange={(chosen) =>
                onChange(chosen === schedule[field] ? otherSeason : { ...own, [field]: chosen })
              }
              step={LIMITS.targetStep}
              format={formatTemp}
              {...ranges[season]}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
