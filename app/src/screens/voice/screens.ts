import type { ScreenList } from '../../navigation/types';
import { VoiceScreen } from './VoiceScreen';

export type VoiceParams = { Voice: undefined };

export const voiceScreens: ScreenList<VoiceParams> = { Voice: VoiceScreen };
