import type { Coordinates } from '@roomtide/core/contract';
import { movedBy, offsetBetween } from '@roomtide/core/presence';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon, Text } from '../../../components';
import { makeStyles, radius, size, space } from '../../../theme';
import { formatCoordinates } from '../../location/coordinates';
import { formatDistance } from '../presence-words';
import { TownSketch } from './TownSketch';
import { usePinDrag, type Point } from './usePinDrag';

/** A few fixed scales, so that the circle visibly grows with its radius. */
function zoomFor(radiusM: number): { heightM: number; scaleBarM: number } {
  if (radiusM <= 500) return { heightM: 1300, scaleBarM: 200 };
  if (radiusM <= 1500) return { heightM: 3900, scaleBarM: 500 };
  return { heightM: 13_000, scaleBarM: 2000 };
}

interface AreaMapProps {
  pin: Coordinates;
  radiusM: number;
  height: number;
  /** Lets the pin be dragged. */
  onMove?: (pin: Coordinates) => void;
}

export function AreaMap({ pin, radiusM, height, onMove }: AreaMapProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState<number>(size.content);
  const [centre, setCentre] = useState(pin);
  const { heightM, scaleBarM } = zoomFor(radiusM);
  const metresPerPoint = heightM / height;
  const diameter = (2 * radiusM) / metresPerPoint;

  const { east, north } = offsetBetween(centre, pin);
  const point = { x: east / metresPerPoint, y: -north / metresPerPoint };
  const reach = onMove
    ? { x: Math.max(0, width - size.touch) / 2, y: (height - size.touch) / 2 }
    : { x: 0, y: 0 };
  if (Math.abs(point.x) > reach.x + 1 || Math.abs(point.y) > reach.y + 1) setCentre(pin);

  const { position, drag } = usePinDrag(point, reach, ({ x, y }: Point) =>
    onMove?.(movedBy(centre, { east: x * metresPerPoint, north: -y * metresPerPoint })),
  );
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));
  const marker = (
    <Animated.View testID={onMove && 'map-pin'} style={[styles.pin, follow]}>
      <View style={styles.disc}>
        <Icon icon={House} tone="onPrimary" size={16} />
      </View>
    </Animated.View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of a circle with a radius of ${formatDistance(radiusM)} around ${formatCoordinates(pin)}`}
      style={[styles.map, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.layer}>
        <TownSketch width={size.content} height={height} metresPerPoint={metresPerPoint} />
      </View>
      <Animated.View
        testID="map-circle"
        style={[styles.circle, { width: diameter, height: diameter }, follow]}
      />
      <View style={[styles.label, styles.scale]}>
        <Text variant="badge" maxFontSizeMultiplier={1.3}>
          {formatDistance(scaleBarM)}
        </Text>
        <View style={[styles.scaleBar, { width: scaleBarM / metresPerPoint }]} />
      </View>
      <View style={[styles.label, styles.note]}>
        <Text variant="badge" tone="muted" maxFontSizeMultiplier={1.3}>
          Not real streets
        </Text>
      </View>
      {onMove ? <GestureDetector gesture={drag}>{marker}</GestureDetector> : marker}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles(({ colors, tint }) => ({
  map: {
    ...centred,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: tint('muted', 0.1),
  },
  layer: { position: 'absolute' },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: `${colors.primary}24`,
  },
  pin: { ...centred, position: 'absolute', width: size.control, height: size.control },
  disc: {
    padding: 7,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  label: {
    position: 'absolute',
    bottom: space.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.card,
  },
  scale: { left: space.sm, paddingBottom: 5, alignItems: 'center' },
  scaleBar: { height: 5, borderWidth: size.border, borderTopWidth: 0, borderColor: colors.text },
  note: { right: space.sm },
}));
