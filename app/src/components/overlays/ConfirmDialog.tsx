import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView } from 'react-native';
import { create } from 'zustand';
import { makeStyles, radius, space } from '../../theme';
import { Stack } from '../base/Stack';
import { Button } from '../controls/Button';
import { FittedText } from '../display/FittedText';
import { IconTile } from '../display/Icon';
import { Text } from '../display/Text';
import { FadeIn } from '../layout/FadeIn';

interface Question {
  title: string;
  message?: string;
  /** Says what will happen: "Delete schedule", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: LucideIcon;
}

type OpenQuestion = Question & { resolve: (confirmed: boolean) => void };

const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

function answer(confirmed: boolean): void {
  useQuestion.getState().question?.resolve(confirmed);
  useQuestion.setState({ question: null });
}

const decline = (): void => answer(false);

/** Asks before an action. Cancelling, going back or a newer question all answer false. */
export function confirm(question: Question): Promise<boolean> {
  decline();
  Keyboard.dismiss();
  return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}

export function ConfirmDialog(): ReactNode {
  const styles = useStyles();
  const question = useQuestion((state) => state.question);
  useEffect(() => decline, []);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, icon } = question;
  const tone = destructive ? 'danger' : 'primary';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={decline}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre} bounces={false}>
        <FadeIn onAccessibilityEscape={decline} style={styles.dialog}>
          <Stack gap="sm" align="center">
            {icon && <IconTile icon={icon} tone={tone} size={52} />}
            <FittedText variant="title" role="heading" aria-level={2} align="center">
              {title}
            </FittedText>
            {message ? (
              <Text tone="muted" align="center">
                {message}
              </Text>
            ) : null}
          </Stack>
          {/* Cancel comes first for the focus, so that a stray Enter destroys nothing. */}
          <Stack gap="sm" style={styles.answers}>
            <Button label={cancelLabel} variant="outline" onPress={decline} />
            <Button label={confirmLabel} tone={tone} onPress={() => answer(true)} />
          </Stack>
        </FadeIn>
      </ScrollView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  answers: { flexDirection: 'column-reverse' },
}));
