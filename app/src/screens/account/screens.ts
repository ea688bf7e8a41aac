import type { ScreenList } from '../../navigation/types';

export type AccountParams = Record<never, never>;

export const accountScreens: ScreenList<AccountParams> = {};
