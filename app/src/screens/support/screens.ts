import type { ScreenList } from '../../navigation/types';

export type SupportParams = Record<never, never>;

export const supportScreens: ScreenList<SupportParams> = {};
