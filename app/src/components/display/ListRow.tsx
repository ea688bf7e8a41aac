import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space, type Tone } from '../../theme';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { Card } from './Card';
import { FittedText } from './FittedText';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'accessibilityHint' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Takes the icon tile's place. */
  left?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Takes the chevron's place. A row that can be pressed may not hold another control. */
  right?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  left,
  value,
  right,
  onPress,
  ...rest
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {left ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <FittedText variant="strong" tone={tone === 'danger' ? tone : 'text'}>
          {title}
        </FittedText>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {right ?? (onPress && <Icon icon={ChevronRight} tone="muted" size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable feedback="dim" onPress={onPress} style={styles.row} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={rest.testID}>
      {content}
    </View>
  );
}

/** A card of rows with a rule between them. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card padded={false} gap="none" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
  group: { paddingHorizontal: 14, paddingVertical: 2 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
}));
