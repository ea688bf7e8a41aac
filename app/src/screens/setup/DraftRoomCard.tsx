import type { HomeDevice } from '@roomtide/core/contract';
import { isActuator, isInUse, likelyEmitter } from '@roomtide/core/layout';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, ListGroup, Row, Stack, Text } from '../../components';
import { formatTemp, ROOM_ICONS } from '../../format';
import { space } from '../../theme';
import { EmitterChips, mayHaveFloor } from '../devices/EmitterChips';
import { RoomLabelFields } from '../room-label/RoomLabelFields';
import type { DraftRoom, RoomEdit } from './draft';

function readingOf({ saved, devices }: DraftRoom): string | undefined {
  if (!saved || devices.length > 0) return undefined;
  return saved.currentTemp === null
    ? 'No reading yet'
    : `Its sensor reads ${formatTemp(saved.currentTemp)}`;
}

interface DraftRoomCardProps {
  room: DraftRoom;
  error: string | undefined;
  onChange: (room: RoomEdit) => void;
  rowOf: (device: HomeDevice) => ReactNode;
}

export function DraftRoomCard({ room, error, onChange, rowOf }: DraftRoomCardProps): ReactNode {
  const { saved, devices, title, lack } = room;
  const [naming, setNaming] = useState(room.name === '');
  const asksEmitter =
    mayHaveFloor(devices) && devices.some((one) => isActuator(one) && !isInUse(one));
  if (error && !naming) setNaming(true);

  return (
    <ListGroup>
      {naming ? (
        <Stack style={styles.part}>
          <RoomLabelFields
            label={saved?.name ?? 'Room name'}
            hint={readingOf(room)}
            error={error}
            value={room}
            onChange={(label) => onChange({ ...room, ...label })}
          />
        </Stack>
      ) : (
        <Row style={styles.heading}>
          <Icon icon={ROOM_ICONS[room.icon].icon} tone="primary" size={22} />
          <Text variant="heading" role="heading" aria-level={3} grow>
            {title}
          </Text>
          <IconButton
            icon={Pencil}
            label={`Rename ${title}`}
            variant="ghost"
            tone="muted"
            onPress={() => setNaming(true)}
          />
        </Row>
      )}
      {devices.map(rowOf)}
      {asksEmitter && (
        <Stack style={styles.part}>
          <EmitterChips
            roomName={title}
            value={room.emitter ?? likelyEmitter(devices)}
            onChange={(emitter) => onChange({ ...room, emitter })}
          />
        </Stack>
      )}
      {lack && (
        <Row align="flex-start" style={styles.part}>
          <Icon icon={TriangleAlert} tone="warning" size={16} />
          <Text variant="caption" tone="warning">
            {lack}
          </Text>
        </Row>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.xs, marginRight: -space.md },
  part: { paddingVertical: space.md },
});
