import { LIMITS, instantSchema, planSchema, roomFactsSchema } from '@roomtide/core/contract';
import { newRoomFacts } from '@roomtide/core/schedule';
import { z } from 'zod';
import { MemoryServer } from '../run/memory-server';
import { MemoryStation } from '../run/memory-station';
import { heatingSavings } from '../run/recorded-room';
import { IdealDevices } from './ideal-devices';
import { parseJsonLine } from './json-lines';

const ZONE = 'UTC';

const setupSchema = z.object({
  rooms: z.int().min(1).max(LIMITS.roomsPerHome),
  schedule: roomFactsSchema.shape.schedule.unwrap().omit({ exceptions: true }),
});

const minuteSchema = z.object({
  at: instantSchema,
  report: z.undefined().optional(),
  outdoor: z.number(),
  forecast: planSchema.shape.outlook,
});
const reportSchema = z.object({ at: instantSchema, report: z.literal(true) });

/** A heated home with prediction and Warm on time, whose building is simulated by somebody else. */
function controlledHome(
  setup: z.infer<typeof setupSchema>,
): (line: string, number: number) => unknown {
  const devices = new IdealDevices(Array.from({ length: setup.rooms }, (_, index) => index + 1));
  const facts = { ...newRoomFacts(ZONE), schedule: { ...setup.schedule, exceptions: [] } };
  const server = new MemoryServer({
    rooms: devices.channels.map((channel) => ({
      plan: { roomId: `room-${channel}`, channels: [channel] },
      facts,
      warmOnTime: true,
      windows: {},
    })),
    layout: devices.layout,
    predictionEnabled: true,
  });
  let station: MemoryStation | undefined;

  const temps = z.array(z.number()).length(setup.rooms, 'Give one for each room');
  const messageSchema = z.discriminatedUnion('report', [
    minuteSchema.extend({ temps }),
    reportSchema,
  ]);

  return (line, number) => {
    const message = parseJsonLine(line, number, messageSchema);
    const { at } = message;
    if (message.report) {
      const readings = server.rooms.map((room) => room.readings);
      return { savings: heatingSavings(readings, ZONE, at) };
    }
    if (message.forecast) server.takeForecast({ fetchedAt: at, hourly: message.forecast });
    devices.measure(at, message.temps, message.outdoor);
    const plan = server.planAt(at);
    station ??= new MemoryStation(devices, plan);
    server.receive(station.tick(plan, at));
    return { open: devices.open };
  };
}

/** Runs a building in closed loop: the first line sets the home up, and each later one is answered. */
export async function* replayControl(
  lines: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<unknown> {
  let answer: ReturnType<typeof controlledHome> | undefined;
  let number = 0;
  for await (const line of lines) {
    number++;
    if (!line.trim()) continue;
    if (answer) yield answer(line, number);
    else answer = controlledHome(parseJsonLine(line, number, setupSchema));
  }
}
