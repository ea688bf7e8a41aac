import type { ScreenList } from '../../navigation/types';

export type StatisticsParams = { Statistics: { roomId?: string } };

export const statisticsScreens: ScreenList<StatisticsParams> = {};
