import { z } from 'zod';
import { faultKindSchema } from '../contract';
import { FAULT_KINDS } from './kinds';

/** One spell of a fault, which the household hears of once. */
export const faultEpisodeSchema = z.object({
  kind: faultKindSchema,
  roomId: z.string().nullable(),
  device: z.object({ id: z.string(), name: z.string() }).nullable(),
  since: z.number(),
  /** When the household is to be told. Null once it has been. */
  tellAt: z.number().nullable(),
  /** Set while the fault is gone, but would still be the same episode if it came back. */
  goneSince: z.number().nullable(),
  /** A fault of the whole house that accounts for this one, and is told in its place. */
  cause: faultKindSchema.nullable(),
});
export type FaultEpisode = z.infer<typeof faultEpisodeSchema>;

/** Something that is wrong at this moment. */
export type Symptom = Pick<FaultEpisode, 'kind'> &
  Partial<Pick<FaultEpisode, 'roomId' | 'device' | 'since' | 'cause'>>;

export function faultKey({ kind, roomId, device }: Symptom): string {
  const deviceId = FAULT_KINDS[kind].oncePerRoom ? undefined : device?.id;
  return `${kind}/${roomId ?? 'house'}/${deviceId ?? ''}`;
}

/** The faults that last, most urgent first. */
export function ongoingFaults(episodes: readonly FaultEpisode[]): FaultEpisode[] {
  const rank = ({ kind }: FaultEpisode): number => faultKindSchema.options.indexOf(kind);
  return episodes
    .filter(({ goneSince }) => goneSince === null)
    .sort((a, b) => rank(a) - rank(b) || a.since - b.since);
}

function goOn(before: FaultEpisode | undefined, symptom: Symptom, now: number): FaultEpisode {
  const { kind, roomId = null, device = null, cause = null } = symptom;
  const since = before?.since ?? symptom.since ?? now;
  const due = before ? before.tellAt : since + FAULT_KINDS[kind].tellAfter;
  const mended = cause ? null : before?.cause;
  const tellAt = mended && due !== null ? now + (FAULT_KINDS[mended].recovery ?? 0) : due;
  return { kind, roomId, device, since, tellAt, goneSince: null, cause };
}

function isOver({ kind, tellAt, goneSince }: FaultEpisode, now: number): boolean {
  const { tellAfter, overAfter } = FAULT_KINDS[kind];
  return goneSince !== null && now - goneSince >= (tellAt === null ? overAfter : tellAfter);
}

/** Carries the episodes forward to all that is wrong now, and picks those that are due to be told. */
export function followEpisodes(
  before: readonly FaultEpisode[],
  symptoms: readonly Symptom[],
  now: number,
): { episodes: FaultEpisode[]; toTell: FaultEpisode[] } {
  const byKey = new Map(
    before
      .filter((episode) => !isOver(episode, now))
      .map((episode): [string, FaultEpisode] => [
        faultKey(episode),
        { ...episode, goneSince: episode.goneSince ?? now },
      ]),
  );
  const toTell: FaultEpisode[] = [];
  for (const symptom of symptoms) {
    const episode = goOn(byKey.get(faultKey(symptom)), symptom, now);
    const isDue = !episode.cause && episode.tellAt !== null && episode.tellAt <= now;
    if (isDue) toTell.push(episode);
    byKey.set(faultKey(symptom), isDue ? { ...episode, tellAt: null } : episode);
  }
  return { episodes: [...byKey.values()].filter((episode) => !isOver(episode, now)), toTell };
}
