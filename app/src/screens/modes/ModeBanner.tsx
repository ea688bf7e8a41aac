import type { HomeModes } from '@roomtide/core/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Stack, Text, Touchable } from '../../components';
import { useNow } from '../../store/useNow';
import { radius, space, useTheme } from '../../theme';
import { bookingTitle, MODES, modeSummary } from './mode-signs';

interface ModeBannerProps {
  modes: HomeModes;
  zone: string;
  onPress: () => void;
}

export function ModeBanner({
  modes: { active, booked },
  zone,
  onPress,
}: ModeBannerProps): ReactNode {
  const now = useNow();
  const type = active?.type ?? 'home';
  const { background, foreground } = useTheme().fill(MODES[type].tone);
  const lines = [
    modeSummary({ active, booked }, zone, now),
    ...booked.slice(0, 1).map((holiday) => bookingTitle(holiday, zone)),
  ];

  return (
    <Touchable
      testID="mode-banner"
      aria-label={[`${MODES[type].label} mode`, ...lines].join('. ')}
      accessibilityHint="Opens the quick actions"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon icon={MODES[type].icon} color={foreground} size={26} />
      <Stack gap="none" grow>
        <Text variant="heading" color={foreground}>
          {MODES[type].label}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" color={foreground}>
            {line}
          </Text>
        ))}
      </Stack>
      <Icon icon={ChevronRight} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});
