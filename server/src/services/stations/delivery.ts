import { eq } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import type { Duty } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { isStationReachable } from '../../foundation/home-view';
import { poll } from '../../foundation/poll';
import { homes } from '../../models/homes';

/** A station that is online gets a moment to answer, so "Waiting" does not flash at every edit. */
function grace({ options }: Context): number {
  return Math.ceil(options.commandTimeoutMs / 3);
}

export function awaitDelivery(change: HomeChange): void {
  if (isStationReachable(change.home)) change.wake('delivery', change.now + grace(change.context));
  else change.updateHome({ waitingForStation: true });
}

export function markDelivered(change: HomeChange): void {
  change.setDeadline('delivery', null);
  change.updateHome({ waitingForStation: false });
}

export const deliveryDuty: Duty = {
  settle(change) {
    const { ackedVersion, planVersion } = change.station;
    change.updateHome({ waitingForStation: ackedVersion < planVersion });
    return null;
  },
};

export async function isDelivered(context: Context, homeId: string): Promise<boolean> {
  const outcome = await poll(grace(context), async () => {
    const [home] = await context.db.select().from(homes).where(eq(homes.id, homeId));
    if (!home || home.waitingForStation) return false;
    return home.deadlines.delivery === undefined ? true : undefined;
  });
  return outcome ?? false;
}
