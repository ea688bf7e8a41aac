import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { changeHomeOfStation } from '../../foundation/run-change';
import { confirmCommands } from '../rooms/commands';
import { markDelivered } from './delivery';

/** The station has this plan in force: the commands in it become facts. */
export async function planInForce(change: HomeChange, version: number): Promise<void> {
  const { planVersion, ackedVersion } = change.station;
  if (version > planVersion || version <= ackedVersion) return;
  change.updateStation({ ackedVersion: version });
  await confirmCommands(change, version);
  if (version === planVersion) markDelivered(change);
}

export async function acknowledgePlan(
  context: Context,
  serial: string,
  version: number,
): Promise<void> {
  await changeHomeOfStation(context, serial, (change) => planInForce(change, version));
}
