import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { makeStyles, radius, space, ThemeContext, useTheme, type Tone } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { IconTile } from '../display/Icon';
import { Text } from '../display/Text';
import { column } from '../layout/column';
import { Row, Stack } from '../layout/Stack';

export const useOpenSheets = create(() => 0);

interface SheetProps {
  /** Must stop showing the sheet: by then a swipe may have taken it off the screen. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content. The children are mounted afresh at each opening, and at
 * `OverlayProvider`: they see the theme, but no other context from between there and here.
 */
export function Sheet({ open = true, ...sheet }: SheetProps & { open?: boolean }): ReactNode {
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ onClose, title, subtitle, icon, tone, children }: SheetProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    useOpenSheets.setState((count) => count + 1);
    return () => {
      sheet?.dismiss();
      useOpenSheets.setState((count) => count - 1);
    };
  }, []);
  useAndroidBack(onClose);

  return (
    <BottomSheetModal
      ref={modal}
      // A sheet that slides out after being unmounted must not close its successor.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - space.xl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default the sheet is one "adjustable" element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeContext value={theme}>
          <Stack
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[column, { paddingBottom: insets.bottom + space.xl }]}
          >
            <Row gap="md">
              {icon && <IconTile icon={icon} tone={tone} size={48} />}
              <Stack gap="none" grow>
                <Text variant="title" role="heading" aria-level={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="small" tone="muted">
                    {subtitle}
                  </Text>
                ) : null}
              </Stack>
              <IconButton icon={X} label="Close" variant="ghost" tone="muted" onPress={onClose} />
            </Row>
            {children}
          </Stack>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function useAndroidBack(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, []);
}

function Backdrop({ style, ...position }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...position}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Leave this sheet"
      style={[style, styles.backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors, tint }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.md,
    borderRadius: 2,
    backgroundColor: tint('muted', 0.35),
  },
}));
