import { isDeepStrictEqual } from 'node:util';
import {
  FAULT_KINDS,
  faultKey,
  followEpisodes,
  ongoingFaults,
  type Symptom,
} from '@roomtide/core/faults';
import type { HomeChange } from '../../foundation/home-change';
import { notify } from '../notifications/notify';
import { reviseFaultMail } from '../notifications/outbox';
import { faultView } from '../../foundation/fault-view';

/** Takes all that is wrong with a home, and tells its household of each episode once. */
export async function recordSymptoms(change: HomeChange, symptoms: Symptom[]): Promise<void> {
  const { episodes, toTell } = followEpisodes(change.home.faults, symptoms, change.now);
  if (isDeepStrictEqual(episodes, change.home.faults)) return;
  change.updateHome({ faults: episodes });
  await reviseFaultMail(change, {
    ongoing: ongoingFaults(episodes).map(faultKey),
    remembered: episodes.map(faultKey),
  });
  for (const episode of toTell) {
    const { key, title, advice, roomId } = faultView(change, episode);
    const type = FAULT_KINDS[episode.kind].notification;
    await notify(change, { type, title, body: advice, roomId, faultKey: key });
  }
}

/** The other faults stay as the station last reported them. */
export function recordStation(change: HomeChange, stationOnline: boolean): Promise<void> {
  const { faults } = change.home;
  change.updateHome({ stationOnline });
  const others = ongoingFaults(faults).filter(({ kind }) => kind !== 'stationOffline');
  return recordSymptoms(change, stationOnline ? others : [...others, { kind: 'stationOffline' }]);
}
