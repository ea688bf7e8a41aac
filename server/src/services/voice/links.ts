import { randomUUID } from 'node:crypto';
import type { VoiceStatus } from '@roomtide/core/contract';
import { HOUR, toIso } from '@roomtide/core/time';
import { and, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import { only, type Queries, transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { homeIdsOf } from '../../foundation/members';
import { changeHome } from '../../foundation/run-change';
import { homes } from '../../models/homes';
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

export interface OwnLink {
  homeId: string;
  homeName: string;
  agentUserId: string;
  linkedAt: number;
}

/** The newest first. */
export function linksOf(db: Queries, userId: string): Promise<OwnLink[]> {
  const { homeId, agentUserId, linkedAt } = voiceLinks;
  return db
    .select({ homeId, homeName: homes.name, agentUserId, linkedAt })
    .from(voiceLinks)
    .innerJoin(homes, eq(homes.id, homeId))
    .where(eq(voiceLinks.userId, userId))
    .orderBy(desc(linkedAt));
}

async function dropLink(change: HomeChange, userId: string): Promise<void> {
  await change.tx
    .delete(voiceLinks)
    .where(and(eq(voiceLinks.homeId, change.home.id), eq(voiceLinks.userId, userId)));
}

/**
 * An account at the assistant holds one link, and may drop the last without a word. So a new link
 * replaces all of the member's, unless those of other homes are said to be for other accounts.
 * False if they have just left the household.
 */
export async function link(
  context: Context,
  { homeId, userId }: Speaker,
  refreshToken: string,
  accessToken: string,
  keepsOtherLinks = false,
): Promise<boolean> {
  const earlier = await linksOf(context.db, userId);
  const replaced = earlier.filter((one) => !keepsOtherLinks || one.homeId === homeId);
  const isTaken = earlier.some((one) => one.agentUserId === userId);
  const agentUserId = replaced[0]?.agentUserId ?? (isTaken ? randomUUID() : userId);
  for (const one of replaced) {
    if (one.homeId !== homeId) await unlink(context, { homeId: one.homeId, userId });
  }
  return changeHome(context, homeId, async (change) => {
    const { tx, now } = change;
    if (!(await homeIdsOf(tx, userId)).includes(homeId)) return false;
    await dropLink(change, userId);
    await tx.delete(voiceTickets).where(eq(voiceTickets.userId, userId));
    const row = {
      homeId,
      userId,
      agentUserId,
      refreshHash: hashToken(refreshToken),
      linkedAt: now,
    };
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
  const own = await linksOf(db, speaker.userId);
  return {
    assistant: assistant && { name: assistant.name, linkUrl: assistant.linkUrl },
    mine: links.find(({ userId }) => userId === speaker.userId) ?? null,
    others: links.filter(({ userId }) => userId !== speaker.userId),
    elsewhere: own
      .filter(({ homeId }) => homeId !== speaker.homeId)
      .map(({ homeName, linkedAt }) => ({ homeName, linkedAt: toIso(linkedAt) })),
  };
}

export async function dropExpiredVoiceSecrets({ db, clock }: Context): Promise<void> {
  for (const table of [voiceTickets, voiceCodes, voiceTokens]) {
    await db.delete(table).where(lt(table.expiresAt, clock.now()));
  }
}
