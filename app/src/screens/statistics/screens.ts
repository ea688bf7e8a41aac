import type { ScreenList } from '../../navigation/types';
import { StatisticsScreen } from './StatisticsScreen';

export type StatisticsParams = { Statistics: { roomId?: string } | undefined };

export const statisticsScreens: ScreenList<StatisticsParams> = { Statistics: StatisticsScreen };
