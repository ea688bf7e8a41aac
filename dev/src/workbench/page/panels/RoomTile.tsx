import { LIMITS } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import type { WindowPosition } from '../../../house';
import type { RoomControls } from '../../../world/live-room';
import type { RoomView } from '../../state';
import { Choice, Fault, degrees } from '../controls';
import { useWorkbench } from '../useWorkbench';

const VALVE = { idle: 'Valve shut', heating: 'Heating', cooling: 'Cooling' };
const EMITTER = { radiator: 'Radiator', floor: 'Floor' };
const FAULTS = [
  ['sensorUnplugged', 'Unplug sensor'],
  ['batteryLow', 'Drain battery'],
  ['valveStuck', 'Jam valve'],
] as const;

interface Props {
  serial: string;
  room: RoomView;
}

function WallDial({ serial, room }: Props): ReactNode {
  const { act } = useWorkbench();
  if (!room.hasDial) return <small className="dial">A plain sensor, with no dial</small>;

  const turn = (step: number, label: string, sign: string): ReactNode => (
    <button
      aria-label={label}
      onClick={() => act('turnDial', { serial, room: room.key, by: step })}
    >
      {sign}
    </button>
  );
  return (
    <div className="dial">
      <small>Wall dial</small>
      {turn(-LIMITS.targetStep, 'Turn the wall dial down', '−')}
      <strong>{room.shownTarget === null ? 'Off' : degrees(room.shownTarget)}</strong>
      {turn(LIMITS.targetStep, 'Turn the wall dial up', '+')}
    </div>
  );
}

export function RoomTile({ serial, room }: Props): ReactNode {
  const { act } = useWorkbench();
  const set = (controls: Partial<RoomControls>): unknown =>
    act('setRoom', { serial, room: room.key, controls });

  return (
    <article aria-label={room.name} className={room.window === 'closed' ? undefined : 'airing'}>
      <div>
        <div className="row spread">
          <h3>{room.name}</h3>
          <span className={`badge ${room.valve}`}>{VALVE[room.valve]}</span>
        </div>
        <div className="row spread">
          <span className="figure" title="The true air temperature. The sensor lags behind it.">
            {degrees(room.airTemp, 2)}
          </span>
          <small>
            {EMITTER[room.emitter]} at {Math.round(Math.abs(room.output) * 100)}%
          </small>
        </div>
      </div>
      <WallDial serial={serial} room={room} />
      <div>
        <small>Window, {room.hasContact ? 'with a contact' : 'no contact'}</small>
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
        {FAULTS.map(([fault, label]) => (
          <Fault
            key={fault}
            label={label}
            on={room.controls[fault]}
            onChange={(on) => set({ [fault]: on })}
          />
        ))}
      </div>
    </article>
  );
}
