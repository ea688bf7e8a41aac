import type { HomeCaller } from '../../foundation/caller';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { identify } from '../../foundation/identify';
import { changeHome } from '../../foundation/run-change';
import { notify } from '../notifications/notify';
import { noteActivity, requireInstallerMode } from './session';

/** What the owner's inbox says about a change. */
export interface LogEntry {
  title: string;
  /** Follows the installer's name: "moved channel 3 from Hall to Office." */
  did: string;
  roomId?: string;
  /** Members are told as well. */
  concernsAll?: boolean;
}

/** Returns null if nothing changed. */
export type InstallerEdit = (change: HomeChange) => Promise<LogEntry | null> | LogEntry | null;

/** The one way for installer mode to change a home, so that no change goes unlogged. */
export function changeAsInstaller(
  context: Context,
  caller: HomeCaller,
  edit: InstallerEdit,
): Promise<void> {
  return changeHome(context, caller.homeId, async (change) => {
    // Again under the lock: a revocation may have got it first.
    const grant = await requireInstallerMode(change.tx, caller, change.now);
    await noteActivity(change.tx, caller.sessionId, change.now);
    const entry = await edit(change);
    if (!entry) return;
    const { title, did, roomId, concernsAll } = entry;
    await notify(change, {
      type: 'installerChange',
      title,
      body: `${grant ? identify(caller.user) : caller.user.displayName} ${did}`,
      roomId,
      to: concernsAll ? undefined : 'owner',
    });
  });
}
