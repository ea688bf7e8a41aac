import { useState, type ReactNode } from 'react';
import { Choice, Fault, Panel } from '../controls';
import { useWorkbench } from '../useWorkbench';

export function PhonePanel(): ReactNode {
  const { tellPhone } = useWorkbench();
  const [phone, setPhone] = useState({ locationPermission: 'granted', online: true });

  function change(changes: Partial<typeof phone>): void {
    setPhone({ ...phone, ...changes });
    tellPhone(changes);
  }

  return (
    <Panel title="Phone">
      <small>Location permission</small>
      <Choice
        label="Location permission"
        options={[
          ['granted', 'Always'],
          ['foregroundOnly', 'While using'],
          ['denied', 'Denied'],
        ]}
        value={phone.locationPermission}
        onChange={(locationPermission) => change({ locationPermission })}
      />
      <div className="row">
        <Fault
          label="Phone offline"
          on={!phone.online}
          onChange={(on) => change({ online: !on })}
        />
      </div>
    </Panel>
  );
}
