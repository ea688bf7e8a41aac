import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme';
import { Stack } from '../base/Stack';
import { Button } from '../controls/Button';
import { IconTile } from '../display/Icon';
import { Text } from '../display/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button style={styles.action} {...action} />}
    </Stack>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorState({
  title = 'This could not be loaded',
  message,
  onRetry,
  retrying,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={title}
      message={message}
      action={{
        label: 'Try again',
        icon: RotateCw,
        variant: 'outline',
        loading: retrying,
        onPress: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.xl, paddingHorizontal: space.sm },
  words: { maxWidth: 300 },
  action: { minWidth: 180 },
});
