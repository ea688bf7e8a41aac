import type { ScreenList } from '../../navigation/types';
import { InstallerCodeScreen } from './entry/InstallerCodeScreen';
import { InstallerPinScreen } from './entry/InstallerPinScreen';
import { InstallerModeScreen } from './InstallerModeScreen';

export type InstallerParams = {
  InstallerPin: undefined;
  InstallerCode: undefined;
  InstallerMode: { homeId: string };
};

export const installerScreens: ScreenList<InstallerParams> = {
  InstallerPin: InstallerPinScreen,
  InstallerCode: InstallerCodeScreen,
  InstallerMode: InstallerModeScreen,
};
