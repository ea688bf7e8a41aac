import { randomUUID } from 'node:crypto';
import { NOT_CONFIRMED_MESSAGE, type Room, type RoomFacts } from '@roomtide/core/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { goFirst } from '../../foundation/right-of-way';
import { roomFacts } from '../../foundation/room-facts';
import { changeHome } from '../../foundation/run-change';
import { loadHomeFacts } from '../../foundation/snapshot';
import { commands, type TargetChange } from '../../models/rooms';
import { conflict, Refusal } from '../../refusal';
import type { Signal } from '../../signals/signal';
import { isSuperseded, withdrawCommands } from './commands';
import { loadRoomView } from './room-view';

interface RoomCommand {
  homeId: string;
  roomId: string;
  /** When the person asked, where the caller says so. */
  madeAt?: string | undefined;
  /** For a caller that cannot wait the usual time. */
  timeoutMs?: number;
  decide(facts: RoomFacts, now: number): TargetChange;
}

const notConfirmed = (): Refusal => new Refusal(504, 'not_confirmed', NOT_CONFIRMED_MESSAGE);

async function place(
  change: HomeChange,
  id: string,
  { homeId, roomId, decide }: RoomCommand,
  timeoutMs: number,
  madeAt: number = change.now,
): Promise<void> {
  const { tx, home, now } = change;
  const room = change.room(roomId);
  if (!home.stationOnline) throw conflict('station_offline', 'The base station is offline');
  if (home.stationOutdated) {
    throw conflict(
      'station_outdated',
      'The base station needs an update before it can take changes',
    );
  }
  const deadline = madeAt + timeoutMs;
  // Its sender has stopped waiting, and has told the person that nothing changed.
  if (deadline <= now) throw notConfirmed();
  const facts = roomFacts(await loadHomeFacts(tx, home), room);
  if (await isSuperseded(change, room, facts, madeAt)) {
    throw conflict('superseded', 'A newer change has replaced this one');
  }
  await tx.insert(commands).values({
    id,
    homeId,
    roomId,
    change: { ...decide(facts, now), targetMadeAt: madeAt },
    planVersion: change.station.planVersion + 1,
    deadline,
  });
  change.wake('commands', deadline);
  change.renewPlan();
}

/** Withdraws the command, unless the station's acknowledgement got the home's lock first. */
async function confirmedInTime(change: HomeChange, id: string): Promise<boolean> {
  await withdrawCommands(change, eq(commands.id, id));
  return (await change.tx.$count(commands, eq(commands.id, id))) > 0;
}

/** Sends a target change to the station, and resolves once the station has confirmed it. */
export async function sendCommand(context: Context, command: RoomCommand): Promise<void> {
  const { homeId, timeoutMs = context.options.commandTimeoutMs } = command;
  const id = randomUUID();
  const now = context.clock.now();
  const madeAt = command.madeAt ? Math.min(Date.parse(command.madeAt), now) : undefined;
  const timeLeft = (madeAt ?? now) + timeoutMs - now;
  let report: (confirmed?: boolean) => void;
  const outcome = new Promise<boolean | undefined>((resolve) => (report = resolve));
  const hear = (signal: Signal): void => {
    if (signal.kind === 'command' && signal.commandId === id) report(signal.confirmed);
  };
  const timer = setTimeout(() => report(), Math.max(0, timeLeft));
  context.signals.on('signal', hear);
  try {
    await changeHome(context, homeId, (change) => place(change, id, command, timeoutMs, madeAt));
    const confirmed =
      (await outcome) ??
      (await changeHome(context, homeId, (change) => confirmedInTime(change, id)));
    if (!confirmed) throw notConfirmed();
  } finally {
    clearTimeout(timer);
    context.signals.off('signal', hear);
  }
}

export function commandRoom(context: Context, command: RoomCommand): Promise<Room> {
  const { homeId, roomId } = command;
  return goFirst(sendCommand(context, command).then(() => loadRoomView(context, homeId, roomId)));
}
