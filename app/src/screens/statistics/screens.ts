import type { ScreenList } from '../../navigation/types';

export type StatisticsParams = { Statistics: { roomId?: string } | undefined };

export const statisticsScreens: ScreenList<StatisticsParams> = {};
