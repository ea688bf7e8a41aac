import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import type { TabParams } from '../navigation/types';
import { makeStyles, size } from '../theme';

const ICONS = { Home: House, Schedules: CalendarDays, Insights: Leaf, More: LayoutGrid };
const BAR_HEIGHT = 62;

/** VoiceOver knows tabs only as the buttons of a tab bar. */
const [BAR_ROLE, TAB_ROLE] =
  Platform.OS === 'ios' ? (['tabbar', 'button'] as const) : (['tablist', 'tab'] as const);

/** The navigator's own bar delays Home: it draws each icon twice, among animated views. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { bottom: paddingBottom, left: paddingLeft, right: paddingRight } = insets;
  return (
    <View
      accessibilityRole={BAR_ROLE}
      style={[styles.bar, { paddingBottom, paddingLeft, paddingRight }]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const chosen = index === state.index;
        const tone = chosen ? 'primary' : 'muted';
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-selected={chosen}
            feedback="dim"
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <Icon icon={ICONS[name as keyof TabParams]} tone={tone} size={22} />
            <Text variant="badge" tone={tone} allowFontScaling={false}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: size.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, height: BAR_HEIGHT - size.border, paddingTop: 10 },
}));
