import type { Costs, MonthCost } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Row, Stack, Text } from '../../components';
import { plural } from '../../format';
import { makeStyles, radius } from '../../theme';
import { energyOf, formatAmount } from './amount-words';

export function MonthCard({ costs, month }: { costs: Costs; month: MonthCost }): ReactNode {
  const styles = useStyles();
  const { soFar, likely, margin, daysSoFar, days, unknownDays } = month;
  const source = costs.rate?.source === 'meter' ? 'your meter readings' : 'your yearly figure';
  return (
    <Card gap="md">
      <Row accessible wrap align="baseline">
        <Text variant="figureLarge">{formatAmount(soFar, costs)}</Text>
        <Text variant="strong">so far</Text>
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * soFar.kwh) / (likely.kwh || 1)}%` }]} />
      </View>
      <Stack gap="none">
        <Text variant="label">
          Likely {formatAmount(likely, costs)} for the month, give or take&nbsp;
          {formatAmount(margin, costs)}
        </Text>
        <Text variant="caption" tone="muted">
          {soFar.cost === null ? 'After' : `${energyOf(soFar)} in`} {daysSoFar} of {days} days,
          estimated from {source}.
          {unknownDays > 0 && ` That leaves out ${plural(unknownDays, 'day')} with no record.`}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, tint }) => ({
  track: {
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: tint('primary', 0.2),
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}));
