import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, typography, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  /** For text on a fill; otherwise use `tone`. */
  color?: string;
  align?: 'center' | 'right';
  /** Takes the free width of a row. */
  grow?: boolean;
}

const SPACE_BEFORE_UNIT = /(\d) (?=(?:min|h|kWh|k?m|(?:minute|hour|day|week|month)s?)\b)/g;

/** No line ends between a number and its unit, also in words that come from the server. */
function keepUnits(text: ReactNode): ReactNode {
  if (Array.isArray(text)) return Children.map(text, keepUnits);
  return typeof text === 'string' ? text.replace(SPACE_BEFORE_UNIT, '$1\u00a0') : text;
}

export function Text({
  variant = 'body',
  tone = 'text',
  color,
  align,
  grow,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const tones = useTones();
  const alreadyLarge = (typography[variant].fontSize ?? 0) > 20;
  return (
    <NativeText
      maxFontSizeMultiplier={alreadyLarge ? 1.3 : 2}
      style={[
        styles.base,
        variants[variant],
        color ? { color } : tones[tone],
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {keepUnits(children)}
    </NativeText>
  );
}

const useTones = makeStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  // Without these, text in a row or a centred column runs off a phone's screen instead of wrapping.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});
