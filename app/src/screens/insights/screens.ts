import type { ScreenList } from '../../navigation/types';

export type InsightParams = Record<never, never>;

export const insightScreens: ScreenList<InsightParams> = {};
