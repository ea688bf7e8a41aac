import type { ScreenList } from '../../navigation/types';

export type HouseholdParams = Record<never, never>;

export const householdScreens: ScreenList<HouseholdParams> = {};
