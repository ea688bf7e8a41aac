import type { ScreenList } from '../../navigation/types';
import { AccountScreen } from './AccountScreen';
import { DataKeptScreen } from './DataKeptScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { TimeZoneScreen } from './TimeZoneScreen';

export type AccountParams = {
  Account: undefined;
  TimeZone: undefined;
  DataKept: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenList<AccountParams> = {
  Account: AccountScreen,
  TimeZone: TimeZoneScreen,
  DataKept: DataKeptScreen,
  DeleteAccount: DeleteAccountScreen,
};
