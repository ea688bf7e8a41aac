import type { Episode, WindowEpisode } from '@roomtide/core/contract';
import { MINUTE, toIso } from '@roomtide/core/time';
import { episodeChange } from '@roomtide/core/window';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { windowEpisodes } from '../../models/windows';

export async function saveEpisode(tx: Queries, roomId: string, episode: Episode): Promise<void> {
  await tx
    .insert(windowEpisodes)
    .values({ roomId, ...episode })
    .onConflictDoUpdate({ target: [windowEpisodes.roomId, windowEpisodes.startAt], set: episode });
}

export async function forgetEpisodes(
  tx: Queries,
  roomIds: string[],
  before: number,
): Promise<void> {
  await tx
    .delete(windowEpisodes)
    .where(and(inArray(windowEpisodes.roomId, roomIds), lt(windowEpisodes.startAt, before)));
}

function episodeView(episode: Episode): WindowEpisode {
  const { startAt, endAt, recoveredAt, cause, ending, pausedAt } = episode;
  return {
    startAt: toIso(startAt),
    endAt: toIso(endAt),
    cause,
    ending,
    paused: pausedAt !== null,
    change: episodeChange(episode),
    recoveryMinutes:
      endAt === null || recoveredAt === null ? null : Math.round((recoveredAt - endAt) / MINUTE),
  };
}

export async function loadEpisodePage(
  queries: Queries,
  roomId: string,
  { before, limit }: { before?: number; limit: number },
): Promise<{ items: WindowEpisode[]; nextCursor: number | null }> {
  const rows = await queries
    .select()
    .from(windowEpisodes)
    .where(
      and(
        eq(windowEpisodes.roomId, roomId),
        before === undefined ? undefined : lt(windowEpisodes.startAt, before),
      ),
    )
    .orderBy(desc(windowEpisodes.startAt))
    .limit(limit + 1);
  const items = rows.slice(0, limit).map(episodeView);
  return { items, nextCursor: rows.length > limit ? (rows[limit - 1]?.startAt ?? null) : null };
}
