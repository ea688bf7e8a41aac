import type { ScreenList } from '../../navigation/types';

export type SettingsParams = Record<never, never>;

export const settingsScreens: ScreenList<SettingsParams> = {};
