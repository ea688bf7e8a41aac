import { expect, it } from 'vitest';
import type { RoomFacts } from '../contract';
import { DAY, HOUR, MINUTE } from '../time';
import { DEFAULT_SCHEDULE, boostHold, currentAndNext, holdFor, newRoomFacts } from '.';

const NOON = Date.parse('2027-01-11T12:00Z');
const room = (changes: Partial<RoomFacts>): RoomFacts => ({ ...newRoomFacts('UTC'), ...changes });
const held = (temp: number, kind: 'hours' | 'boost' = 'hours') => ({
  hold: { temp, kind, until: NOON + 88 * MINUTE },
});
const cooling = { systemMode: 'cooling' } as const;
const away = { modes: [{ type: 'away' as const, startAt: NOON, endAt: null, setbackTemp: null }] };
const blocks = DEFAULT_SCHEDULE.blocks.map((block) => ({ ...block, comfortHeat: 24 }));

it.each<[string, Partial<RoomFacts>, number]>([
  ['comfort', {}, 23],
  ['comfort in cooling', cooling, 22],
  ['comfort, within the limits', { maxTarget: 22 }, 22],
  ['comfort, over a lower hold', held(16), 23],
  ['a higher hold', held(25), 27],
  ['a hold that waits for a window', { ...held(25), windowOpenUntil: NOON + HOUR }, 27],
  ['a cooler hold in cooling', { ...held(20), ...cooling }, 18],
  ['a block’s own temperature', { schedule: { ...DEFAULT_SCHEDULE, blocks, exceptions: [] } }, 26],
  ['a manual target under Away', { ...away, schedule: null, manualTarget: 24 }, 26],
  ['nothing more, during a Boost', held(27, 'boost'), 27],
])('Boost goes past %s', (_, changes, temp) => {
  expect(boostHold(room(changes), NOON)).toMatchObject({ temp, until: NOON + HOUR, kind: 'boost' });
});

it('changes a hold’s temperature without moving its end', () => {
  const change = { targetTemp: 22.5, holdHours: 2, keepEnd: true };
  expect(holdFor(room(held(22)), NOON, change)).toMatchObject(held(22.5).hold);
  expect(holdFor(room({}), NOON, change)?.until).toBe(NOON + 2 * HOUR);
});

it('makes a change in a room with no schedule a hold only under a mode', () => {
  const change = { targetTemp: 20, holdHours: null };
  expect(holdFor(room({ schedule: null }), NOON, change)).toBeNull();
  expect(holdFor(room({ schedule: null, ...away }), NOON, change)?.until).toBe(NOON + DAY);
});

it.each([
  [{}, 10, 10],
  [{}, 22, 17],
  [cooling, 30, 30],
  [cooling, 22, 27],
])('Away never asks for more than a manual target (%#)', (season, manualTarget, expected) => {
  const facts = room({ ...season, ...away, schedule: null, manualTarget });
  expect(currentAndNext(facts, NOON).current.target).toBe(expected);
});
