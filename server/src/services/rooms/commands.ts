import { MINUTE } from '@roomtide/core/time';
import { and, eq, lte, not, type SQL, sql } from 'drizzle-orm';
import { prepared } from '../../database/connection';
import { type Duty, earliest } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { commands, type RoomRow } from '../../models/rooms';
import { applyTargetChange } from './holds';

/** A confirmed command stays this long, for a waiting request that missed the signal. */
const KEEP_CONFIRMED = MINUTE;

const isPending = and(eq(commands.homeId, sql.placeholder('homeId')), not(commands.confirmed));

const pendingCommands = prepared((tx) =>
  tx
    .select()
    .from(commands)
    .where(isPending)
    .orderBy(commands.planVersion)
    .prepare('pending_commands'),
);

const confirmUpTo = prepared((tx) =>
  tx
    .update(commands)
    .set({ confirmed: true })
    .where(and(isPending, lte(commands.planVersion, sql.placeholder('version'))))
    .returning()
    .prepare('confirm_commands'),
);

/** The rooms as they will be if the station confirms every pending command. */
export async function roomsWithCommands({ tx, home, rooms }: HomeChange): Promise<RoomRow[]> {
  if (home.deadlines.commands === undefined) return rooms;
  const pending = await pendingCommands(tx).execute({ homeId: home.id });
  return rooms.map((room) =>
    pending.reduce(
      (edited, { roomId, change }) => (roomId === room.id ? { ...edited, ...change } : edited),
      room,
    ),
  );
}

export async function confirmCommands(change: HomeChange, version: number): Promise<void> {
  if (change.home.deadlines.commands === undefined) return;
  const confirmed = await confirmUpTo(change.tx).execute({ homeId: change.home.id, version });
  for (const command of confirmed.sort((a, b) => a.planVersion - b.planVersion)) {
    applyTargetChange(change, change.room(command.roomId), command.change);
    change.signal({ kind: 'command', commandId: command.id, confirmed: true });
  }
}

/** Withdraws the pending commands that match, or all of the home's. */
export async function withdrawCommands(change: HomeChange, which?: SQL): Promise<void> {
  const withdrawn = await change.tx
    .delete(commands)
    .where(and(eq(commands.homeId, change.home.id), not(commands.confirmed), which))
    .returning({ id: commands.id });
  for (const { id } of withdrawn) {
    change.signal({ kind: 'command', commandId: id, confirmed: false });
    change.renewPlan();
  }
}

/** Times out commands whose own process died while it waited. */
export const commandsDuty: Duty = {
  async settle(change) {
    const { tx, home, now } = change;
    const ofHome = eq(commands.homeId, home.id);
    await tx
      .delete(commands)
      .where(and(ofHome, commands.confirmed, lte(commands.deadline, now - KEEP_CONFIRMED)));
    await withdrawCommands(change, lte(commands.deadline, now));
    const remaining = await tx.select().from(commands).where(ofHome);
    return earliest(
      remaining.map(({ confirmed, deadline }) => deadline + (confirmed ? KEEP_CONFIRMED : 0)),
    );
  },
};
