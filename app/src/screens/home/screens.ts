import type { ScreenList } from '../../navigation/types';

export type HomeParams = { RoomDetail: { roomId: string } };

export const homeScreens: ScreenList<HomeParams> = {};
