import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  /** For text on a fill; otherwise use `tone`. */
  color?: string;
  align?: 'center' | 'right';
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  color,
  align,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const alreadyLarge = (typography[variant].fontSize ?? 0) > 20;
  return (
    <NativeText
      maxFontSizeMultiplier={alreadyLarge ? 1.3 : 2}
      style={[
        styles.base,
        variants[variant],
        { color: color ?? colors[tone] },
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  // Without this, text in a row runs off a phone's screen instead of wrapping.
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});
