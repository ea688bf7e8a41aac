import type { Home, Prediction } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useRooms } from '../../api/rooms';
import { ListGroup, QueryView, Section, Text } from '../../components';
import { ROOM_ICONS } from '../../format';
import { PredictionSwitch } from './PredictionSwitch';
import { roomLead } from './weather-words';

export function WarmOnTimeList({
  home,
  prediction,
}: {
  home: Home;
  prediction: Prediction;
}): ReactNode {
  const query = useRooms(home.id);
  if (prediction.rooms.length === 0) return null;
  return (
    <Section title="Warm on time">
      <Text variant="small" tone="muted">
        A room learns how fast it warms, then starts just early enough, up to 4 hours. That takes a
        little more heating. In a frost, the earlier of the two starts applies.
      </Text>
      <QueryView query={query}>
        {(rooms) => (
          <ListGroup>
            {rooms.map(({ id, name, icon }) => {
              const state = prediction.rooms.find(({ roomId }) => roomId === id);
              return (
                state && (
                  <PredictionSwitch
                    key={id}
                    home={home}
                    roomId={id}
                    icon={ROOM_ICONS[icon].icon}
                    title={name}
                    aria-label={`${name}: warm on time`}
                    subtitle={roomLead(home, prediction, state)}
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
