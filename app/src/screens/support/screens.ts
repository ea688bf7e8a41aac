import type { ScreenList } from '../../navigation/types';
import { RemoteSupportScreen } from './RemoteSupportScreen';

export type SupportParams = { RemoteSupport: undefined };

export const supportScreens: ScreenList<SupportParams> = { RemoteSupport: RemoteSupportScreen };
