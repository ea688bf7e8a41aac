import type { ScreenList } from '../../navigation/types';

export type SetupParams = { AddHome: undefined; RoomsSetup: undefined };

export const setupScreens: ScreenList<SetupParams> = {};
