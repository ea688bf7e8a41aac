import type { ScheduleBlock } from '@roomtide/core/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components';
import { REASONS } from '../../../format/reasons';
import { makeStyles, size, useTheme } from '../../../theme';
import { placeOnDay, shareOfDay } from './day-geometry';

const ICON_NEEDS_WIDTH = 22;

export interface DayBarProps {
  blocks: readonly ScheduleBlock[];
  /** Blocks that stand in the way of saving. */
  refused: ReadonlySet<ScheduleBlock>;
  width: number;
}

export function DayBar({
  blocks,
  refused,
  width,
  handles = false,
}: DayBarProps & { handles?: boolean }): ReactNode {
  return (
    <View style={useStyles().track}>
      {blocks.map((block, place) => (
        <Block
          key={place}
          block={block}
          refused={refused.has(block)}
          showsIcon={shareOfDay(block) * width >= ICON_NEEDS_WIDTH}
          handles={handles}
        />
      ))}
    </View>
  );
}

interface BlockProps {
  block: ScheduleBlock;
  refused: boolean;
  showsIcon: boolean;
  handles: boolean;
}

const Block = memo(function Block({ block, refused, showsIcon, handles }: BlockProps) {
  const styles = useStyles();
  const { colors, fill, tint } = useTheme();
  const tone = refused ? 'danger' : 'primary';
  const { background, foreground } =
    refused || block.level === 'comfort'
      ? fill(tone)
      : { background: tint(tone, 0.3), foreground: colors.text };
  const handle = [styles.handle, { borderColor: colors[tone] }];
  const icon = refused ? TriangleAlert : REASONS[block.level].icon;
  return (
    <View style={[styles.block, placeOnDay(block), { backgroundColor: background }]}>
      {showsIcon && <Icon icon={icon} size={14} color={foreground} />}
      {handles && <View style={[handle, styles.startHandle]} />}
      {handles && <View style={[handle, styles.endHandle]} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors, tint }) => ({
  track: { flex: 1, marginVertical: 5, borderRadius: 7, backgroundColor: tint('primary', 0.11) },
  block: { alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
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
