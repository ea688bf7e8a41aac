import type { RoomFacts } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { and, eq, lte, not, type SQL, sql } from 'drizzle-orm';
import { prepared } from '../../database/connection';
import { type Duty, earliest } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { commands, type RoomRow, type TargetChange } from '../../models/rooms';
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

/** A turn of a wall dial can overtake a command that is waiting for its confirmation. */
function isOvertaken({ targetMadeAt = Infinity }: TargetChange, room: RoomRow): boolean {
  return targetMadeAt < (room.targetMadeAt ?? 0);
}

/** By id, each room with pending commands as it will be if they are confirmed, and the last deadline. */
export async function roomsWithCommands(
  change: HomeChange,
): Promise<Map<string, { room: RoomRow; deadline: number }>> {
  const { tx, home } = change;
  const pending =
    home.deadlines.commands === undefined
      ? []
      : await pendingCommands(tx).execute({ homeId: home.id });
  const commanded = new Map<string, { room: RoomRow; deadline: number }>();
  for (const { roomId, change: asked, deadline } of pending) {
    const room = commanded.get(roomId)?.room ?? change.rooms.find(({ id }) => id === roomId);
    if (room && !isOvertaken(asked, room))
      commanded.set(roomId, { room: { ...room, ...asked }, deadline });
  }
  return commanded;
}

/** Whether the room's target has been chosen, or a mode has started, since a change was made. */
export async function isSuperseded(
  change: HomeChange,
  room: RoomRow,
  { modes }: RoomFacts,
  madeAt: number,
): Promise<boolean> {
  const latest = (await roomsWithCommands(change)).get(room.id)?.room ?? room;
  return (
    madeAt < (latest.targetMadeAt ?? 0) ||
    modes.some(({ type, startAt }) => type !== 'home' && madeAt < startAt && startAt <= change.now)
  );
}

export async function confirmCommands(change: HomeChange, version: number): Promise<void> {
  if (change.home.deadlines.commands === undefined) return;
  const confirmed = await confirmUpTo(change.tx).execute({ homeId: change.home.id, version });
  for (const command of confirmed.sort((a, b) => a.planVersion - b.planVersion)) {
    const room = change.room(command.roomId);
    if (!isOvertaken(command.change, room)) applyTargetChange(change, room, command.change);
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
