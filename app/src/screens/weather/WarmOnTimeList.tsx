import type { Home, Prediction, Room } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useRooms } from '../../api/rooms';
import { ListGroup, QueryView, Section, Text } from '../../components';
import { ROOM_ICONS } from '../../format';
import { isResting, ON_TIME } from '../../format/reasons';
import { PredictionSwitch } from './PredictionSwitch';
import { roomLead } from './weather-words';

const ABOUT = {
  heating:
    'A room learns how fast it warms, and starts just early enough. That takes a little more heating. In a frost, the earlier of the two starts applies.',
  cooling:
    'A room learns how fast it cools, and starts just early enough. That takes a little more cooling.',
};

export function WarmOnTimeList({
  home,
  prediction,
}: {
  home: Home;
  prediction: Prediction;
}): ReactNode {
  const query = useRooms(home.id);
  const canStart = (room: Room): boolean => !isResting(room, home.systemMode);
  if (prediction.rooms.length === 0 || query.data?.some(canStart) === false) return null;
  const { title } = ON_TIME[home.systemMode];
  return (
    <Section title={title}>
      <Text variant="small" tone="muted">
        {ABOUT[home.systemMode]}
      </Text>
      <QueryView query={query}>
        {(rooms) => (
          <ListGroup>
            {rooms.filter(canStart).map(({ id, name, icon }) => {
              const state = prediction.rooms.find(({ roomId }) => roomId === id);
              return (
                state && (
                  <PredictionSwitch
                    key={id}
                    home={home}
                    roomId={id}
                    icon={ROOM_ICONS[icon].icon}
                    title={name}
                    aria-label={`${name}: ${title.toLowerCase()}`}
                    subtitle={roomLead(home, state)}
                    value={state.warmOnTime}
                  />
                )
              );
            })}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
