import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
  ref?: Ref<View>;
}

/** Children below one another. */
export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps): ReactNode {
  return <View style={[layout(gap, { align, justify, grow }), style]} {...rest} />;
}

/** Children side by side. */
export function Row({
  gap = 'sm',
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  const look = [styles.row, wrap && styles.wrap, layout(gap, { align, justify, grow }), style];
  return <View style={look} {...rest} />;
}

/** From the sheet where it can be: a style made while rendering is converted anew for each view. */
function layout(gap: Space | 'none', { align, justify, grow }: StackProps): StyleProp<ViewStyle> {
  return [
    gap !== 'none' && gaps[gap],
    align && { alignItems: align },
    justify && { justifyContent: justify },
    grow && styles.grow,
  ];
}

export const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
