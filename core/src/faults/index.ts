export type { WatchedDevice } from './device-symptoms';
export {
  faultEpisodeSchema,
  faultKey,
  followEpisodes,
  ongoingFaults,
  type FaultEpisode,
  type Symptom,
} from './episodes';
export { findSymptoms, takeVitals, type WatchedHome } from './examine';
export { FAULT_KINDS } from './kinds';
export { vitalsSchema, type Vitals } from './vitals';
