import type { ScreenList } from '../../navigation/types';
import { AppearanceScreen } from './AppearanceScreen';

export type SettingsParams = { Appearance: undefined };

export const settingsScreens: ScreenList<SettingsParams> = { Appearance: AppearanceScreen };
