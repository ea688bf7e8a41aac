import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { InsightsView, SystemMode } from '@roomtide/core/contract';
import type { TemplateKey } from '@roomtide/core/schedule';
import type { ComponentType } from 'react';

export type SignedOutParams = { SignIn: undefined; Code: { email: string } };

type InsightsPanel = 'savings' | 'costs' | 'statistics';

export type TabParams = {
  Home: undefined;
  Schedules: undefined;
  Insights: { panel: InsightsPanel } | undefined;
  More: undefined;
};

/** The screens of a signed-in user. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Account: undefined;
  AddHome: undefined;
  Appearance: undefined;
  ComingUp: { roomId: string };
  DataKept: undefined;
  DeleteAccount: undefined;
  EnergyUse: { season: SystemMode };
  Geofencing: undefined;
  Health: undefined;
  HomeArea: undefined;
  HomeLocation: undefined;
  Household: undefined;
  InstallerCode: undefined;
  InstallerMode: { homeId: string };
  InstallerPin: undefined;
  Meter: { season: SystemMode };
  NewStation: undefined;
  NotificationSettings: undefined;
  Notifications: undefined;
  Prices: { season: SystemMode };
  RemoteSupport: undefined;
  RoomDetail: { roomId: string };
  RoomSizes: { season: SystemMode };
  RoomsSetup: undefined;
  /** Without `scheduleId`, a new schedule for `roomId`, from a template or as a copy. */
  ScheduleEditor: { scheduleId?: string; template?: TemplateKey; copyOf?: string; roomId?: string };
  Statistics: { roomId?: string } | undefined;
  /** It takes the view that the tab shows, to open on an answer that is cached. */
  Suggestions: InsightsView;
  TimeZone: undefined;
  Voice: undefined;
  Weather: undefined;
  WindowHistory: { roomId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type ScreenList = {
  [Name in Exclude<keyof StackParams, 'Tabs'>]: ComponentType<ScreenProps<Name>>;
};

declare global {
  // This is how React Navigation is told the types of `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
