import type { YearOnYear } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Card, Section, Stack, Text } from '../../components';
import { RankingBars } from '../../components/charts';
import { directionOf, formatDateRange, formatKwh, roughly, sizeOf } from '../../format';

/** The allowance for the weather is not finer than this. */
const SAME_PERCENT = 3;

function describeWeather({ weatherKwh, lastYearKwh }: YearOnYear): string {
  if (Math.abs((100 * weatherKwh) / lastYearKwh) < 1) return 'The weather was much the same.';
  return `This year’s weather asked for about ${formatKwh(roughly(Math.abs(weatherKwh)))} ${weatherKwh < 0 ? 'less' : 'more'}.`;
}

export function LastYearSection({ compared }: { compared: YearOnYear }): ReactNode {
  const { from, to, kwh, lastYearKwh, percent } = compared;
  const isSame = Math.abs(percent) < SAME_PERCENT;
  return (
    <Section title="Against last year">
      <Card>
        <Stack gap="none">
          <Text variant="heading">
            {isSame ? 'About the same' : `${sizeOf(compared)} ${directionOf(compared)}`}, allowing
            for the weather
          </Text>
          <Text variant="caption" tone="muted">
            Everything on the meter, {formatDateRange(from, to)}. {describeWeather(compared)}
          </Text>
        </Stack>
        <RankingBars
          rows={[
            { key: 'now', label: 'This year', value: kwh, text: formatKwh(kwh) },
            {
              key: 'before',
              label: 'Last year',
              tone: 'away',
              value: lastYearKwh,
              text: formatKwh(lastYearKwh),
            },
          ]}
        />
      </Card>
    </Section>
  );
}
