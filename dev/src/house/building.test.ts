import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { expect, it } from 'vitest';
import { Building, settledBuilding } from './building';
import { randomHouse } from './houses';
import { createWeather, steadyWeather } from './weather';

const NEW_YEAR = Date.UTC(2026, 0, 1);
const HOUSE = randomHouse(1, { emitter: 'radiator' });
const sum = (values) => values.reduce((total, value) => total + value);

function live(span, operate, { house = HOUSE, weather = steadyWeather(0) } = {}) {
  const building = new Building(house, settledBuilding(house, NEW_YEAR, 20), weather);
  for (let at = NEW_YEAR + MINUTE; at <= NEW_YEAR + span; at += MINUTE) {
    operate(building.state);
    building.stepTo(at);
  }
  return building.state;
}

function holdAt20(state) {
  for (const room of state.rooms) room.openings = [room.sensor < 20 ? 1 : 0];
  state.boilerCalled = state.rooms.some(({ openings }) => openings[0] > 0);
}

it('accounts for every joule of a month, in the rooms and on the meter', () => {
  const { rooms, plant } = live(30 * DAY, holdAt20, { weather: createWeather(1) });
  for (const [index, { air, mass, emitted, gained, lost, fromNeighbours }] of rooms.entries()) {
    const { airCapacity, massCapacity } = HOUSE.rooms[index].parameters;
    const stored = airCapacity * (air - 20) + massCapacity * (mass - 20);
    expect((emitted + gained + fromNeighbours - stored) / lost).toBeCloseTo(1, 9);
  }
  expect(sum(rooms.map((room) => room.fromNeighbours))).toBeCloseTo(0, 2);
  const useful = sum(rooms.map((room) => room.emitted)) / 3.6e6 / plant.used.heating;
  expect(useful).toBeGreaterThan(0.75);
  expect(useful).toBeLessThan(HOUSE.plant.efficiency);
});

it('gives no heat through open valves while the boiler is off, and still burns gas for the taps', () => {
  const { rooms, plant } = live(DAY, (state) =>
    state.rooms.forEach((room) => room.openings.fill(1)),
  );
  expect(rooms.map(({ emitted, flowSeconds }) => emitted + flowSeconds)).toEqual([
    0, 0, 0, 0, 0, 0,
  ]);
  expect(plant.used.heating).toBe(0);
  expect(plant.used.hotWater).toBeGreaterThan(1);
});

it('counts the time that the boiler runs against shut valves', () => {
  const { plant } = live(HOUR, (state) => (state.boilerCalled = true));
  expect(plant).toMatchObject({ starts: 1, blockedSeconds: 3600 });
});

it('warms an unheated room from its neighbours', () => {
  const leaveOneCold = (state) => {
    holdAt20(state);
    state.rooms[2].openings.fill(0);
  };
  const joined = live(5 * DAY, leaveOneCold).rooms[2].air;
  const apart = live(5 * DAY, leaveOneCold, { house: { ...HOUSE, walls: [] } }).rooms[2].air;
  expect(joined).toBeGreaterThan(apart + 4);
});
