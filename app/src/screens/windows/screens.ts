import type { ScreenList } from '../../navigation/types';
import { WindowHistoryScreen } from './WindowHistoryScreen';

export type WindowParams = { WindowHistory: { roomId: string } };

export const windowScreens: ScreenList<WindowParams> = { WindowHistory: WindowHistoryScreen };
