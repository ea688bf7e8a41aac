import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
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
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

/** Children side by side. */
export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap="sm" align="center" style={[layout, style]} {...rest} />;
}
