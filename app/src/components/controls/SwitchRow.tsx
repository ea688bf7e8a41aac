import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { makeStyles, radius } from '../../theme';
import { ListRow, type ListRowProps } from '../display/ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled' | 'aria-label'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Says "On" or "Off" in the switch's place, for someone who may not change it. */
  readOnly?: boolean;
}

/** The whole row is the switch, so a thumb cannot miss it and a screen reader meets it once. */
export function SwitchRow({ value, onChange, readOnly, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const slide = {
    transform: [{ translateX: value ? 20 : 0 }],
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : 140,
  } as const;
  if (readOnly) return <ListRow {...row} value={value ? 'On' : 'Off'} />;
  return (
    <ListRow
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      }
      {...row}
    />
  );
}

const useStyles = makeStyles(({ colors, fill, tint }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: tint('muted', 0.72) },
  trackOn: { backgroundColor: fill('primary').background },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.knob },
}));
