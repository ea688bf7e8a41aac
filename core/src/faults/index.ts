export {
  faultEpisodeSchema,
  faultKey,
  followEpisodes,
  ongoingFaults,
  type FaultEpisode,
  type Symptom,
} from './episodes';
export { FAULT_KINDS } from './kinds';
export { vitalsSchema, type Vitals } from './vitals';
