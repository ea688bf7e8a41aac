import type { ReactNode } from 'react';
import type { WindowPosition } from '../../../house';
import type { RoomControls } from '../../../world/house';
import type { Product } from '../../house-actions';
import type { RoomView } from '../../house-view';
import { Choice, Fault, Menu, degrees } from '../controls';
import { useWorkbench } from '../useWorkbench';
import { DeviceList } from './DeviceList';

const FLOW = { idle: 'Valve shut', open: 'Valve open', heating: 'Heating', cooling: 'Cooling' };
const EMITTER = { radiator: 'Radiator', floor: 'Floor' };
const SENSORS: [Product, string][] = [
  ['sensor', 'Sensor'],
  ['thermostat', 'Wall thermostat'],
  ['contact', 'Window contact'],
];
const VALVES: [Product, string][] = [
  ['danfoss', 'Danfoss valve'],
  ['sonoff', 'Sonoff valve'],
  ['aqara', 'Aqara valve'],
  ['bosch', 'Bosch valve'],
  ['moes', 'Moes valve'],
];

interface Props {
  serial: string;
  room: RoomView;
}

function Dial({ serial, room: { name, dial } }: Props): ReactNode {
  const { act } = useWorkbench();
  if (!dial) return <small className="dial">A plain sensor, with no dial</small>;

  const turn = (by: number, label: string, sign: string): ReactNode => (
    <button
      aria-label={label}
      disabled={dial.locked}
      onClick={() => act('turnDial', { serial, room: name, by })}
    >
      {sign}
    </button>
  );
  const kind = dial.onWall ? 'Wall dial' : 'Valve dial';
  return (
    <div className="dial">
      <small>{dial.locked ? 'Locked' : kind}</small>
      {turn(-dial.step, 'Turn the dial down', '−')}
      <strong>{degrees(dial.setpoint)}</strong>
      {turn(dial.step, 'Turn the dial up', '+')}
    </div>
  );
}

export function RoomTile({ serial, room }: Props): ReactNode {
  const { act } = useWorkbench();
  const set = (controls: Partial<RoomControls>): unknown =>
    act('setRoom', { serial, room: room.name, controls });
  const hasRadiator = room.emitters.some(({ hasHead }) => hasHead);

  return (
    <article aria-label={room.name} className={room.window === 'closed' ? undefined : 'airing'}>
      <div>
        <div className="row spread">
          <h3>{room.name}</h3>
          <span className={`badge ${room.flow}`}>{FLOW[room.flow]}</span>
        </div>
        <div className="row spread">
          <span className="figure" title="The true air temperature. The sensor lags behind it.">
            {degrees(room.airTemp, 2)}
          </span>
          <small className="outputs">
            {room.emitters.map(({ kind, output }, index) => (
              <span key={index}>
                {EMITTER[kind]} at {Math.round(Math.abs(output) * 100)}%
              </span>
            ))}
          </small>
        </div>
      </div>
      <Dial serial={serial} room={room} />
      <div>
        <small>Window</small>
        <Choice<WindowPosition>
          label="Window"
          options={[
            ['closed', 'Shut'],
            ['tilted', 'Tilted'],
            ['wide', 'Wide'],
          ]}
          value={room.window}
          onChange={(window) => set({ window })}
        />
      </div>
      <div className="faults">
        {(['shut', 'open'] as const).map((way) => (
          <Fault
            key={way}
            label={`Jam valve ${way}`}
            on={room.jammed === way}
            onChange={(on) => set({ jammed: on ? way : null })}
          />
        ))}
      </div>
      <DeviceList serial={serial} devices={room.devices}>
        <Menu
          label="Add a device"
          options={hasRadiator ? [...SENSORS, ...VALVES] : SENSORS}
          onChange={(product) => act('addDevice', { serial, room: room.name, product })}
        />
      </DeviceList>
    </article>
  );
}
