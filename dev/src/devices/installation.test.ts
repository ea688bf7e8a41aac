import { HOUR, MINUTE, SECOND } from '@roomtide/core/time';
import { describe, expect, it } from 'vitest';
import { VALVE_MAKES, randomHouse, steadyWeather } from '../house';
import { Accepted } from './accepted';
import { Installation, newInstallation } from './installation';

const NOON = Date.UTC(2026, 0, 5, 11);
const [VALVE, SENSOR] = ['Office valve', 'Office sensor'];

function office(valves, sensorStep = 0.5) {
  const house = randomHouse(1, { emitter: 'radiator', kinds: ['office'], valves, sensorStep });
  Object.assign(house.rooms[0], { habits: [], hasContact: true });
  const installation = new Installation(newInstallation(house, NOON), steadyWeather(0));
  const { bridge, building } = installation;
  const heard = [];
  bridge.listen((topic, payload) => heard.push([topic, payload]));
  bridge.start();
  const all = (name) => heard.filter(([topic]) => topic === name).map(([, payload]) => payload);
  return {
    installation,
    bridge,
    room: building.rooms[0].state,
    all,
    last: (name) => all(name).at(-1),
    set: (name, payload) => bridge.receive(`${name}/set`, payload),
    wait: (span) => installation.advanceTo(installation.now + span),
  };
}

describe('a radiator valve', () => {
  it.each(VALVE_MAKES)('by %s says only what its definition exposes', (make) => {
    for (const { saved, model } of office(make).installation.devices) {
      const exposed = JSON.stringify(Accepted.by(model.model).listing);
      const said = Object.keys(saved.cache).filter((key) => key !== 'linkquality');
      expect(said.filter((key) => !exposed.includes(`"property":"${key}"`))).toEqual([]);
    }
  });

  it('leaves its room cold on its own head, and not while it is fed the room temperature', () => {
    const settled = (isFed) => {
      const { set, wait, room } = office('danfoss');
      set('Boiler', { state: 'ON' });
      set(VALVE, { occupied_heating_setpoint: 21, radiator_covered: isFed });
      for (let step = 0; step < 144; step++) {
        if (isFed) set(VALVE, { external_measured_room_sensor: Math.round(room.air * 100) });
        wait(10 * MINUTE);
      }
      return room.air;
    };
    expect(settled(false)).toBeLessThan(20.2);
    expect(settled(true)).toBeCloseTo(21, 0);
  });

  it('takes nothing outside its definition', () => {
    const { set, last, bridge } = office('moes');
    set(VALVE, {
      occupied_heating_setpoint: 22,
      current_heating_setpoint: 22.5,
      system_mode: 'off',
    });
    expect(bridge.refused.size).toBe(3);
    expect(last(VALVE).current_heating_setpoint).toBe(20);
  });

  it.each([
    [{ missesCommand: true }, 17, 20],
    [{ rounding: true }, 22.5, 23],
  ])('with %o has %d echoed, and then says %d', (faults, sent, kept) => {
    const { installation, set, wait, all, last } = office('danfoss');
    installation.setFaults(VALVE, faults);
    set(VALVE, { occupied_heating_setpoint: sent });
    wait(MINUTE);
    expect(all(VALVE)[1].occupied_heating_setpoint).toBe(sent);
    expect(last(VALVE).occupied_heating_setpoint).toBe(kept);
  });

  it.each(['offline', 'rejecting'])('that is %s has no command echoed', (fault) => {
    const { installation, set, all, last } = office('sonoff');
    installation.setFaults(VALVE, { [fault]: true });
    set(VALVE, { occupied_heating_setpoint: 25 });
    expect(all(VALVE)).toHaveLength(1);
    expect(last('bridge/logging').message).toContain('failed');
  });
});

it('repeats a cached temperature whenever a sensor has something else to say', () => {
  const { wait, all, room } = office('actuators', Infinity);
  room.heldWindow = 'wide';
  wait(59 * MINUTE);
  expect(all(SENSOR).length).toBeGreaterThan(1);
  expect(new Set(all(SENSOR).map(({ temperature }) => temperature))).toEqual(new Set([20]));
  wait(MINUTE);
  expect(all(SENSOR).at(-1).temperature).toBeLessThan(15);
});

it('opens a thermal actuator in three minutes, and lets a timed ON expire', () => {
  const { set, wait, room, last } = office('actuators');
  set('Manifold', { state_l1: 'ON', on_time: 600 });
  wait(MINUTE);
  expect(room.openings).toEqual([0]);
  wait(2 * MINUTE);
  expect(room.openings).toEqual([1]);
  wait(HOUR);
  expect([room.openings[0], last('Manifold').state_l1]).toEqual([0, 'OFF']);
});

it('pairs a device only while the network is open, renames it and removes it', () => {
  const { installation, bridge, wait, last } = office('actuators');
  const { address } = installation.fit({ kind: 'sensor', room: 0 }).saved;
  const listed = () => last('bridge/devices').find((one) => one.ieee_address === address);
  wait(MINUTE);
  expect(listed()).toBeUndefined();

  bridge.receive('bridge/request/permit_join', { time: 60 });
  wait(SECOND);
  expect(listed().interview_state).toBe('IN_PROGRESS');
  wait(MINUTE);
  expect(listed().definition.model).toBe('SNZB-02D');
  expect(last('bridge/info').permit_join).toBe(false);

  bridge.receive('bridge/request/device/rename', { from: address, to: 'Desk' });
  expect(listed().friendly_name).toBe('Desk');
  bridge.receive('bridge/request/device/remove', { id: address });
  expect(last('bridge/response/device/remove').status).toBe('error');
  bridge.receive('bridge/request/device/remove', { id: address, force: true });
  expect(listed()).toBeUndefined();
});
