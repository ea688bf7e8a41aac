import { priceOn, type Price } from '@roomtide/core/contract';
import { localDate } from '@roomtide/core/time';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useOnline } from '../../api/useOnline';
import { Badge, Button, EmptyState, ListGroup, ListRow, Text } from '../../components';
import { formatLocalDate, formatPrice } from '../../format';
import { useNow } from '../../store/useNow';
import { costsScreen, type CostsProps } from './costsScreen';
import { PriceSheet } from './PriceSheet';

function Prices({ home, costs }: CostsProps): ReactNode {
  const online = useOnline();
  const today = localDate(useNow(), home.timezone);
  const [sheet, setSheet] = useState<{ price?: Price }>();
  const { tariff } = costs.settings;
  const isOwner = home.role === 'owner';
  return (
    <>
      {tariff ? (
        <>
          <Text tone="muted">
            Each day of {costs.season} is counted at the price that it had. Standing charges are
            left out, since no setting changes them.
          </Text>
          <ListGroup>
            {[...tariff.prices].reverse().map((price) => (
              <ListRow
                key={price.from}
                title={`${formatPrice(price.pricePerKwh, tariff.currency)} a kWh`}
                subtitle={`From ${formatLocalDate(price.from, 'd MMM yyyy')}`}
                right={
                  price === priceOn(tariff, today) ? (
                    <Badge tone="primary" label="Now" />
                  ) : undefined
                }
                onPress={isOwner ? () => setSheet({ price }) : undefined}
              />
            ))}
          </ListGroup>
        </>
      ) : (
        <EmptyState
          icon={Tag}
          title="No price yet"
          message="With the price from your bill, costs and savings are shown in money."
        />
      )}
      {isOwner && (
        <Button icon={Plus} label="Add a price" disabled={!online} onPress={() => setSheet({})} />
      )}
      {sheet && (
        <PriceSheet
          home={home}
          costs={costs}
          today={today}
          {...sheet}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

export const PricesScreen = costsScreen('Prices', Prices);
