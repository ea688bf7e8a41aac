import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Row, Stack } from '../base/Stack';
import { useAnnouncement } from '../base/useAnnouncement';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** Why an input was refused. Renders nothing without a message. */
export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon icon={CircleAlert} tone="danger" size={16} />
      <Text variant="caption" tone="danger">
        {message}
      </Text>
    </Row>
  );
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm" grow={grow}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

// Nearer to its own input than to the next label.
const styles = StyleSheet.create({ hint: { marginTop: -2, marginBottom: space.xs } });
