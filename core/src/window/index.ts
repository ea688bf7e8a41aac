export { dismissWindow, pauseRoom, resumeRoom } from './actions';
export { episodeChange, episodeSchema, type Episode } from './episode';
export { observeWindow, type WindowAlert } from './observe';
export type { WatchSample, WindowContext } from './sample';
export {
  INITIAL_WINDOW_STATE,
  runningEpisode,
  settleWindow,
  windowOpenUntil,
  windowStateSchema,
  type WindowState,
} from './state';
export { suddenDropSize } from './sudden-drop';
