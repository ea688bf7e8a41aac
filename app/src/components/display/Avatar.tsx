import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Text } from './Text';

/** A person's initials in a circle. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const styles = useStyles();
  const initials = name
    .split(' ', 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant={size > 40 ? 'heading' : 'label'} tone="primary" allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tint('primary'),
  },
}));
