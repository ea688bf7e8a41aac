import { PROPOSED_SETBACK, type SystemMode } from '@roomtide/core/contract';
import { inOtherSeason } from '@roomtide/core/window';
import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { loadOpenModes } from '../../foundation/snapshot';
import { modes } from '../../models/modes';
import { withdrawCommands } from '../rooms/commands';
import { endHolds } from '../rooms/holds';
import { stepWindow } from '../windows/stored-watch';
import type { LogEntry } from './installer-change';

/**
 * So that no empty house is cooled to 16 or heated to 28, a holiday gets what it had when the home
 * was last in this season, or else the proposal. Returns a sentence for each change.
 */
async function swapSetbacks({ tx, home }: HomeChange): Promise<string[]> {
  const sentences = new Set<string>();
  for (const { id, setbackTemp: before, otherSeasonSetback } of await loadOpenModes(tx, home.id)) {
    if (before === null) continue;
    const setbackTemp = otherSeasonSetback ?? PROPOSED_SETBACK[home.systemMode];
    await tx.update(modes).set({ setbackTemp, otherSeasonSetback: before }).where(eq(modes.id, id));
    if (setbackTemp === before) continue;
    sentences.add(`The holiday temperature went from ${before} °C to ${setbackTemp} °C.`);
  }
  return [...sentences];
}

export async function changeOver(
  change: HomeChange,
  systemMode: SystemMode,
): Promise<LogEntry | null> {
  const before = change.home.systemMode;
  if (systemMode === before) return null;
  const sentences = [`changed ${change.home.name} from ${before} to ${systemMode}.`];
  if (change.rooms.some(({ hold }) => hold)) sentences.push('All holds have ended.');

  change.updateHome({ systemMode });
  await withdrawCommands(change);
  endHolds(change);
  for (const room of change.rooms) change.updateRoom(room, { plannedStarts: [] });
  sentences.push(...(await swapSetbacks(change)));
  for (const room of change.rooms) await stepWindow(change, room, inOtherSeason);

  change.wake('weather', change.now);
  change.wake('insights', change.now);
  return { title: `Changed over to ${systemMode}`, did: sentences.join(' '), concernsAll: true };
}
