import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components';
import { PauseSheet } from './PauseSheet';
import { useWindowControl, type RoomInHome } from './useWindowControl';

export function AirRoomButton({ home, room }: RoomInHome): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const { disabled } = useWindowControl({ home, room });
  return (
    <>
      <Button
        label="Air the room"
        icon={Wind}
        variant="outline"
        size="small"
        grow
        disabled={disabled || room.windowOpen || room.why.reason === 'off'}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PauseSheet home={home} room={room} purpose="air" onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
