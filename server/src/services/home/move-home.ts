import { eq } from 'drizzle-orm';
import { only, transaction } from '../../database/connection';
import type { HomeCaller } from '../../foundation/caller';
import type { Context } from '../../foundation/context';
import { changeHomeIn } from '../../foundation/run-change';
import { homes } from '../../models/homes';
import { stations } from '../../models/stations';
import { conflict } from '../../refusal';
import { followStation } from '../devices/network';
import { withdrawCommands } from '../rooms/commands';
import { issueLonePlan } from '../stations/default-plan';
import { heardFromStation, OFFLINE_AFTER } from '../stations/heartbeat';
import { alreadyClaimed, type StationLabel, stationWithLabel } from './claim';

/** All that a home has hangs on the home and not on its station, so only the serial changes. */
export async function moveHome(
  context: Context,
  caller: HomeCaller,
  label: StationLabel,
): Promise<void> {
  const { homeId, user } = caller;
  const { serial } = await stationWithLabel(context.db, label);
  await transaction(context.db, async (tx) => {
    const left = await changeHomeIn(context, tx, homeId, async (change) => {
      if (change.station.serial === serial) return undefined;
      const successor = only(
        await tx.select().from(stations).where(eq(stations.serial, serial)).for('update'),
      );
      if (await tx.$count(homes, eq(homes.stationSerial, serial)))
        throw await alreadyClaimed(tx, user.id, serial);
      // The old station stops at once, so there has to be one that takes over.
      if ((successor.lastSeen ?? -Infinity) + OFFLINE_AFTER <= change.now) {
        throw conflict(
          'station_offline',
          'The new base station is offline. Plug it in, wait a minute and try again.',
        );
      }
      // They count on the old station's plan versions.
      await withdrawCommands(change);
      change.updateHome({ stationSerial: serial, networkRequests: {} });
      return change;
    });
    if (!left) return;

    // The two may share a network, and must not both drive it.
    await issueLonePlan(tx, left.station, {
      systemMode: left.home.systemMode,
      rooms: [],
      layout: left.station.protocol > 1 ? [] : undefined,
    });
    await changeHomeIn(context, tx, homeId, async (change) => {
      await heardFromStation(change);
      await followStation(change, left.station.wiring);
      change.renewPlan();
    });
  });
}
