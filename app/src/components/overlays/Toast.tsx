import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, space, ThemeContext, type Tone } from '../../theme';
import { themes } from '../../theme/themes';
import { Row, Stack } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { useAnnouncement } from '../base/useAnnouncement';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { column } from '../layout/column';
import { FadeIn } from '../layout/FadeIn';

interface ToastContent {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 3500;
const LONG_MS = 8000;
/** Clears the tab bar, and a screen's pinned button. */
const ABOVE_TABS = 80;

const useToast = create<{ content: ToastContent | null }>(() => ({ content: null }));
const show = (content: ToastContent): void => useToast.setState({ content });
const hide = (): void => useToast.setState({ content: null });

/** A passing message near the foot of the screen. A tap or a newer one removes it. */
export const toast = {
  show,
  hide,
  success: (message: string, action?: ToastContent['action']): void =>
    show({ message, action, tone: 'success', icon: CircleCheck }),
  error: (message: string, action?: ToastContent['action']): void =>
    show({ message, action, tone: 'danger', icon: CircleAlert }),
  /** For a mutation's `onError`. */
  failure: ({ message }: Error): void => toast.error(message),
  /**
   * Tells how a change went, and resolves to whether it worked. Unlike the callbacks of `mutate`,
   * this also runs when the change has unmounted the control that asked for it.
   */
  outcome: (change: Promise<unknown>, success?: string): Promise<boolean> =>
    change.then(
      () => {
        if (success) toast.success(success);
        return true;
      },
      (error: Error) => {
        toast.failure(error);
        return false;
      },
    ),
};

export function Toast(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const content = useToast((state) => state.content);

  useAnnouncement(content && [content.title, content.message].filter(Boolean).join('. '));
  useEffect(() => hide, []);
  useEffect(() => {
    if (!content) return;
    const brief = content.tone === 'success' && !content.action;
    const timer = setTimeout(hide, brief ? BRIEF_MS : LONG_MS);
    return () => clearTimeout(timer);
  }, [content]);
  if (!content) return null;

  const { message, title, tone = 'primary', icon = Info, action } = content;
  return (
    <KeyboardStickyView
      style={[styles.anchor, styles.passThrough, { bottom: bottom + ABOVE_TABS }]}
    >
      <FadeIn key={message} style={[column, styles.passThrough]}>
        <ThemeContext value={themes.dark}>
          <Row style={styles.toast}>
            <Touchable
              role={tone === 'danger' ? 'alert' : 'status'}
              feedback="dim"
              onPress={hide}
              style={styles.words}
            >
              <Icon icon={icon} tone={tone} size={22} />
              <Stack gap="none" grow>
                {title ? (
                  <Text variant="strong" numberOfLines={2}>
                    {title}
                  </Text>
                ) : null}
                {/* One with a title and a button is a notification, whose whole text is in the inbox. */}
                <Text
                  variant={title ? 'caption' : 'label'}
                  numberOfLines={title && action ? 2 : undefined}
                >
                  {message}
                </Text>
              </Stack>
            </Touchable>
            {action && (
              <Button
                label={action.label}
                variant="ghost"
                size="small"
                onPress={() => {
                  hide();
                  action.onPress();
                }}
              />
            )}
          </Row>
        </ThemeContext>
      </FadeIn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0 },
  passThrough: { pointerEvents: 'box-none' },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  toast: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    // Slate in both themes, so that it is never taken for one of the cards that it covers.
    backgroundColor: themes.dark.colors.border,
    boxShadow: '0 8px 24px rgba(3, 6, 12, 0.35)',
  },
});
