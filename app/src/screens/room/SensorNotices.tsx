import type { Home, Room } from '@roomtide/core/contract';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Notice } from '../../components';

const WITHOUT_SENSOR = {
  heating: 'Until it is back, the room gets a little steady heat.',
  cooling: 'Until it is back, the room is not cooled.',
};

export function SensorNotices({ home, room }: { home: Home; room: Room }): ReactNode {
  return (
    <>
      {home.stationOnline && !room.online && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title="Sensor offline"
          message={`Check its battery and its distance from the base station. ${WITHOUT_SENSOR[home.systemMode]}`}
        />
      )}
      {room.batteryLow && (
        <Notice
          tone="warning"
          icon={BatteryLow}
          title="Low battery"
          message="A device in this room needs a new battery soon."
        />
      )}
    </>
  );
}
