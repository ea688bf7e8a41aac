import type { WiredChannel } from '@roomtide/core/contract';
import type { ChannelReading, Demand, ChannelEvent, ChannelDevices } from '@roomtide/station';
import type { FittedRoom, LiveRoom } from './live-room';

export function wallChannel(roomIndex: number): number {
  return 2 * roomIndex + 1;
}

const isWallUnit = (channel: number): boolean => channel % 2 === 1;

/** Each room has two channels: its wall unit, then its valve. */
export function wiringOf(rooms: FittedRoom[]): WiredChannel[] {
  return rooms.flatMap(({ wallUnit }, index): WiredChannel[] => [
    { number: wallChannel(index), type: wallUnit, room: index + 1 },
    { number: wallChannel(index) + 1, type: 'actuator', room: index + 1 },
  ]);
}

export class HouseDevices implements ChannelDevices {
  readonly channels: WiredChannel[];
  private readonly listeners = new Set<(event: ChannelEvent) => void>();

  constructor(private readonly rooms: LiveRoom[]) {
    this.channels = wiringOf(rooms.map(({ saved }) => saved.fitted));
  }

  read(channel: number): ChannelReading {
    const room = this.roomOn(channel);
    return isWallUnit(channel) ? room.readWallUnit(channel) : room.readValve(channel);
  }

  drive(channel: number, { state, target }: Demand): void {
    const room = this.roomOn(channel);
    if (isWallUnit(channel)) room.shownTarget = target;
    else room.setValve(state);
  }

  listen(listener: (event: ChannelEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: ChannelEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  private roomOn(channel: number): LiveRoom {
    const room = this.rooms[Math.ceil(channel / 2) - 1];
    if (!room) throw new Error(`Nothing is wired to channel ${channel}`);
    return room;
  }
}
