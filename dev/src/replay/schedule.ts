import {
  dateTimeSchema,
  modeTypeSchema,
  scheduleBlockSchema,
  scheduleTempsSchema,
  systemModeSchema,
  targetTempSchema,
  timezoneSchema,
  type RoomFacts,
} from '@roomtide/core/contract';
import { timeline } from '@roomtide/core/schedule';
import { toIso } from '@roomtide/core/time';
import { z } from 'zod';
import { parseJsonLines } from './json-lines';

const instant = dateTimeSchema.transform((text) => Date.parse(text));

const caseSchema = z
  .object({
    timezone: timezoneSchema,
    systemMode: systemModeSchema,
    from: instant,
    to: instant,
    room: z
      .object({ minTarget: targetTempSchema, maxTarget: targetTempSchema })
      .refine((room) => room.minTarget <= room.maxTarget, 'minTarget is above maxTarget'),
    schedule: scheduleTempsSchema.extend({ blocks: z.array(scheduleBlockSchema) }),
    earlyStartMinutes: z.int().min(0).max(1440).default(0),
    hold: z.object({ temp: targetTempSchema, until: instant }).nullable().default(null),
    windowOpenUntil: instant.nullable().default(null),
    modes: z
      .array(
        z.object({
          type: modeTypeSchema,
          startAt: instant,
          endAt: instant.nullable().default(null),
          setbackTemp: targetTempSchema.nullable().default(null),
        }),
      )
      .default([]),
  })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'Must be after "from"' });

interface TargetChange {
  at: string;
  target: number | null;
}

function targetChanges(input: z.output<typeof caseSchema>): TargetChange[] {
  const { from, to, room, schedule, earlyStartMinutes, ...rest } = input;
  const facts: RoomFacts = {
    ...rest,
    ...room,
    allowHeating: true,
    allowCooling: true,
    schedule: { ...schedule, exceptions: [] },
    manualTarget: room.minTarget,
    earlyStart: { coldLeadMinutes: earlyStartMinutes, coldLeadUntil: Infinity, planned: [] },
  };
  return timeline(facts, from, to)
    .filter(({ target }, index, all) => target !== all[index - 1]?.target)
    .map(({ at, target }) => ({ at: toIso(at), target }));
}

/** Per case, the target at its start and each change of value. */
export function replaySchedule(text: string): TargetChange[][] {
  return parseJsonLines(text, caseSchema).map(targetChanges);
}
