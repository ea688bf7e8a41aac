import type { Home } from '@roomtide/core/contract';
import { COLD_LOOKAHEAD } from '@roomtide/core/thermal';
import type { ReactNode } from 'react';
import { Card, IconTile, Row, Stack, Text, ZoneNote } from '../../components';
import { TimeChart } from '../../components/charts';
import { formatTemp, formatTime } from '../../format';
import { headline, outsideNow, type ShownForecast } from './weather-words';

interface ForecastCardProps {
  home: Home;
  forecast: ShownForecast;
  now: number;
}

export function ForecastCard({ home, forecast, now }: ForecastCardProps): ReactNode {
  const { temp, icon, tone } = outsideNow(forecast, now);
  const points = forecast.hours.map(({ time, tempC }) => ({ at: Date.parse(time), value: tempC }));
  const from = points[0]?.at ?? now;
  const counted = {
    from,
    to: from + COLD_LOOKAHEAD,
    tone: 'cooling',
    label: 'Next 12 hours',
  } as const;
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={48} />
        <Stack gap="none" grow>
          <Row justify="space-between" gap="none" wrap>
            <Text variant="figure">{formatTemp(temp)}</Text>
            <Text variant="caption" tone="muted">
              Updated {formatTime(forecast.fetchedAt, home.timezone)}
            </Text>
          </Row>
          <Text variant="small" tone="muted">
            {headline(home, forecast, now)}
          </Text>
        </Stack>
      </Row>
      <TimeChart
        label="Forecast for the next 24 hours"
        zone={home.timezone}
        from={from}
        to={points.at(-1)?.at ?? now}
        minSpan={4}
        series={[{ label: 'Outside', tone: 'primary', points }]}
        bands={home.systemMode === 'heating' ? [counted] : []}
      />
      <ZoneNote zone={home.timezone} at={now} />
    </Card>
  );
}
