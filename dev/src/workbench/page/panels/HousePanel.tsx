import type { ReactNode } from 'react';
import type { HouseView } from '../../house-view';
import { Copyable, Fault, Panel } from '../controls';
import { useWorkbench } from '../useWorkbench';
import { PlantTile } from './PlantTile';
import { RoomTile } from './RoomTile';

export function HousePanel({ house }: { house: HouseView }): ReactNode {
  const { act } = useWorkbench();
  const { serial, homeName } = house;
  return (
    <Panel
      title={homeName ?? 'Unclaimed station'}
      aside={
        <Fault
          label="Unplug its internet"
          on={house.unplugged}
          onChange={(unplugged) => act('unplugStation', { serial, unplugged })}
        />
      }
    >
      <small>
        {homeName === null
          ? 'Enter its serial and pairing code under Add Home, then sort its devices.'
          : 'The station reports dials and contacts at once, the rest every minute.'}
      </small>
      <div className="row fill">
        <Copyable label="Serial" value={serial} />
        <Copyable label="Pairing code" value={house.pairingCode} />
        <Copyable label="Installer PIN" value={house.installerPin} />
      </div>
      <div className="rooms">
        <PlantTile serial={serial} plant={house.plant} />
        {house.rooms.map((room) => (
          <RoomTile key={room.name} serial={serial} room={room} />
        ))}
      </div>
    </Panel>
  );
}
