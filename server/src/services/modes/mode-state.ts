import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { loadOpenModes } from '../../foundation/snapshot';
import { type ModeRow, modes } from '../../models/modes';

export async function setModeState(
  change: HomeChange,
  mode: ModeRow,
  state: ModeRow['state'],
): Promise<void> {
  await change.tx.update(modes).set({ state }).where(eq(modes.id, mode.id));
}

export async function activeMode({ tx, home }: HomeChange): Promise<ModeRow | undefined> {
  return (await loadOpenModes(tx, home.id)).find(({ state }) => state === 'active');
}
