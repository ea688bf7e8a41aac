import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components';
import type { TabParams } from '../navigation/types';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { ScheduleListScreen } from '../screens/schedules/ScheduleListScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { size, typography, useTheme } from '../theme';

const Tab = createBottomTabNavigator<TabParams>();
const ICONS = { Home: House, Schedules: CalendarDays, Insights: Leaf, More: LayoutGrid };
const BAR_HEIGHT = 62;

const isChosen = ({ key }: { key: string }, { routes, index }: NavigationState): boolean =>
  routes[index]?.key === key;

export function Tabs(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route, navigation }) => ({
        headerShown: false,
        // The bar asks for each icon as both focused and not, and shows one of the two.
        tabBarIcon: ({ color, focused }) =>
          focused === isChosen(route, navigation.getState()) && (
            <Icon icon={ICONS[route.name]} color={color} size={22} />
          ),
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2, borderTopWidth: size.border },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Schedules" component={ScheduleListScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
