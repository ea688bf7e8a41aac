export { dismissWindow, pauseRoom, resumeRoom } from './actions';
export { episodeChange, type Episode } from './episode';
export { observeWindow, type WindowAlert } from './observe';
export type { WatchSample, WindowContext } from './sample';
export {
  INITIAL_WINDOW_STATE,
  runningEpisode,
  settleWindow,
  windowOpenUntil,
  type WindowState,
} from './state';
export { suddenDropSize } from './sudden-drop';
