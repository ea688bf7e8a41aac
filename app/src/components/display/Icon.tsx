import type { LucideIcon } from 'lucide-react-native';
import { memo, useContext } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName, type Tone } from '../../theme';
import { FirstFrameContext } from '../base/first-frame';

// Each stroke of an icon is a component of its own, and together they are half of a page's views.
// So icons are memoised, and only keep their place in the first frame, where nobody sees them yet.

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ColorName;
  /** For an icon on a fill; otherwise use `tone`. */
  color?: string;
}

/** Hidden from screen readers: a label always goes with it. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = 'text',
  color,
}: IconProps) {
  const { colors } = useTheme();
  if (useContext(FirstFrameContext)) return <View style={{ width: size, height: size }} />;
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[tone]} />
    </View>
  );
});

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'primary',
  size = 36,
}: IconTileProps) {
  const { tint } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tint(tone, 0.1),
      }}
    >
      <Icon icon={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
});
