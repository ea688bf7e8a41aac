import { MAX_INSTALLER_TRIES } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import type { HomeCaller } from '../../foundation/caller';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { changeHome } from '../../foundation/run-change';
import { installerPins, type PinRow } from '../../models/installer';
import { Refusal } from '../../refusal';
import { codeMatches, hashCode } from '../auth/secrets';
import { changeAsInstaller } from './installer-change';
import { openInstallerMode } from './session';

const LOCK = 15 * MINUTE;
const UNLOCKED = { tries: 0, lockedUntil: null };

async function savePin({ tx, home }: HomeChange, set: Partial<PinRow>): Promise<void> {
  await tx
    .insert(installerPins)
    .values({ ...set, homeId: home.id })
    .onConflictDoUpdate({ target: installerPins.homeId, set });
}

/** Commits before the comparison, so guesses sent at once each use one up. */
async function countTry(
  change: HomeChange,
): Promise<{ hash: string; tries: number; lockedUntil: number | null }> {
  const { tx, home, station, now } = change;
  const [stored] = await tx.select().from(installerPins).where(eq(installerPins.homeId, home.id));
  const before = stored && (stored.lockedUntil ?? Infinity) > now ? stored : UNLOCKED;
  const tries = before.tries + 1;
  const lockedUntil = tries === MAX_INSTALLER_TRIES ? now + LOCK : before.lockedUntil;
  await savePin(change, { tries, lockedUntil });
  return { hash: stored?.pinHash ?? station.installerPinHash, tries, lockedUntil };
}

export async function enterByPin(
  context: Context,
  { homeId, sessionId }: HomeCaller,
  pin: string,
): Promise<void> {
  const { hash, tries, lockedUntil } = await changeHome(context, homeId, countTry);
  if (tries <= MAX_INSTALLER_TRIES && (await codeMatches(pin, hash))) {
    return changeHome(context, homeId, async (change) => {
      await savePin(change, UNLOCKED);
      await openInstallerMode(change, sessionId, null);
    });
  }
  if (lockedUntil !== null) {
    const minutes = Math.max(1, Math.ceil((lockedUntil - context.clock.now()) / MINUTE));
    throw new Refusal(429, 'pin_locked', `Too many wrong PINs. Try again in ${minutes} min.`);
  }
  const left = MAX_INSTALLER_TRIES - tries;
  const message = `That PIN is not right. ${left} ${left === 1 ? 'try' : 'tries'} left.`;
  throw new Refusal(400, 'wrong_pin', message, { pin: message });
}

export async function changePin(context: Context, caller: HomeCaller, pin: string): Promise<void> {
  // Under a grant, a new PIN would lock the owner out.
  if (caller.role !== 'owner') {
    throw new Refusal(403, 'owner_only', "Only the home's owner can change the PIN");
  }
  const pinHash = await hashCode(pin);
  await changeAsInstaller(context, caller, async (change) => {
    await savePin(change, { pinHash, ...UNLOCKED });
    return { title: 'Installer PIN changed', did: 'changed the installer PIN.' };
  });
}
