import type { ReactNode } from 'react';
import { Choice, Fault, Panel, degrees } from '../controls';
import { useWorkbench } from '../useWorkbench';

const FIXED_TEMPS = [-12, -4, 10, 32];

export function WeatherPanel(): ReactNode {
  const { state, act } = useWorkbench();
  const { temp, fixedTemp, feedDown } = state.weather;
  return (
    <Panel title="Weather" aside={<span className="figure">{degrees(temp)}</span>}>
      <Choice<number | null>
        label="Outdoor temperature"
        options={[
          [null, 'Natural'],
          ...FIXED_TEMPS.map((each): [number, string] => [each, degrees(each, 0)]),
        ]}
        value={fixedTemp}
        onChange={(value) => act('setWeather', { fixedTemp: value })}
      />
      <div className="row">
        <Fault
          label="Take the forecast feed down"
          on={feedDown}
          onChange={(on) => act('setWeather', { feedDown: on })}
        />
      </div>
    </Panel>
  );
}
