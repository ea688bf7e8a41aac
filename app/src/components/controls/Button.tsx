import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size as sizes, space, useTheme } from '../../theme';
import type { Fill, Theme, Tone } from '../../theme';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { useSinglePress } from '../base/useSinglePress';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

type Variant = 'solid' | 'outline' | 'ghost';

interface ButtonProps extends Pick<TouchableProps, 'aria-label' | 'disabled' | 'style' | 'testID'> {
  label: string;
  onPress: () => void;
  variant?: Variant;
  tone?: Tone;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

function paint(theme: Theme, variant: Variant | 'inert', tone?: Tone): Fill & { border?: string } {
  const { colors } = theme;
  switch (variant) {
    case 'solid':
      return theme.fill(tone ?? 'primary');
    case 'inert':
      return { background: theme.tint('muted', 0.4), foreground: colors.text };
    case 'outline':
      return {
        background: colors.card,
        foreground: colors[tone ?? 'text'],
        border: tone ? theme.tint(tone, 0.45) : colors.border,
      };
    case 'ghost':
      return { background: 'transparent', foreground: colors[tone ?? 'primary'] };
  }
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone,
  size = 'large',
  icon,
  loading,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  // Its label often says what is still missing, and would vanish on a faded colour.
  const look = disabled && !loading && variant === 'solid' ? 'inert' : variant;
  const { background, foreground, border = background } = paint(useTheme(), look, tone);
  const sendOnce = useSinglePress(onPress);
  const large = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading ?? false}
      disabled={disabled || loading}
      onPress={loading === undefined ? () => onPress() : sendOnce}
      style={[
        styles.button,
        styles[size],
        grow && styles.grow,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
      {...rest}
    >
      {loading && <ActivityIndicator aria-hidden color={foreground} />}
      {!loading && icon && <Icon icon={icon} color={foreground} size={large ? 19 : 16} />}
      <Text variant={large ? 'button' : 'label'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    paddingVertical: space.xs,
  },
  large: {
    minHeight: sizes.control,
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
    gap: space.sm,
  },
  small: { minHeight: sizes.touch, borderRadius: radius.card, paddingHorizontal: 10, gap: 6 },
  grow: { flex: 1 },
});
