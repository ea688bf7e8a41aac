import { emailSchema } from '@roomtide/core/contract';
import { MINUTE, MINUTES_PER_DAY } from '@roomtide/core/time';
import { openSession } from '@roomtide/server/services/auth/sessions';
import { z } from 'zod';
import { moveMember } from '../demo/member-phone';
import { defineAction } from './define-action';
import { houseActions } from './house-actions';

export const actions = {
  signIn: defineAction(z.object({ email: emailSchema }), (world, { email }) =>
    openSession(world, email),
  ),
  advance: defineAction(
    z.object({ minutes: z.int().min(1).max(MINUTES_PER_DAY) }),
    (world, { minutes }) => world.advance(minutes * MINUTE),
  ),
  setWeather: defineAction(
    z
      .object({ fixedTemp: z.number().min(-40).max(50).nullable(), feedDown: z.boolean() })
      .partial(),
    (world, settings) => world.setWeather(settings),
  ),
  moveMember: defineAction(z.object({ inside: z.boolean() }), (world, { inside }) =>
    moveMember(world, inside),
  ),
  speak: defineAction(z.object({ text: z.string().max(500) }), (world, { text }) =>
    world.assistant.hear(text),
  ),
  takeAssistantDown: defineAction(z.object({ down: z.boolean() }), async (world, { down }) => {
    world.assistant.memory.down = down;
  }),
  ...houseActions,
};

export type ActionName = keyof typeof actions;
export type ActionInput<Name extends ActionName> = Parameters<(typeof actions)[Name]>[1];
export type ActionResult<Name extends ActionName> = Awaited<ReturnType<(typeof actions)[Name]>>;
