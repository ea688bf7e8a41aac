import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme';
import { Row, Stack } from '../base/Stack';
import { useAnnouncement } from '../base/useAnnouncement';
import { Card } from '../display/Card';
import { IconTile } from '../display/Icon';
import { Text } from '../display/Text';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  message: string;
  title?: string;
  footnote?: string;
  /** `primary` and `muted` inform quietly; the others colour the border and the title. */
  tone?: Tone;
  icon?: LucideIcon;
  /** Buttons, below the text. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  footnote,
  tone = 'primary',
  icon = ICONS[tone] ?? Info,
  children,
}: NoticeProps): ReactNode {
  const accent = tone === 'primary' || tone === 'muted' ? undefined : tone;
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);
  return (
    <Card tone={accent} gap="md">
      <Row gap="md" align="stretch" role={isError ? 'alert' : undefined}>
        <IconTile icon={icon} tone={tone} />
        <Stack gap="none" justify="center" grow>
          {title ? (
            <Text variant="strong" tone={accent}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'small'} tone={title ? 'muted' : 'text'}>
            {message}
          </Text>
          {footnote ? (
            <Text variant="badge" tone="muted" style={styles.footnote}>
              {footnote}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: space.xs } });
