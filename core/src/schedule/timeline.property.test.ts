import fc from 'fast-check';
import { expect, it } from 'vitest';
import { wholeBlocks, type RoomFacts, type Stretch } from '../contract';
import { DAY, HOUR, MINUTE, addDays, timeOf, toIso, zoneOffset } from '../time';
import { WEEKDAYS, currentAndNext, nextLevelChange, timeline } from '.';

const STEP = 15 * MINUTE;
const SPAN = 3 * DAY;
const RUNS = { seed: 2027, numRuns: 200 };

const CLOCK_CHANGES = [
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/Santiago', '2025-04-06'],
  ['America/Santiago', '2025-09-07'],
  ['America/Havana', '2025-11-02'],
  ['America/Nuuk', '2025-03-30'],
  ['Australia/Lord_Howe', '2025-10-05'],
  ['Pacific/Chatham', '2025-04-06'],
  ['Antarctica/Troll', '2025-10-26'],
] as const;

const temp = fc.integer({ min: 10, max: 60 }).map((halves) => halves / 2);
const level = fc.constantFrom('comfort' as const, 'eco' as const);
const ownTemps = fc.record({ comfortHeat: temp, comfortCool: temp }, { requiredKeys: [] });
const orNull = <T>(value: fc.Arbitrary<T>) => fc.option(value, { freq: 2 });
const mostlyTrue = fc.nat(9).map((roll) => roll !== 5);

/** Edges crowd around midnight and the small hours, where clocks change. */
const quarter = fc.oneof(fc.nat(16), fc.integer({ min: 90, max: 96 }), fc.nat(96));
const dayBlocks = fc
  .uniqueArray(fc.tuple(quarter, level, ownTemps), { maxLength: 8, selector: ([edge]) => edge })
  .map((edges) =>
    edges
      .sort(([a], [b]) => a - b)
      .flatMap(([edge, level, temps], index, all) => {
        const next = all[index + 1];
        return next
          ? [
              {
                start: timeOf(edge * 15),
                end: timeOf(next[0] * 15),
                level,
                ...(level === 'comfort' && temps),
              },
            ]
          : [];
      }),
  );
const weekBlocks = fc
  .oneof(
    { weight: 4, arbitrary: fc.array(dayBlocks, { minLength: 7, maxLength: 7 }) },
    level.map((level) => WEEKDAYS.map(() => [{ start: '00:00', end: '24:00', level }])),
  )
  .map((days) => days.flatMap((day, weekday) => day.map((block) => ({ ...block, weekday }))));

const cases = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.nat(192))
  .chain(([[timezone, date], stepsBefore]) => {
    const from = Date.parse(date) + 6 * HOUR - stepsBefore * STEP;
    const instant = fc.integer({ min: -50, max: 200 }).map((steps) => from + steps * STEP);
    const facts: fc.Arbitrary<RoomFacts> = fc.record({
      timezone: fc.constant(timezone),
      systemMode: fc.constantFrom('heating', 'heating', 'cooling'),
      minTarget: fc.constantFrom(5, 10, 18),
      maxTarget: fc.constantFrom(20, 24, 30),
      allowHeating: mostlyTrue,
      allowCooling: mostlyTrue,
      schedule: fc.option(
        fc.record({
          comfortHeat: temp,
          ecoHeat: temp,
          comfortCool: temp,
          ecoCool: temp,
          blocks: weekBlocks,
          exceptions: fc.array(
            fc.record({
              from: fc.constantFrom(addDays(date, -1), date),
              to: fc.constantFrom(date, addDays(date, 1)),
              blocks: dayBlocks,
            }),
            { maxLength: 1 },
          ),
        }),
        { freq: 10 },
      ),
      manualTarget: temp,
      modes: fc.uniqueArray(
        fc
          .record({
            type: fc.constantFrom('home', 'away', 'party', 'holiday'),
            startAt: instant,
            steps: fc.option(fc.integer({ min: 1, max: 60 })),
            setbackTemp: temp,
          })
          .map(({ steps, ...mode }) => ({ ...mode, endAt: steps && mode.startAt + steps * STEP })),
        { maxLength: 2, selector: ({ startAt }) => startAt },
      ),
      hold: orNull(fc.record({ temp, until: instant })),
      windowOpenUntil: orNull(fc.constant(from + 2 * STEP)),
      earlyStart: fc.record({
        coldLeadMinutes: fc.constantFrom(0, 30, 60),
        coldLeadUntil: instant,
        planned: fc.constant([]),
      }),
    });
    return fc.record({ from: fc.constant(from), facts });
  });

/** The rules said another way: walk the clock, and never let its face go backwards. */
function comfortSteps({ schedule, timezone, systemMode }: RoomFacts, from: number, to: number) {
  const steps = new Map<number, number>();
  const field = systemMode === 'heating' ? 'comfortHeat' : 'comfortCool';
  const week = wholeBlocks(schedule?.blocks ?? []);
  const startingOn = (date: string) =>
    schedule?.exceptions.find((one) => one.from <= date && date <= one.to)?.blocks ??
    week.filter(({ weekday }) => weekday === new Date(date).getUTCDay());
  let face = -Infinity;
  for (let at = from - 3 * HOUR; at < to + 2 * HOUR; at += STEP) {
    face = Math.max(face, at + zoneOffset(at, timezone));
    const [date, time] = toIso(face).slice(0, 16).split('T') as [string, string];
    const block =
      startingOn(date).find((b) => b.start <= time && (time < b.end || b.end < b.start)) ??
      startingOn(addDays(date, -1)).find((b) => b.end < b.start && time < b.end);
    if (schedule && block?.level === 'comfort') steps.set(at, block[field] ?? schedule[field]);
  }
  return steps;
}

function wanted(
  facts: RoomFacts,
  comfortAt: Map<number, number>,
  at: number,
): [number | null, string] {
  const heating = facts.systemMode === 'heating';
  const { comfortHeat = 21, ecoHeat = 17, comfortCool = 24, ecoCool = 27 } = facts.schedule ?? {};
  const [comfort, eco, resting] = heating
    ? [comfortHeat, ecoHeat, 7]
    : [comfortCool, ecoCool, null];
  if (!(heating ? facts.allowHeating : facts.allowCooling)) return [resting, 'off'];
  if (at < (facts.windowOpenUntil ?? 0)) return [resting, 'window'];
  if (facts.hold && at < facts.hold.until) return [facts.hold.temp, 'hold'];
  const [mode] = facts.modes.filter((m) => m.startAt <= at).sort((a, b) => b.startAt - a.startAt);
  if (mode && mode.type !== 'home' && at < (mode.endAt ?? Infinity)) {
    const [most, least] = heating ? [Math.max, Math.min] : [Math.min, Math.max];
    const away = facts.schedule ? eco : least(eco, facts.manualTarget);
    const party = most(comfort, (at < mode.startAt + DAY && comfortAt.get(at)) || comfort);
    return [{ holiday: mode.setbackTemp, away, party }[mode.type], mode.type];
  }
  if (!facts.schedule) return [facts.manualTarget, 'manual'];
  const present = comfortAt.get(at);
  const { coldLeadMinutes, coldLeadUntil } = facts.earlyStart;
  for (let soon = at + STEP; heating && soon <= at + coldLeadMinutes * MINUTE; soon += STEP) {
    const coming = comfortAt.get(soon);
    if (!coming || coming === comfortAt.get(soon - STEP)) continue;
    if (soon < coldLeadUntil && coming > (present ?? 0)) return [coming, 'earlyStart'];
    break;
  }
  return present ? [present, 'comfort'] : [eco, 'eco'];
}

it('agrees with walking the clock, through priority, limits and clock changes', () => {
  fc.assert(
    fc.property(cases, ({ facts, from }) => {
      const comfortAt = comfortSteps(facts, from, from + SPAN);
      const expected = [];
      let last = '';
      for (let at = from; at < from + SPAN; at += STEP) {
        const [asked, reason] = wanted(facts, comfortAt, at);
        if (last === `${asked} ${reason}`) continue;
        last = `${asked} ${reason}`;
        const target = asked && Math.max(facts.minTarget, Math.min(facts.maxTarget, asked));
        expected.push({ at, target, reason, limitedFrom: target === asked ? undefined : asked });
      }
      expect(timeline(facts, from, from + SPAN)).toEqual(expected);
    }),
    RUNS,
  );
});

it('gives the same answer whenever it is asked', () => {
  fc.assert(
    fc.property(cases, fc.nat(SPAN), ({ facts, from }, later) => {
      const now = from + later;
      const whole = timeline(facts, from, from + 30 * DAY);
      expect(currentAndNext(facts, now)).toEqual({
        current: { ...whole.findLast(({ at }: Stretch) => at <= now), at: now },
        next: whole.find(({ at }) => at > now) ?? null,
      });
    }),
    RUNS,
  );
});

it('ends an "until next schedule" hold at the first scheduled change, or after 24 h', () => {
  fc.assert(
    fc.property(cases, ({ facts, from }) => {
      const comfortAt = comfortSteps(facts, from, from + 7 * DAY);
      const steps = Array.from({ length: 7 * 96 + 1 }, (_, step) => from + step * STEP);
      const change = steps.find((at) => comfortAt.get(at) !== comfortAt.get(from));
      expect(nextLevelChange(facts, from)).toBe(change ?? from + DAY);
    }),
    { ...RUNS, numRuns: 100 },
  );
});
