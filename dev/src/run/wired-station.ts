import type { Plan, Report, RoomSample } from '@roomtide/core/contract';
import { AT_REST, regulate } from '@roomtide/core/regulation';
import { HOUR } from '@roomtide/core/time';
import { itemAt, measureHumidity, measureTemp, type Building } from '../house';

/** Regulates a building through thermal actuators that are wired straight to it. */
export class WiredStation {
  private seq = 0;
  private readonly rooms;

  constructor(private readonly building: Building) {
    this.rooms = building.rooms.map((real) => ({
      real,
      regulation: AT_REST,
      temp: 0,
      measuredAt: 0,
      flowing: false,
    }));
  }

  tick({ rooms: plans, systemMode }: Plan, now: number): Report {
    const { state } = this.building;
    const samples = this.rooms.map((room, index) => {
      const { design, state: truth } = room.real;
      const { roomId, segments } = itemAt(plans, index);
      const measured = measureTemp(design.parameters, truth, design.seed, now);
      if (
        Math.abs(measured - room.temp) > design.sensorStep - 0.01 ||
        now - room.measuredAt >= HOUR
      )
        [room.temp, room.measuredAt] = [measured, now];
      const next = segments.findIndex(([at]) => at > now);
      const [, target, reason] = itemAt(segments, (next < 0 ? segments.length : next) - 1);
      const { temp, measuredAt } = room;
      room.regulation = regulate(room.regulation, {
        now,
        systemMode,
        temp,
        measuredAt,
        target,
        thermometer: roomId,
        coming: segments,
        windowOpen: reason === 'window',
        delivered: +room.flowing,
        outdoor: this.building.outdoors.temp,
        outlook: [],
        emitter: design.parameters.emitters[0]?.kind ?? null,
        othersCalling: this.rooms.some(
          (other) => other !== room && other.regulation.demand !== 'idle',
        ),
      });
      const move = room.regulation.demand === 'idle' ? -0.34 : 0.34;
      truth.openings = truth.openings.map((opening) => Math.min(1, Math.max(0, opening + move)));
      return {
        roomId,
        temp,
        measuredAt,
        target,
        reason,
        humidity: measureHumidity(truth),
        contactOpen: design.hasContact ? room.real.activityAt(now).window !== 'closed' : null,
        sensorLost: false,
        batteryLow: false,
        state: 'idle',
        activeSeconds: room.flowing ? 60 : 0,
      } as RoomSample;
    });
    state.boilerCalled = this.rooms.some(({ real }) => real.state.openings.includes(1));
    this.rooms.forEach((room, index) => {
      room.flowing = state.boilerCalled && room.regulation.demand !== 'idle';
      if (room.flowing) itemAt(samples, index).state = systemMode;
    });
    return { seq: ++this.seq, at: now, systemMode, rooms: samples, channels: [] };
  }
}
