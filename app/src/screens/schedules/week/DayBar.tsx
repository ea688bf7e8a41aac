import type { ScheduleBlock, SystemMode } from '@roomtide/core/contract';
import { COMFORT_FIELD, placedOn, type PlacedBlock } from '@roomtide/core/schedule';
import { MINUTES_PER_DAY } from '@roomtide/core/time';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { formatTempShort } from '../../../format';
import { REASONS } from '../../../format/reasons';
import { makeStyles, size, useTheme } from '../../../theme';
import { placeOnDay, shareOfDay } from './day-geometry';

const ICON_NEEDS_WIDTH = 22;
const WIDTH_PER_CHARACTER = 7;

export interface DayBarProps {
  /** The week's whole blocks. */
  blocks: readonly ScheduleBlock[];
  weekday: number;
  season: SystemMode;
  /** Blocks that stand in the way of saving. */
  refused: ReadonlySet<ScheduleBlock>;
  width: number;
}

export function DayBar({
  blocks,
  weekday,
  refused,
  handles = false,
  ...bar
}: DayBarProps & { handles?: boolean }): ReactNode {
  return (
    <View style={useStyles().track}>
      {placedOn(blocks, weekday).map((placed, place) => (
        <Block
          key={place}
          {...placed}
          {...bar}
          refused={refused.has(placed.block)}
          handles={handles}
        />
      ))}
    </View>
  );
}

interface BlockProps extends PlacedBlock, Pick<DayBarProps, 'season' | 'width'> {
  refused: boolean;
  handles: boolean;
}

const Block = memo(function Block({
  block,
  start,
  end,
  season,
  width,
  refused,
  handles,
}: BlockProps) {
  const styles = useStyles();
  const { colors, fill, tint } = useTheme();
  const tone = refused ? 'danger' : 'primary';
  const { background, foreground } =
    refused || block.level === 'comfort'
      ? fill(tone)
      : { background: tint(tone, 0.3), foreground: colors.text };
  const handle = [styles.handle, { borderColor: colors[tone] }];
  const icon = refused ? TriangleAlert : REASONS[block.level].icon;
  const [fromYesterday, intoTomorrow] = [start < 0, end > MINUTES_PER_DAY];
  const today = {
    start: fromYesterday ? '00:00' : block.start,
    end: intoTomorrow ? '24:00' : block.end,
  };
  const room = shareOfDay(today) * width;
  const ownTemp = refused ? undefined : block[COMFORT_FIELD[season]];
  const label = ownTemp && formatTempShort(ownTemp);
  return (
    <View
      style={[
        styles.block,
        placeOnDay(today),
        fromYesterday && styles.openStart,
        intoTomorrow && styles.openEnd,
        { backgroundColor: background },
      ]}
    >
      {label && room >= label.length * WIDTH_PER_CHARACTER ? (
        <Text variant="badge" color={foreground} allowFontScaling={false} style={styles.temp}>
          {label}
        </Text>
      ) : (
        room >= ICON_NEEDS_WIDTH && <Icon icon={icon} size={14} color={foreground} />
      )}
      {handles && !fromYesterday && <View style={[handle, styles.startHandle]} />}
      {handles && !intoTomorrow && <View style={[handle, styles.endHandle]} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors, tint }) => ({
  track: { flex: 1, marginVertical: 5, borderRadius: 7, backgroundColor: tint('primary', 0.11) },
  block: { alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
  openStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  temp: { fontSize: 11, letterSpacing: -0.3 },
  handle: {
    position: 'absolute',
    width: 9,
    height: 22,
    borderRadius: 4,
    borderWidth: size.border,
    backgroundColor: colors.knob,
  },
  startHandle: { left: -5 },
  endHandle: { right: -5 },
}));
