import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { LOGO_PATH, LOGO_STROKE } from './logo-shape';

/** The mark on its round tile. */
export function Logo({ size = 72 }: { size?: number }): ReactNode {
  const { background, foreground } = useTheme().fill('primary');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={background} />
        <Path
          d={LOGO_PATH}
          fill="none"
          stroke={foreground}
          strokeWidth={LOGO_STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
