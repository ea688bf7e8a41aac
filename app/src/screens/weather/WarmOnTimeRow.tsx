import type { Home, Room } from '@roomtide/core/contract';
import { mayRun } from '@roomtide/core/schedule';
import { describeWarmUp } from '@roomtide/core/thermal';
import type { ReactNode } from 'react';
import { useRoomFacts } from '../../api/rooms';
import { usePrediction } from '../../api/weather';
import { ListGroup } from '../../components';
import { isResting, ON_TIME, REASONS } from '../../format/reasons';
import { useNow } from '../../store/useNow';
import { PredictionSwitch } from './PredictionSwitch';
import { roomLead } from './weather-words';

export function WarmOnTimeRow({ home, room }: { home: Home; room: Room }): ReactNode {
  const now = useNow();
  const { data: prediction } = usePrediction(home.id);
  // These follow a hold set on the same screen at once.
  const { data: facts } = useRoomFacts(home.id, room.id);
  const state = prediction?.rooms.find(({ roomId }) => roomId === room.id);
  const runs = mayRun(room, home.systemMode) && !isResting(room, home.systemMode);
  if (!state || !runs || room.scheduleId === null) return null;

  const next = facts ? describeWarmUp(facts, now) : state.next;
  return (
    <ListGroup>
      <PredictionSwitch
        title={ON_TIME[home.systemMode].title}
        icon={REASONS.warmOnTime.icon}
        home={home}
        roomId={room.id}
        value={state.warmOnTime}
        subtitle={roomLead(home, { ...state, next })}
      />
    </ListGroup>
  );
}
