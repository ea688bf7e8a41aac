import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { loadOpenModes } from '../../foundation/snapshot';
import { type ModeRow, modes } from '../../models/modes';
import { notFound } from '../../refusal';

export async function setModeState(
  change: HomeChange,
  mode: ModeRow,
  state: ModeRow['state'],
): Promise<void> {
  await change.tx.update(modes).set({ state }).where(eq(modes.id, mode.id));
}

export async function cancelMode(change: HomeChange, modeId: string): Promise<void> {
  const mode = (await loadOpenModes(change.tx, change.home.id)).find(({ id }) => id === modeId);
  if (!mode) throw notFound('This mode has already ended');
  await setModeState(change, mode, 'cancelled');
}
