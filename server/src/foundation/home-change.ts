import type { Topic } from '@roomtide/core/contract';
import type { Queries } from '../database/connection';
import { RowWriter } from '../database/row-writer';
import { runTogether } from '../database/statements';
import { type HomeRow, homes } from '../models/homes';
import { type RoomRow, rooms } from '../models/rooms';
import { type StationRow, stations } from '../models/stations';
import { type Signal, signalStatement } from '../signals/signal';
import type { Context } from './context';
import { type DutyName, earliest } from './duty';
import { roomIn } from './snapshot';

/**
 * A home under its lock. Edit `home`, `station` and `rooms` only through the update methods, which
 * show at once and are written at the end; write other tables directly with `tx`.
 */
export class HomeChange {
  readonly now: number;
  planIsStale = false;
  /** Someone's change is in the new plan, so the home shows as waiting until the station has it. */
  planIsAwaited = false;
  private readonly homeWriter = new RowWriter(homes, 'id');
  private readonly stationWriter = new RowWriter(stations, 'serial');
  private readonly roomWriter = new RowWriter(rooms, 'id');
  private readonly changedRoomIds = new Set<string>();
  private readonly signals: Signal[] = [];

  constructor(
    readonly context: Context,
    readonly tx: Queries,
    readonly home: HomeRow,
    readonly station: StationRow,
    readonly rooms: RoomRow[],
  ) {
    this.now = context.clock.now();
  }

  room(roomId: string): RoomRow {
    return roomIn(this, roomId);
  }

  updateHome(patch: Partial<HomeRow>): void {
    this.homeWriter.update(this.home, patch);
  }

  updateStation(patch: Partial<StationRow>): void {
    this.stationWriter.update(this.station, patch);
  }

  updateRoom(room: RoomRow, patch: Partial<RoomRow>): void {
    this.roomWriter.update(room, patch);
  }

  /** Call after changing anything that targets are derived from. Tells the station and the phones. */
  replan(affected: RoomRow[] = this.rooms): void {
    this.renewPlan();
    this.planIsAwaited = true;
    for (const room of affected) this.announceRoom(room);
  }

  /** Sends the station a new plan that nobody waits for, and the phones nothing. */
  renewPlan(): void {
    this.planIsStale = true;
  }

  announceRoom({ id }: RoomRow): void {
    this.changedRoomIds.add(id);
  }

  /** Tells the household's phones to refetch one part of the home. */
  announce(topic: Topic): void {
    this.signal({ kind: 'topic', homeId: this.home.id, topic });
  }

  signal(signal: Signal): void {
    this.signals.push(signal);
  }

  /** Has the duty settled no later than `at`. */
  wake(duty: DutyName, at: number): void {
    if (at < (this.home.deadlines[duty] ?? Infinity)) this.setDeadline(duty, at);
  }

  setDeadline(duty: DutyName, at: number | null): void {
    const { [duty]: previous = null, ...others } = this.home.deadlines;
    if (at === previous) return;
    const deadlines: HomeRow['deadlines'] = at === null ? others : { ...others, [duty]: at };
    this.updateHome({ deadlines, nextDeadlineAt: earliest(Object.values(deadlines)) });
  }

  async save(): Promise<void> {
    if (this.changedRoomIds.size > 0) {
      this.signal({ kind: 'rooms', homeId: this.home.id, roomIds: [...this.changedRoomIds] });
    }
    await runTogether(this.tx, [
      this.homeWriter.statement(),
      this.stationWriter.statement(),
      this.roomWriter.statement(),
      signalStatement(this.signals),
    ]);
  }
}
