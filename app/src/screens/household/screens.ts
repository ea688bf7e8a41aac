import type { ScreenList } from '../../navigation/types';
import { HouseholdScreen } from './HouseholdScreen';

export type HouseholdParams = { Household: undefined };

export const householdScreens: ScreenList<HouseholdParams> = { Household: HouseholdScreen };
