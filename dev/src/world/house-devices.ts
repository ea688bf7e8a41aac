import type { WiredChannel } from '@roomtide/core/contract';
import type { ChannelReading, Demand, DeviceEvent, Devices } from '@roomtide/station';
import type { LiveRoom } from './live-room';

/** Each room has two channels: its wall unit on an odd number, then its valve. */
export class HouseDevices implements Devices {
  readonly channels: WiredChannel[];
  private readonly listeners = new Set<(event: DeviceEvent) => void>();

  constructor(private readonly rooms: LiveRoom[]) {
    this.channels = rooms.flatMap((room, index): WiredChannel[] => [
      { number: this.wallChannel(room), type: room.saved.fitted.wallUnit, room: index + 1 },
      { number: this.wallChannel(room) + 1, type: 'actuator', room: index + 1 },
    ]);
  }

  wallChannel(room: LiveRoom): number {
    return 2 * this.rooms.indexOf(room) + 1;
  }

  read(channel: number): ChannelReading {
    const room = this.roomOn(channel);
    return channel === this.wallChannel(room)
      ? room.readWallUnit(channel)
      : room.readValve(channel);
  }

  drive(channel: number, { state, target }: Demand): void {
    const room = this.roomOn(channel);
    if (channel === this.wallChannel(room)) room.shownTarget = target;
    else room.setValve(state);
  }

  listen(listener: (event: DeviceEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: DeviceEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  private roomOn(channel: number): LiveRoom {
    const room = this.rooms[Math.ceil(channel / 2) - 1];
    if (!room) throw new Error(`Nothing is wired to channel ${channel}`);
    return room;
  }
}
