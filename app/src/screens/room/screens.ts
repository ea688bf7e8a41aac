import type { ScreenList } from '../../navigation/types';
import { RoomDetailScreen } from './RoomDetailScreen';

export type RoomParams = { RoomDetail: { roomId: string } };

export const roomScreens: ScreenList<RoomParams> = { RoomDetail: RoomDetailScreen };
