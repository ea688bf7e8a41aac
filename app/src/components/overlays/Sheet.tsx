import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { makeStyles, radius, space, ThemeContext, useTheme, type Tone } from '../../theme';
import { Row, Stack } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { IconButton } from '../controls/IconButton';
import { FittedText } from '../display/FittedText';
import { IconTile } from '../display/Icon';
import { Text } from '../display/Text';
import { column } from '../layout/column';
import { toast } from './Toast';
import { useCloseOnLeaving } from './useCloseOnLeaving';
import { useFieldInView } from './useFieldInView';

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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const { scrollerRef, contentRef, onScrollerLayout } = useFieldInView();

  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    // It would lie over the sheet's controls.
    toast.hide();
    sheet?.present();
    useOpenSheets.setState((count) => count + 1);
    return () => {
      sheet?.dismiss();
      useOpenSheets.setState((count) => count - 1);
    };
  }, []);
  useCloseOnLeaving(onClose);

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
      <BottomSheetScrollView
        ref={scrollerRef}
        onLayout={onScrollerLayout}
        keyboardShouldPersistTaps="handled"
      >
        <ThemeContext value={theme}>
          <Stack
            ref={contentRef}
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[column, { paddingBottom: insets.bottom + space.xl }]}
          >
            <Row gap="md" style={styles.heading}>
              {icon && <IconTile icon={icon} tone={tone} size={48} />}
              <Stack gap="none" grow>
                <FittedText variant="title" role="heading" aria-level={2}>
                  {title}
                </FittedText>
                {subtitle ? (
                  <Text variant="small" tone="muted">
                    {subtitle}
                  </Text>
                ) : null}
              </Stack>
              <IconButton
                icon={X}
                label="Close"
                variant="ghost"
                tone="muted"
                onPress={onClose}
                style={styles.close}
              />
            </Row>
            {children}
          </Stack>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop({ style, ...position }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  const { close } = useBottomSheet();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <BottomSheetBackdrop
      {...position}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      // Its own tap would take the second half of the double tap that opened the sheet.
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, styles.backdrop]}
    >
      <Touchable
        aria-label="Leave this sheet"
        feedback="dim"
        // A tap beside the keyboard is meant to put it away, not to lose what was typed.
        onPress={() => (typing ? Keyboard.dismiss() : close())}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors, tint }) => ({
  heading: { marginBottom: space.xs },
  close: { alignSelf: 'flex-start', marginHorizontal: -10 },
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
