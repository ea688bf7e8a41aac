import type { InsightPeriod, Insights, InsightsView, SystemMode } from '@roomtide/core/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckRow, Icon, ListGroup, Sheet, Text, Touchable } from '../../../components';
import { SEASONS } from '../../../format';
import { size, space } from '../../../theme';
import { PERIOD_NAMES } from './period-names';

interface ViewPickerProps {
  insights: Insights;
  onView: (view: InsightsView) => void;
}

function nameOf(season: SystemMode, period: InsightPeriod): string {
  return `${SEASONS[season].label}, last ${PERIOD_NAMES[period]}`;
}

/** The savings card's title, which opens the choice of period and season. */
export function ViewPicker({ insights, onView }: ViewPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const title = nameOf(insights.season, insights.period);

  const choicesFor = (season: SystemMode): ReactNode =>
    (['month', 'year'] as const).map((period) => {
      const isShown = season === insights.season && period === insights.period;
      return (
        <CheckRow
          key={season + period}
          role="radio"
          checked={isShown}
          icon={SEASONS[season].icon}
          tone={season}
          title={nameOf(season, period)}
          onPress={() => {
            setOpen(false);
            if (!isShown) onView({ season, period });
          }}
        />
      );
    });

  return (
    <>
      <Touchable
        aria-label={`${title}. Change the period`}
        feedback="dim"
        onPress={() => setOpen(true)}
        style={styles.title}
      >
        <Text variant="eyebrow" tone="primary">
          {title}
        </Text>
        <Icon icon={ChevronDown} tone="primary" size={16} />
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title="Show savings for">
        <ListGroup>{insights.seasons.flatMap(choicesFor)}</ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the card's padding.
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    marginVertical: -space.md,
  },
});
