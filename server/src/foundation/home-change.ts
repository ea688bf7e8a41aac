import type { Transaction } from '../database/connection';
import { RowWriter } from '../database/row-writer';
import { type Effect, effectsOfPatch, effectsOfTable } from '../models/effects';
import { type DutyName, HOME_EFFECTS, type HomeRow, homes } from '../models/homes';
import { ROOM_EFFECTS, type RoomRow, rooms } from '../models/rooms';
import { STATION_EFFECTS, type StationRow, stations } from '../models/stations';
import { homeSignals, sendSignals, type Signal } from '../signals/signal';
import type { Context } from './context';
import { earliest } from './duty';
import { roomIn } from './snapshot';

/**
 * A home under its lock. Edit `home`, `station` and `rooms` only through the update methods, which
 * show at once and are written at the end; write other tables directly with `tx`. Either way,
 * a new plan and what the phones are told follow from the effects that the models declare.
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
  private readonly effects = new Set<Effect>();
  private readonly signals: Signal[] = [];

  constructor(
    readonly context: Context,
    readonly tx: Transaction,
    readonly home: HomeRow,
    readonly station: StationRow,
    readonly rooms: RoomRow[],
  ) {
    this.now = context.clock.now();
    tx.$client.onWrite = (table) => this.affect(effectsOfTable(table));
  }

  room(roomId: string): RoomRow {
    return roomIn(this, roomId);
  }

  updateHome(patch: Partial<HomeRow>): void {
    this.affect(effectsOfPatch(HOME_EFFECTS, this.home, patch));
    this.homeWriter.update(this.home, patch);
  }

  updateStation(patch: Partial<StationRow>): void {
    this.affect(effectsOfPatch(STATION_EFFECTS, this.station, patch));
    this.stationWriter.update(this.station, patch);
  }

  updateRoom(room: RoomRow, patch: Partial<RoomRow>): void {
    const effects = effectsOfPatch(ROOM_EFFECTS, room, patch);
    if (effects.includes('room')) this.changedRoomIds.add(room.id);
    this.affect(effects);
    this.roomWriter.update(room, patch);
  }

  /** For a plan that is due although no fact has changed. Nobody waits for it. */
  renewPlan(): void {
    this.planIsStale = true;
  }

  /** Sends a message that is meant for one user, station or request. */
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
    const homeId = this.home.id;
    const roomIds = this.rooms
      .map(({ id }) => id)
      .filter((id) => this.effects.has('everyRoom') || this.changedRoomIds.has(id));
    for (const effect of this.effects) this.signals.push(...homeSignals(homeId, effect));
    if (roomIds.length > 0) this.signal({ kind: 'rooms', homeId, roomIds });
    // These edits have had their effects, column by column.
    this.tx.$client.onWrite = undefined;
    for (const writer of [this.homeWriter, this.stationWriter, this.roomWriter])
      await writer.save(this.tx);
    await sendSignals(this.tx, this.signals);
  }

  private affect(effects: Effect[]): void {
    for (const effect of effects) this.effects.add(effect);
    if (effects.includes('plan')) this.planIsStale = this.planIsAwaited = true;
  }
}
