import { READING_SPAN, type Episode } from '@roomtide/core/contract';
import { DAY, MINUTE } from '@roomtide/core/time';
import { and, between, eq } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import { readings } from '../../models/readings';
import { rooms } from '../../models/rooms';
import { windowEpisodes } from '../../models/windows';
import { notFound } from '../../refusal';

interface Point {
  at: number;
  value: number | null;
}

const LEAD_IN = 40 * MINUTE;
const LEAD_OUT = 20 * MINUTE;

/** Five-minute averages would blur the very drop that the room's card quotes. */
function dropSamples({ cause, seen }: Episode): Point[] {
  if (cause !== 'drop' || !seen) return [];
  return [
    { at: seen.at - seen.minutes * MINUTE, value: (seen.temp - seen.change) / 100 },
    { at: seen.at, value: seen.temp / 100 },
  ];
}

function withGaps(points: Point[]): Point[] {
  return points.flatMap((point, index) => {
    const silence = (points[index + 1]?.at ?? point.at) - point.at;
    return silence >= 2 * READING_SPAN ? [point, { at: point.at + 1, value: null }] : [point];
  });
}

/** The temperature from before an episode until the room was back, or for its first day. */
export async function loadCurve(
  { db, clock }: Context,
  roomId: string,
  startAt: number,
): Promise<{ from: number; to: number; points: Point[] }> {
  const [found] = await db
    .select({ episode: windowEpisodes, live: rooms.live })
    .from(windowEpisodes)
    .innerJoin(rooms, eq(rooms.id, windowEpisodes.roomId))
    .where(and(eq(windowEpisodes.roomId, roomId), eq(windowEpisodes.startAt, startAt)));
  if (!found) throw notFound('This airing is no longer on record');
  const { episode, live } = found;

  const now = Math.max(clock.now(), startAt);
  const from = startAt - LEAD_IN;
  const to = Math.min(now, (episode.recoveredAt ?? episode.endAt ?? now) + LEAD_OUT, startAt + DAY);
  const rows = await db
    .select({ at: readings.at, value: readings.temp })
    .from(readings)
    .where(and(eq(readings.roomId, roomId), between(readings.at, from, to - READING_SPAN)));

  const exact = dropSamples(episode);
  if (live?.measuredAt && live.measuredAt > (exact[1]?.at ?? from) && live.measuredAt <= to) {
    exact.push({ at: live.measuredAt, value: live.temp });
  }
  const averages = rows
    .map(({ at, value }) => ({ at: at + READING_SPAN / 2, value }))
    .filter(({ at }) => exact.every((point) => Math.abs(point.at - at) > READING_SPAN / 2));
  // An episode that has only just begun still gets room on the chart.
  return {
    from,
    to: Math.max(to, startAt + READING_SPAN),
    points: withGaps([...averages, ...exact].sort((a, b) => a.at - b.at)),
  };
}
