import type { Home, Room } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useFaults } from '../../api/faults';
import { AttentionLine } from './AttentionLine';
import { FaultNotice } from './FaultNotice';
import { WayToInstaller } from './WayToInstaller';

/** One thing to do, so that the dial stays in view. The rest is a tap away. */
export function RoomFaults({ home, room }: { home: Home; room: Room }): ReactNode {
  const { data: ofHome = [] } = useFaults(home.id);
  const ofBoiler = ofHome.filter(({ roomId, kind }) => roomId === null && kind === 'unresponsive');
  const [worst, ...others] = [...room.faults, ...ofBoiler];
  if (!worst) return null;
  return (
    <>
      <FaultNotice fault={worst}>
        {worst.needsInstaller && <WayToInstaller home={home} />}
      </FaultNotice>
      <AttentionLine faults={others} />
    </>
  );
}
