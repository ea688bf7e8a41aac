import { useNavigation } from '@react-navigation/native';
import type { Home, Room } from '@roomtide/core/contract';
import { describeWarmUp } from '@roomtide/core/thermal';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import type { ReactNode } from 'react';
import { useRoomFacts } from '../../api/rooms';
import { usePrediction } from '../../api/weather';
import { ListGroup, ListRow } from '../../components';
import { useNow } from '../../store/useNow';
import { PredictionSwitch } from './PredictionSwitch';
import { roomLead } from './weather-words';

const ROW = { title: 'Warm on time', icon: AlarmClockCheck };

/** The room's switch, or the way to the settings that it still needs. */
export function WarmOnTimeRow({ home, room }: { home: Home; room: Room }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { data: prediction } = usePrediction(home.id);
  // These follow a hold set on the same screen at once.
  const { data: facts } = useRoomFacts(home.id, room.id);
  const state = prediction?.rooms.find(({ roomId }) => roomId === room.id);
  const hasWarmUps = home.systemMode === 'heating' && room.allowHeating && room.scheduleId !== null;
  if (!hasWarmUps || !prediction || !state || prediction.status === 'noFeed') return null;

  const next = facts ? describeWarmUp(facts, now) : state.next;
  return (
    <ListGroup>
      {prediction.enabled && prediction.status !== 'noLocation' ? (
        <PredictionSwitch
          {...ROW}
          home={home}
          roomId={room.id}
          value={state.warmOnTime}
          subtitle={roomLead(home, prediction, { ...state, next })}
        />
      ) : (
        <ListRow
          {...ROW}
          subtitle={
            prediction.enabled ? 'Needs your home’s location' : roomLead(home, prediction, state)
          }
          onPress={() => navigation.navigate('Weather')}
        />
      )}
    </ListGroup>
  );
}
