import type { Context } from '../../context';
import { changeHomeOfStation } from '../home/change-home';
import type { HomeChange } from '../home/home-change';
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
