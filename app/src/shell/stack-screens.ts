import type { ScreenList } from '../navigation/types';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DataKeptScreen } from '../screens/account/DataKeptScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { TimeZoneScreen } from '../screens/account/TimeZoneScreen';
import { EnergyUseScreen } from '../screens/costs/EnergyUseScreen';
import { MeterScreen } from '../screens/costs/MeterScreen';
import { PricesScreen } from '../screens/costs/PricesScreen';
import { RoomSizesScreen } from '../screens/costs/RoomSizesScreen';
import { GeofencingScreen } from '../screens/geofence/GeofencingScreen';
import { HomeAreaScreen } from '../screens/geofence/HomeAreaScreen';
import { HealthScreen } from '../screens/health/HealthScreen';
import { HouseholdScreen } from '../screens/household/HouseholdScreen';
import { SuggestionsScreen } from '../screens/insights/SuggestionsScreen';
import { InstallerCodeScreen } from '../screens/installer/entry/InstallerCodeScreen';
import { InstallerPinScreen } from '../screens/installer/entry/InstallerPinScreen';
import { InstallerModeScreen } from '../screens/installer/InstallerModeScreen';
import { HomeLocationScreen } from '../screens/location/HomeLocationScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { RoomDetailScreen } from '../screens/room/RoomDetailScreen';
import { ComingUpScreen } from '../screens/schedules/ComingUpScreen';
import { ScheduleEditorScreen } from '../screens/schedules/ScheduleEditorScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { AddHomeScreen } from '../screens/setup/AddHomeScreen';
import { RoomsSetupScreen } from '../screens/setup/RoomsSetupScreen';
import { NewStationScreen } from '../screens/station/NewStationScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { RemoteSupportScreen } from '../screens/support/RemoteSupportScreen';
import { VoiceScreen } from '../screens/voice/VoiceScreen';
import { WeatherScreen } from '../screens/weather/WeatherScreen';
import { WindowHistoryScreen } from '../screens/windows/WindowHistoryScreen';

export const stackScreens: ScreenList = {
  Account: AccountScreen,
  AddHome: AddHomeScreen,
  Appearance: AppearanceScreen,
  ComingUp: ComingUpScreen,
  DataKept: DataKeptScreen,
  DeleteAccount: DeleteAccountScreen,
  EnergyUse: EnergyUseScreen,
  Geofencing: GeofencingScreen,
  Health: HealthScreen,
  HomeArea: HomeAreaScreen,
  HomeLocation: HomeLocationScreen,
  Household: HouseholdScreen,
  InstallerCode: InstallerCodeScreen,
  InstallerMode: InstallerModeScreen,
  InstallerPin: InstallerPinScreen,
  Meter: MeterScreen,
  NewStation: NewStationScreen,
  NotificationSettings: NotificationSettingsScreen,
  Notifications: NotificationsScreen,
  Prices: PricesScreen,
  RemoteSupport: RemoteSupportScreen,
  RoomDetail: RoomDetailScreen,
  RoomSizes: RoomSizesScreen,
  RoomsSetup: RoomsSetupScreen,
  ScheduleEditor: ScheduleEditorScreen,
  Statistics: StatisticsScreen,
  Suggestions: SuggestionsScreen,
  TimeZone: TimeZoneScreen,
  Voice: VoiceScreen,
  Weather: WeatherScreen,
  WindowHistory: WindowHistoryScreen,
};
