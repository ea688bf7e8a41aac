import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { typography, type TextVariant } from '../../theme';
import { Text } from './Text';

const SMALLEST_SIZE = 11;
/** Shorter words fit the narrowest card. */
const LONG_WORD = /[^\s-]{8}/;

type FittedTextProps = ComponentProps<typeof Text> & { variant: TextVariant; children: string };

/** A character's width in bold Inter as a share of the font size, erring on the wide side. */
function widthOf(character: string): number {
  if (/[ijlI.,'’]/.test(character)) return 0.3;
  if (/[frt]/.test(character)) return 0.43;
  if (/[mwMW]/.test(character) || character > '\u2e7f') return 1;
  return character === character.toLowerCase() ? 0.63 : 0.76;
}

/** For names that people chose. It takes the width of its box, and shrinks to keep words whole. */
export function FittedText(props: FittedTextProps): ReactNode {
  return LONG_WORD.test(props.children) ? <Shrinking {...props} /> : <Text {...props} />;
}

function Shrinking({ style, numberOfLines, ...text }: FittedTextProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const {
    fontSize = SMALLEST_SIZE,
    lineHeight = fontSize,
    letterSpacing = 0,
    textTransform,
  } = StyleSheet.flatten([typography[text.variant], style]);
  const words = (textTransform ? text.children.toUpperCase() : text.children).split(/[\s-]+/);
  const fitting = words
    .map((word) => [...word].map(widthOf))
    .map((widths) => (width - widths.length * letterSpacing) / widths.reduce((a, b) => a + b, 0))
    .reduce((least, size) => Math.min(least, Math.floor(size / fontScale)), fontSize);
  const size = Math.max(SMALLEST_SIZE, fitting);
  return (
    <Text
      {...text}
      // Where lines are limited, a word that fits at no size ends in "…" instead of breaking.
      numberOfLines={numberOfLines && fitting < SMALLEST_SIZE ? 1 : numberOfLines}
      // A screen that is covered by another measures nothing.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[
        style,
        !text.grow && styles.wide,
        { fontSize: size, lineHeight: lineHeight - (fontSize - size) },
      ]}
    />
  );
}

const styles = StyleSheet.create({ wide: { alignSelf: 'stretch' } });
