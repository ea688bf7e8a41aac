import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { loadMembers } from '../../foundation/members';
import { loadOpenModes } from '../../foundation/snapshot';
import { type ModeRow, modes } from '../../models/modes';
import { notify } from '../notifications/notify';

export async function setModeState(
  change: HomeChange,
  mode: ModeRow,
  state: ModeRow['state'],
): Promise<void> {
  await change.tx.update(modes).set({ state }).where(eq(modes.id, mode.id));
}

/** The owner, and whoever booked a holiday, hear that someone else has called it off. */
export async function callOff(
  change: HomeChange,
  mode: ModeRow,
  byUserId: string | null,
): Promise<void> {
  await setModeState(change, mode, 'cancelled');
  if (mode.type !== 'holiday') return;
  const members = await loadMembers(change.tx, change.home.id);
  const by = members.find(({ user }) => user.id === byUserId)?.user;
  const which = mode.state === 'active' ? 'running' : 'booked';
  for (const { user, role } of members) {
    if (user === by || (role !== 'owner' && user.id !== mode.createdBy)) continue;
    await notify(change, {
      type: 'household',
      to: { userId: user.id },
      title: 'Holiday cancelled',
      body: `${by?.displayName ?? 'Someone'} cancelled the ${which} holiday in ${change.home.name}, so its rooms will not be kept at ${mode.setbackTemp}°.`,
    });
  }
}

export async function activeMode({ tx, home }: HomeChange): Promise<ModeRow | undefined> {
  return (await loadOpenModes(tx, home.id)).find(({ state }) => state === 'active');
}
