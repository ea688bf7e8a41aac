import type { ScreenList } from '../../navigation/types';

export type InstallerParams = Record<never, never>;

export const installerScreens: ScreenList<InstallerParams> = {};
