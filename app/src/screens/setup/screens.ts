import type { ScreenList } from '../../navigation/types';
import { AddHomeScreen } from './AddHomeScreen';
import { RoomsSetupScreen } from './RoomsSetupScreen';

export type SetupParams = { AddHome: undefined; RoomsSetup: undefined };

export const setupScreens: ScreenList<SetupParams> = {
  AddHome: AddHomeScreen,
  RoomsSetup: RoomsSetupScreen,
};
