export type { WindowAlert } from './alerts';
export { EPISODE_SPAN, episodeChange } from './episode';
export { observeWindow, recallPause, type WindowStep } from './observe';
export type { WatchSample, WindowContext } from './sample';
export {
  INITIAL_WINDOW_STATE,
  inOtherSeason,
  leftOpen,
  runningEpisode,
  settleWindow,
  windowOpenUntil,
  windowStateSchema,
  type WindowState,
} from './state';
export { suddenDropSize } from './sudden-drop';
export { followSureSigns } from './sure-signs';
export { applyTap } from './taps';
