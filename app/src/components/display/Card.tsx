import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, size, useTheme, type Space, type Tone } from '../../theme';
import { gaps } from '../base/Stack';
import { Touchable } from '../base/Touchable';

interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'testID' | 'role' | 'aria-label' | 'onLayout'
> {
  /** Colours the border. */
  tone?: Tone;
  gap?: Space | 'none';
  padded?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

export function Card({
  tone,
  gap = 'sm',
  padded = true,
  grow,
  onPress,
  disabled,
  style,
  ...rest
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const look = [
    styles.card,
    padded && styles.padded,
    grow && styles.grow,
    gap !== 'none' && gaps[gap],
    tone && { borderColor: colors[tone] },
    style,
  ];
  if (!onPress) return <View style={look} {...rest} />;
  return <Touchable onPress={onPress} disabled={disabled} style={look} {...rest} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  padded: { padding: 14 },
  grow: { flex: 1 },
}));
