import type { Costs, MeterKind, MeterReading } from '@roomtide/core/contract';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useOnline } from '../../api/useOnline';
import { Badge, Button, ListGroup, ListRow, Section, Text } from '../../components';
import { SEASONS, formatDate, formatKwh, formatMeterValue } from '../../format';
import { energyOf, formatAmount } from './amount-words';
import { costsScreen, type CostsProps } from './costsScreen';
import { MeterSheet } from './MeterSheet';
import { METERS } from './meters';
import { ReadingSheet } from './ReadingSheet';

const READINGS_AT_A_TIME = 12;

function describeUse({ doubtful, newMeter, kwhPerDay }: MeterReading): string {
  if (doubtful) return ' · Does not fit, so it is left out';
  if (newMeter) return ' · New meter';
  return kwhPerDay === null ? '' : ` · ${formatKwh(kwhPerDay)} a day`;
}

function Learned({ costs, meter }: { costs: Costs; meter: MeterKind }): ReactNode {
  const { rate, season } = costs;
  if (!rate?.otherPerDay) return null;
  const { hour, otherPerDay } = rate;
  return (
    <Section title="What it tells">
      <ListGroup>
        <ListRow
          icon={SEASONS[season].icon}
          tone={season}
          title={`An hour of ${season}`}
          subtitle={`About ${energyOf(hour)} in an average room`}
          right={hour.cost !== null && <Text variant="value">{formatAmount(hour, costs)}</Text>}
        />
        <ListRow
          icon={Droplets}
          title={METERS[meter].other}
          subtitle={`About ${energyOf(otherPerDay)} a day`}
          right={
            otherPerDay.cost !== null && (
              <Text variant="value">{formatAmount(otherPerDay, costs)}</Text>
            )
          }
        />
      </ListGroup>
    </Section>
  );
}

function Meter({ home, costs }: CostsProps): ReactNode {
  const online = useOnline();
  const [sheet, setSheet] = useState<{ reading?: MeterReading } | 'meter'>();
  const [count, setCount] = useState(READINGS_AT_A_TIME);
  const { readings, settings, season } = costs;
  const meter = settings.meter ?? 'gas';
  const close = (): void => setSheet(undefined);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={METERS[meter].icon}
          title={`${METERS[meter].label} meter`}
          subtitle={`For ${season}${meter === 'gas' ? `, with ${settings.kwhPerM3} kWh in each m³` : ''}`}
          onPress={home.role === 'owner' ? () => setSheet('meter') : undefined}
        />
      </ListGroup>
      <Button icon={Gauge} label="Read the meter" disabled={!online} onPress={() => setSheet({})} />
      <Learned costs={costs} meter={meter} />
      {readings.length > 0 && (
        <Section title="Readings">
          <ListGroup>
            {readings.slice(0, count).map((reading) => (
              <ListRow
                key={reading.id}
                title={formatMeterValue(reading.value, meter)}
                subtitle={
                  formatDate(reading.at, home.timezone, 'd MMM yyyy') + describeUse(reading)
                }
                right={reading.doubtful ? <Badge tone="warning" label="Check" /> : undefined}
                onPress={() => setSheet({ reading })}
              />
            ))}
          </ListGroup>
          {readings.length > count && (
            <Button
              variant="ghost"
              label="Show earlier readings"
              onPress={() => setCount(2 * count)}
            />
          )}
        </Section>
      )}
      {sheet === 'meter' ? (
        <MeterSheet home={home} costs={costs} onClose={close} />
      ) : (
        sheet && <ReadingSheet home={home} costs={costs} {...sheet} onClose={close} />
      )}
    </>
  );
}

export const MeterScreen = costsScreen('Meter', Meter);
