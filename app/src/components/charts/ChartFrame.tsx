import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { makeStyles, radius, space } from '../../theme';
import { Row, Stack } from '../base/Stack';
import { Text } from '../display/Text';
import { Legend, Swatch, type LegendEntry } from './Legend';
import type { Plot } from './usePlot';

/** What a chart shows for the place under the finger. */
export interface Readout {
  x: number;
  title: string;
  rows: (LegendEntry & { value?: string; y?: number })[];
}

interface ChartFrameProps {
  plot: Plot;
  onLayout: (event: LayoutChangeEvent) => void;
  summary: string;
  legend: readonly LegendEntry[];
  readoutAt: (x: number) => Readout | null;
  children: ReactNode;
}

const READOUT_LINGERS_MS = 5000;
const SLOP = 8;

/** What all charts share: the spoken summary, the values under the finger and the legend. */
export function ChartFrame({
  plot,
  onLayout,
  summary,
  legend,
  readoutAt,
  children,
}: ChartFrameProps): ReactNode {
  const styles = useStyles();
  const [finger, setFinger] = useState<{ x: number; down: boolean } | null>(null);

  const gesture = useMemo(() => {
    const lift = ({ x }: { x: number }): void => setFinger({ x, down: false });
    // Only a sideways move starts the pan, so the page still scrolls over a chart.
    const slide = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onUpdate(({ x }) => setFinger({ x, down: true }))
      .onEnd(lift);
    return Gesture.Race(slide, Gesture.Tap().runOnJS(true).maxDistance(SLOP).onEnd(lift));
  }, []);

  useEffect(() => {
    if (!finger || finger.down) return;
    const timer = setTimeout(() => setFinger(null), READOUT_LINGERS_MS);
    return () => clearTimeout(timer);
  }, [finger]);

  const readout = finger && readoutAt(Math.min(Math.max(finger.x, plot.left), plot.right));
  return (
    <Stack gap="sm">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summary}
          onLayout={onLayout}
          style={{ height: plot.height }}
        >
          <View style={[StyleSheet.absoluteFill, styles.drawing]}>
            {children}
            {readout && <Cursor plot={plot} readout={readout} />}
          </View>
        </View>
      </GestureDetector>
      <Legend entries={legend} />
    </Stack>
  );
}

function Cursor({ plot, readout }: { plot: Plot; readout: Readout }): ReactNode {
  const styles = useStyles();
  const { x, title, rows } = readout;
  const beside =
    x > plot.width / 2
      ? { right: plot.width - x + space.sm, maxWidth: x }
      : { left: x + space.sm, maxWidth: plot.width - x };
  return (
    <>
      <View style={[styles.rule, { left: x, top: plot.top, height: plot.bottom - plot.top }]} />
      {rows.map(
        ({ y, color }, place) =>
          y !== undefined && (
            <View key={place} style={[styles.dot, { left: x, top: y, backgroundColor: color }]} />
          ),
      )}
      <View style={[styles.readout, beside]}>
        <Text variant="badge">{title}</Text>
        {rows.map(({ label, color, mark, value }, place) => (
          <Row key={place} gap="xs">
            <Swatch color={color} mark={mark} />
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="badge" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  drawing: { pointerEvents: 'none' },
  rule: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.muted },
  dot: {
    position: 'absolute',
    width: 12,
    height: 12,
    margin: -6,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.card,
  },
  readout: {
    position: 'absolute',
    top: 0,
    gap: 2,
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    boxShadow: '0 4px 12px rgba(3, 6, 12, 0.12)',
  },
  value: { flexShrink: 0, marginLeft: 'auto', paddingLeft: space.xs },
}));
