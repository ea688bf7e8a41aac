import type { Installation } from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import { besideTheStation } from '../../api/faults';
import { Sheet } from '../../components';
import { AttentionLine } from '../health/AttentionLine';
import { FaultNotice } from '../health/FaultNotice';

export function InstallationFaults({ installation }: { installation: Installation }): ReactNode {
  const [open, setOpen] = useState(false);
  const faults = besideTheStation(installation.faults);
  if (open && faults.length === 0) setOpen(false);
  return (
    <>
      <AttentionLine faults={faults} onPress={() => setOpen(true)} />
      <Sheet open={open} title="Needs attention" onClose={() => setOpen(false)}>
        {faults.map((fault) => (
          <FaultNotice key={fault.key} fault={fault} />
        ))}
      </Sheet>
    </>
  );
}
