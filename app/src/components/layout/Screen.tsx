import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space } from '../../theme';
import { column } from './column';
import { FadeIn } from './FadeIn';
import { usePullToRefresh } from './usePullToRefresh';

/** What every screen shows under its header, such as the offline bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything. */
  backdrop?: ReactNode;
  /** False where the content is a list that scrolls itself. */
  scroll?: boolean;
  /** False where the content sets its own margins. */
  padded?: boolean;
  /** Centres short content vertically. */
  centred?: boolean;
  /** Turns on pull-to-refresh. Give it always or never: a change remounts the content on Android. */
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  header,
  children,
  footer,
  backdrop,
  scroll = true,
  padded = true,
  centred,
  onRefresh,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = usePullToRefresh(onRefresh);

  const bottom = aboveTabBar ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: header ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const content = (
    <FadeIn
      style={[
        column,
        scroll ? styles.growing : styles.filling,
        padded ? styles.padded : styles.flush,
        centred && styles.centred,
        !footer && { marginBottom: bottom },
      ]}
    >
      {children}
    </FadeIn>
  );
  const scroller = {
    keyboardShouldPersistTaps: 'handled',
    style: styles.filling,
    contentContainerStyle: styles.growing,
    refreshControl,
    children: content,
  } as const;
  // A tab's fields are all in sheets, which make way for the keyboard themselves.
  const scrolling = aboveTabBar ? (
    <ScrollView {...scroller} />
  ) : (
    <KeyboardAwareScrollView
      {...scroller}
      bottomOffset={size.keyboardClearance + (footer ? footerHeight : 0)}
    />
  );

  return (
    <View style={[styles.page, safeArea]}>
      {backdrop}
      {header}
      {banner}
      {scroll ? scrolling : content}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, Boolean(header) && styles.ruled, { paddingBottom: bottom }]}
        >
          <View
            style={[column, styles.footerContent]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  filling: { flex: 1 },
  growing: { flexGrow: 1 },
  padded: { gap: space.md, paddingTop: 14, paddingBottom: space.lg },
  flush: { paddingHorizontal: 0 },
  centred: { justifyContent: 'center' },
  footer: { backgroundColor: colors.page },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
