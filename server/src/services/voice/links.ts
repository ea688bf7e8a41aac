import type { VoiceStatus } from '@roomtide/core/contract';
import { HOUR, toIso } from '@roomtide/core/time';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import { only, type Queries, transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { homeIdsOf } from '../../foundation/members';
import { changeHome } from '../../foundation/run-change';
import { users } from '../../models/users';
import { voiceCodes, voiceLinks, voiceTickets, voiceTokens } from '../../models/voice';
import { hashToken } from '../auth/secrets';

export const ACCESS_LIFETIME = HOUR;

/** The member for whom an assistant acts, and the one home that they chose. */
export interface Speaker {
  homeId: string;
  userId: string;
}

const SPEAKER = { homeId: voiceLinks.homeId, userId: voiceLinks.userId };

const isRefreshedBy = (token: string): SQL => eq(voiceLinks.refreshHash, hashToken(token));

async function storeToken(tx: Queries, linkId: string, token: string, now: number): Promise<void> {
  await tx
    .insert(voiceTokens)
    .values({ linkId, tokenHash: hashToken(token), expiresAt: now + ACCESS_LIFETIME });
}

async function dropLink(change: HomeChange, userId: string): Promise<void> {
  await change.tx
    .delete(voiceLinks)
    .where(and(eq(voiceLinks.homeId, change.home.id), eq(voiceLinks.userId, userId)));
}

/** Replaces the member's earlier link. False if they have just left the household. */
export function link(
  context: Context,
  { homeId, userId }: Speaker,
  refreshToken: string,
  accessToken: string,
): Promise<boolean> {
  return changeHome(context, homeId, async (change) => {
    const { tx, now } = change;
    if (!(await homeIdsOf(tx, userId)).includes(homeId)) return false;
    await dropLink(change, userId);
    await tx.delete(voiceTickets).where(eq(voiceTickets.userId, userId));
    const row = { homeId, userId, refreshHash: hashToken(refreshToken), linkedAt: now };
    const { id } = only(await tx.insert(voiceLinks).values(row).returning());
    await storeToken(tx, id, accessToken, now);
    return true;
  });
}

/** Earlier tokens live out their hour, for requests under way. False if the link has just ended. */
export function addAccessToken(
  { db, clock }: Context,
  refreshToken: string,
  accessToken: string,
): Promise<boolean> {
  return transaction(db, async (tx) => {
    const [found] = await tx
      .select()
      .from(voiceLinks)
      .where(isRefreshedBy(refreshToken))
      .for('key share');
    if (found) await storeToken(tx, found.id, accessToken, clock.now());
    return found !== undefined;
  });
}

export function unlink(context: Context, { homeId, userId }: Speaker): Promise<void> {
  return changeHome(context, homeId, (change) => dropLink(change, userId));
}

export async function findSpeaker(
  { db, clock }: Context,
  accessToken: string,
): Promise<Speaker | undefined> {
  const [speaker] = await db
    .select(SPEAKER)
    .from(voiceTokens)
    .innerJoin(voiceLinks, eq(voiceLinks.id, voiceTokens.linkId))
    .where(
      and(
        eq(voiceTokens.tokenHash, hashToken(accessToken)),
        gt(voiceTokens.expiresAt, clock.now()),
      ),
    );
  return speaker;
}

export async function findSpeakerToRefresh(
  { db }: Context,
  refreshToken: string,
): Promise<Speaker | undefined> {
  return (await db.select(SPEAKER).from(voiceLinks).where(isRefreshedBy(refreshToken)))[0];
}

export async function voiceStatus(
  { db, options: { assistant } }: Context,
  speaker: Speaker,
): Promise<VoiceStatus> {
  const rows = await db
    .select({ userId: users.id, displayName: users.displayName, linkedAt: voiceLinks.linkedAt })
    .from(voiceLinks)
    .innerJoin(users, eq(users.id, voiceLinks.userId))
    .where(eq(voiceLinks.homeId, speaker.homeId))
    .orderBy(users.displayName);
  const links = rows.map((row) => ({ ...row, linkedAt: toIso(row.linkedAt) }));
  return {
    assistant: assistant && { name: assistant.name, linkUrl: assistant.linkUrl },
    mine: links.find(({ userId }) => userId === speaker.userId) ?? null,
    others: links.filter(({ userId }) => userId !== speaker.userId),
  };
}

export async function dropExpiredVoiceSecrets({ db, clock }: Context): Promise<void> {
  for (const table of [voiceTickets, voiceCodes, voiceTokens]) {
    await db.delete(table).where(lt(table.expiresAt, clock.now()));
  }
}
