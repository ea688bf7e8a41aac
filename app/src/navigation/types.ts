import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from '../screens/account/screens';
import type { GeofenceParams } from '../screens/geofence/screens';
import type { RoomParams } from '../screens/room/screens';
import type { HouseholdParams } from '../screens/household/screens';
import type { InsightParams } from '../screens/insights/screens';
import type { InstallerParams } from '../screens/installer/screens';
import type { NotificationParams } from '../screens/notifications/screens';
import type { ScheduleParams } from '../screens/schedules/screens';
import type { SettingsParams } from '../screens/settings/screens';
import type { SetupParams } from '../screens/setup/screens';
import type { StatisticsParams } from '../screens/statistics/screens';
import type { SupportParams } from '../screens/support/screens';
import type { VoiceParams } from '../screens/voice/screens';
import type { WeatherParams } from '../screens/weather/screens';
import type { WindowParams } from '../screens/windows/screens';

export type SignedOutParams = { SignIn: undefined; Code: { email: string } };

export type TabParams = {
  Home: undefined;
  Schedules: undefined;
  Insights: undefined;
  More: undefined;
};

/** The screens of a signed-in user. Each area declares its own, in its `screens.ts`. */
export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  GeofenceParams &
  RoomParams &
  HouseholdParams &
  InsightParams &
  InstallerParams &
  NotificationParams &
  ScheduleParams &
  SettingsParams &
  SetupParams &
  StatisticsParams &
  SupportParams &
  VoiceParams &
  WeatherParams &
  WindowParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type ScreenList<Params> = {
  [Name in keyof Params & keyof StackParams]?: ComponentType<ScreenProps<Name>>;
};

declare global {
  // This is how React Navigation is told the types of `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
