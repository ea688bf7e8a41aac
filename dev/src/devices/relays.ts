import { clamp } from '@roomtide/core/rounding';
import { SECOND } from '@roomtide/core/time';
import { itemAt, type Building } from '../house';
import { SimulatedDevice, type Payload, type SavedDevice } from './device';
import { MANIFOLD_OUTPUTS, type Outlet } from './fittings';

/** Zigbee2MQTT asks a switch to repeat its state only this often. */
const HEARTBEAT = 65_000 * SECOND;
/** A thermal actuator's wax must warm for a while before the valve begins to move. */
const WAX = { warmsIn: 180, coolsIn: 240, deadShare: 0.35 };

const MANIFOLD_STATES = MANIFOLD_OUTPUTS.map((output) => `state_${output}`);

/** Anything that is switched on and off. An ON may come with the seconds after which it expires. */
export class Relay extends SimulatedDevice {
  constructor(
    saved: SavedDevice,
    building: Building,
    model: string,
    private readonly states = ['state'],
  ) {
    const factory = Object.fromEntries(states.map((state) => [state, 'OFF']));
    super(saved, { model, factory }, building);
  }

  isOn(output = 0): boolean {
    return this.saved.values[itemAt(this.states, output)] === 'ON';
  }

  protected override obey(settings: Payload): void {
    const switched: Payload = {};
    for (const state of this.states) {
      const value = settings[state];
      if (value === undefined) continue;
      const seconds = Number(settings[state.replace('state', 'on_time')] ?? settings.on_time ?? 0);
      this.saved.memory[state] = seconds > 0 ? this.now + seconds * SECOND : 0;
      switched[state] = value;
    }
    super.obey(switched);
  }

  protected work(_seconds: number): void {
    const { memory, faults } = this.saved;
    for (const state of this.states) {
      const expiresAt = memory[state];
      if (faults.powerless || (expiresAt && expiresAt <= this.now)) this.update(state, 'OFF');
    }
    if (this.now < (memory.heartbeatAt ?? 0)) return;
    memory.heartbeatAt = this.now + HEARTBEAT;
    for (const state of this.states) this.report(state);
  }
}

export class BoilerRelay extends Relay {
  constructor(saved: SavedDevice, building: Building) {
    super(saved, building, 'ZBMINIR2');
  }

  protected override work(seconds: number): void {
    super.work(seconds);
    this.building.state.boilerCalled = this.isOn();
  }
}

/** A relay with several outputs, each powering a thermal actuator. */
export class Manifold extends Relay {
  constructor(
    saved: SavedDevice,
    building: Building,
    readonly outlets: Outlet[],
  ) {
    super(saved, building, 'ZB-PSW04', MANIFOLD_STATES);
  }

  protected override work(seconds: number): void {
    super.work(seconds);
    const { memory } = this.saved;
    this.outlets.forEach(({ room, emitter }, output) => {
      const name = itemAt(MANIFOLD_OUTPUTS, output);
      const warming = seconds / (this.isOn(output) ? WAX.warmsIn : -WAX.coolsIn);
      const wax = (memory[name] = clamp((memory[name] ?? 0) + warming, 0, 1));
      const opening = Math.max(0, wax - WAX.deadShare) / (1 - WAX.deadShare);
      itemAt(this.building.rooms, room).moveValve(emitter, opening);
    });
  }
}
