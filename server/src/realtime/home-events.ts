import type { AppEvent } from '@roomtide/core/contract';
import type { Context } from '../foundation/context';
import { stationStatus } from '../foundation/home-view';
import { loadSnapshot } from '../foundation/snapshot';
import { modesView } from '../services/modes/mode-view';
import { roomView } from '../services/rooms/room-view';
import type { Signal } from '../signals/signal';

export type HomeSignal = Extract<Signal, { kind: 'rooms' | 'modes' | 'station' | 'topic' }>;

/** The audience is read with the news, so someone removed a moment ago hears none of it. */
export async function homeEvents(
  { db, clock }: Context,
  signal: HomeSignal,
): Promise<{ userIds: string[]; events: AppEvent[] }> {
  const { homeId } = signal;
  const snapshot = await loadSnapshot(db, homeId);
  if (!snapshot) return { userIds: [], events: [] };
  const userIds = Object.keys(snapshot.memberNames);
  switch (signal.kind) {
    case 'rooms': {
      const events = snapshot.rooms
        .filter(({ id }) => signal.roomIds.includes(id))
        .map((room): AppEvent => ({
          type: 'room.update',
          homeId,
          room: roomView(snapshot, room, clock.now()),
        }));
      return { userIds, events };
    }
    case 'modes':
      return { userIds, events: [{ type: 'mode.changed', homeId, modes: modesView(snapshot) }] };
    case 'station': {
      const status = stationStatus(snapshot.home, snapshot.stationLastSeen);
      return { userIds, events: [{ type: 'station.status', homeId, status }] };
    }
    case 'topic':
      return { userIds, events: [{ type: 'home.changed', homeId, topic: signal.topic }] };
  }
}
