import type { Installation } from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import { request } from '../../api/client';
import { useInstallerAction } from '../../api/installer';
import { Chips } from '../../components';
import { ChannelList } from './ChannelList';
import { InstallationFaults } from './InstallationFaults';
import { RoomList } from './RoomList';
import { StationCard } from './StationCard';
import { SystemSettings } from './SystemSettings';

export interface PartProps {
  installation: Installation;
  /** Tells the server that someone is at work, which its idle limit goes by. */
  onActivity: () => void;
}

const PARTS = { Channels: ChannelList, Rooms: RoomList, System: SystemSettings };
type PartName = keyof typeof PARTS;
const OPTIONS = (Object.keys(PARTS) as PartName[]).map((value) => ({ value, label: value }));

export function InstallationPanel({ installation }: { installation: Installation }): ReactNode {
  const id = installation.homeId;
  const [shown, setShown] = useState<PartName>('Channels');
  const stay = useInstallerAction(id, () => request('stayInInstallerMode', { params: { id } }));
  const Part = PARTS[shown];

  function show(part: PartName): void {
    setShown(part);
    stay.mutate();
  }

  return (
    <>
      <StationCard installation={installation} />
      <InstallationFaults installation={installation} />
      <Chips label="Part of the installation" options={OPTIONS} value={shown} onChange={show} />
      <Part installation={installation} onActivity={stay.mutate} />
    </>
  );
}
