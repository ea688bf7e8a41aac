import { scheduleDraftSchema, storedBlocks, wholeBlocks } from '@roomtide/core/contract';
import {
  changeResult,
  estimateDraft,
  suggest,
  undoneSchedule,
  wasSetBack,
} from '@roomtide/core/insights';
import { DEFAULT_SCHEDULE, blocksOn } from '@roomtide/core/schedule';
import { addDays, weekdayOf } from '@roomtide/core/time';
import { atOnce } from '@roomtide/dev/run/at-once';
import { describe, expect, it } from 'vitest';
import { TODAY, live, percentSaved } from './support/lived-room';
import { roomId, studyOf } from './support/study';

const SCHEDULE = {
  ...DEFAULT_SCHEDULE,
  id: 's',
  revision: 1,
  exceptions: [],
  roomIds: [roomId(0)],
};
const STEADY = live();
const STUDY = studyOf(STEADY);
const suggestionOf = (kind, study = STUDY, schedule = SCHEDULE) =>
  atOnce(suggest(study, [schedule])).find(({ advice }) => advice.kind === kind);
const timesOn = ({ blocks }, weekday) =>
  blocksOn(wholeBlocks(blocks), weekday).map(({ start, end }) => `${start}–${end}`);
const holdingOnThursdays = (from, to, target, sinceDay = -60) =>
  studyOf(
    live({
      set: (day, hour) =>
        day >= sinceDay && hour >= from && hour < to && weekdayOf(addDays(TODAY, day)) === 4
          ? { target, reason: 'hold' }
          : {},
    }),
  );

describe('suggestions', () => {
  it('ranks by saving, and proposes only schedules that can be saved', () => {
    const suggestions = atOnce(suggest(STUDY, [{ ...SCHEDULE, ecoHeat: 20.5 }]));
    expect(suggestions.slice(0, 2).map(({ advice }) => [advice.kind, advice.to])).toEqual([
      ['lowerComfort', 20],
      ['deepenEco', 18.5],
    ]);
    for (const { schedule } of suggestions) {
      expect(scheduleDraftSchema.safeParse(schedule.after).success).toBe(true);
    }
  });

  it('says the same as the editor, and as living with the change', () => {
    const { estimate, schedule } = suggestionOf('lowerComfort');
    expect(atOnce(estimateDraft(STUDY, [SCHEDULE], schedule.after)).percent).toBe(estimate.percent);
    const truth = percentSaved(live({ comfortOn: () => 20 }), STEADY);
    expect(Math.abs(estimate.percent - truth)).toBeLessThan(1);
  });

  it('lowers a block’s own comfort temperature along with the schedule’s', () => {
    const blocks = SCHEDULE.blocks.map((block) => ({
      ...block,
      comfortHeat: block.weekday ? 23 : 18,
    }));
    const { after } = suggestionOf('lowerComfort', STUDY, { ...SCHEDULE, blocks }).schedule;
    expect(after.blocks.slice(0, 2).map(({ comfortHeat }) => comfortHeat)).toEqual([18, 22]);
  });

  it('does not make a damp room colder', () => {
    expect(
      suggestionOf('lowerComfort', studyOf(live({ set: () => ({ humidity: 70 }) }))),
    ).toBeUndefined();
  });

  it('ends comfort earlier only where the room coasts, also past midnight', () => {
    expect(suggestionOf('endEarlier', studyOf(live({ storeHours: 8 })))).toBeUndefined();
    const heavy = studyOf(live({ storeHours: 60 }));
    const blocks = storedBlocks(
      SCHEDULE.blocks.map((block) => ({ ...block, start: '12:00', end: '00:30' })),
    );
    const { advice, schedule } = suggestionOf('endEarlier', heavy, { ...SCHEDULE, blocks });
    expect([advice.minutes, timesOn(schedule.after, 1)]).toEqual([90, ['12:00–23:00']]);
  });

  it('turns a weekly hold into comfort or eco time, but not two of them', () => {
    const thursday = (study) => timesOn(suggestionOf('adoptHold', study).schedule.after, 4);
    expect(thursday(holdingOnThursdays(22, 23.5, 22))).toEqual(['06:00–23:30']);
    expect(thursday(holdingOnThursdays(9, 17, 18))).toEqual(['06:00–09:00', '17:00–22:00']);
    expect(suggestionOf('adoptHold', holdingOnThursdays(9, 17, 18, -14))).toBeUndefined();
  });

  it('mentions long airings while they are a habit, and never short ones', () => {
    const airing = (minutes, untilDay = 0) => {
      const open = { reason: 'window', target: 7, temp: 17 };
      const set = (day, hour) =>
        day < untilDay && hour >= 9 && hour < 9 + minutes / 60 ? open : {};
      return suggestionOf('shortenAiring', studyOf(live({ set })));
    };
    expect(airing(45)).toMatchObject({
      advice: { timesPerWeek: 7, typicalMinutes: 45 },
      schedule: null,
    });
    expect([airing(10), airing(45, -30)]).toEqual([undefined, undefined]);
  });

  it('does not credit a holiday to the change before it', () => {
    const away = studyOf(
      live({ set: (day) => (day > -6 ? { target: 12, reason: 'holiday' } : {}) }),
    );
    expect(atOnce(changeResult(away, SCHEDULE.roomIds, addDays(TODAY, -15))).percent).toBe(0);
  });

  it('estimates a draft in either direction, and nothing for a room that is not learned', () => {
    const estimate = (change, study = STUDY) =>
      atOnce(estimateDraft(study, [SCHEDULE], { ...SCHEDULE, ...change }));
    expect(estimate({}).percent).toBe(0);
    expect(estimate({ comfortHeat: 22 }).high).toBeLessThan(0);
    expect(estimate({ comfortHeat: 20 }, studyOf(live({ fromDay: -5 })))).toBeNull();
  });
});

describe('an applied suggestion', () => {
  const hold = suggestionOf('adoptHold', holdingOnThursdays(22, 23.5, 22));
  const ending = (schedule, weekday, end) => ({
    ...schedule,
    blocks: schedule.blocks.map((block) => (block.weekday === weekday ? { ...block, end } : block)),
  });

  it('can be undone after another day is edited, but not after its own', () => {
    const undone = undoneSchedule(hold, [ending(hold.schedule.after, 1, '20:00')]);
    expect([timesOn(undone, 1), timesOn(undone, 4)]).toEqual([['06:00–20:00'], ['06:00–22:00']]);
    expect(undoneSchedule(hold, [ending(hold.schedule.after, 4, '23:00')])).toBeNull();
  });

  it('counts as undone once it is set back by hand, or beyond', () => {
    const withThursday = (end) => wasSetBack(hold, [ending(hold.schedule.after, 4, end)]);
    expect(['23:30', '23:00', '22:00'].map(withThursday)).toEqual([false, false, true]);
    const lowered = suggestionOf('lowerComfort');
    const withComfort = (comfortHeat) => wasSetBack(lowered, [{ ...SCHEDULE, comfortHeat }]);
    expect([20, 20.5, 21, 22].map(withComfort)).toEqual([false, false, true, true]);
  });
});
