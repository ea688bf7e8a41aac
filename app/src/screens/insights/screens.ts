import type { InsightsView } from '@roomtide/core/contract';
import type { ScreenList } from '../../navigation/types';
import { EnergyUseScreen } from './EnergyUseScreen';
import { SuggestionsScreen } from './SuggestionsScreen';

/** Both take the view that the tab shows, so they open on the answer that it already has. */
export type InsightParams = { Suggestions: InsightsView; EnergyUse: InsightsView };

export const insightScreens: ScreenList<InsightParams> = {
  Suggestions: SuggestionsScreen,
  EnergyUse: EnergyUseScreen,
};
