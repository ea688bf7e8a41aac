import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme';
import { Row } from '../base/Stack';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface FigureTileProps {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  value: string;
  caption?: string;
  onPress?: () => void;
}

/** One figure with its name. Put two in a `Row align="stretch"`. */
export function FigureTile({
  icon,
  tone = 'primary',
  label,
  value,
  caption,
  onPress,
}: FigureTileProps): ReactNode {
  return (
    <Card grow gap="xs" onPress={onPress}>
      <Row>
        <Icon icon={icon} tone={tone} size={16} />
        <Text variant="eyebrow" tone="muted">
          {label}
        </Text>
      </Row>
      <Text variant="figureSmall">{value}</Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}
