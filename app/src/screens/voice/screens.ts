import type { ScreenList } from '../../navigation/types';

export type VoiceParams = Record<never, never>;

export const voiceScreens: ScreenList<VoiceParams> = {};
