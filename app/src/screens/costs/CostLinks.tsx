import { useNavigation } from '@react-navigation/native';
import { priceOn, type Costs, type Home } from '@roomtide/core/contract';
import { localDate } from '@roomtide/core/time';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '../../components';
import { formatAge, formatKwh, formatMeterValue, formatPrice } from '../../format';
import { useNow } from '../../store/useNow';
import { METERS } from './meters';

export function CostLinks({ home, costs }: { home: Home; costs: Costs }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { season, readings, rate } = costs;
  const { meter, tariff, yearlyKwh } = costs.settings;
  const [last] = readings;
  const price = priceOn(tariff, localDate(now, home.timezone));
  const isOwner = home.role === 'owner';
  if (!isOwner && !meter && !tariff) return null;
  return (
    <ListGroup>
      {meter && (
        <ListRow
          icon={METERS[meter].icon}
          title={`${METERS[meter].label} meter`}
          subtitle={
            last
              ? `${formatMeterValue(last.value, meter)}, read ${formatAge(last.at, now)}`
              : 'No readings yet'
          }
          onPress={() => navigation.navigate('Meter', { season })}
        />
      )}
      {(isOwner || tariff) && (
        <ListRow
          icon={Tag}
          title="Prices"
          subtitle={
            tariff && price
              ? `${formatPrice(price.pricePerKwh, tariff.currency)} a kWh`
              : 'Add one to see money as well as kWh'
          }
          onPress={() => navigation.navigate('Prices', { season })}
        />
      )}
      {isOwner && (rate?.source !== 'meter' || yearlyKwh !== null) && (
        <ListRow
          icon={ReceiptText}
          title="Yearly figure"
          subtitle={
            yearlyKwh ? `${formatKwh(yearlyKwh)} for ${season}` : 'The quick way in, from your bill'
          }
          onPress={() => navigation.navigate('EnergyUse', { season })}
        />
      )}
    </ListGroup>
  );
}
