import type { ScreenList } from '../../navigation/types';

export type WindowParams = { WindowHistory: { roomId: string } };

export const windowScreens: ScreenList<WindowParams> = {};
