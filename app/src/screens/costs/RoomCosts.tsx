import { useNavigation } from '@react-navigation/native';
import type { Costs, Home, MonthCost } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useRooms } from '../../api/rooms';
import { Card, Section, Text } from '../../components';
import { RankingBars } from '../../components/charts';
import { formatAmount } from './amount-words';

interface RoomCostsProps {
  home: Home;
  costs: Costs;
  month: MonthCost;
}

export function RoomCosts({ home, costs, month }: RoomCostsProps): ReactNode {
  const navigation = useNavigation();
  const rooms = useRooms(home.id).data ?? [];
  if (month.soFar.kwh === 0) return null;
  const sizes = {
    label: 'Room sizes',
    onPress: () => navigation.navigate('RoomSizes', { season: costs.season }),
  };
  return (
    <Section title="By room" action={home.role === 'owner' ? sizes : undefined}>
      <Card>
        <RankingBars
          rows={month.rooms.map((room) => ({
            key: room.roomId,
            label: rooms.find(({ id }) => id === room.roomId)?.name ?? '',
            value: room.kwh,
            text: formatAmount(room, costs),
          }))}
        />
        {costs.roomSizes.some(({ areaM2 }) => areaM2 === null) && (
          <Text variant="caption" tone="muted">
            A room without a size counts as a usual one of its kind.
          </Text>
        )}
      </Card>
    </Section>
  );
}
