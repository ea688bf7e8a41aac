import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile, Row, Stack, Text } from '../../../components';

interface AdviceHeadingProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

export function AdviceHeading({ icon, title, subtitle }: AdviceHeadingProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}
