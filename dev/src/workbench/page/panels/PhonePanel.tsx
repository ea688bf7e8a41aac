import type { ReactNode } from 'react';
import { Choice, Fault, Panel } from '../controls';
import { useWorkbench } from '../useWorkbench';

export function PhonePanel(): ReactNode {
  const { phone } = useWorkbench();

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
        value={phone.settings.locationPermission}
        onChange={(locationPermission) => phone.steer({ locationPermission })}
      />
      <div className="row">
        <Fault
          label="Take the phone offline"
          on={!phone.settings.online}
          onChange={(on) => phone.steer({ online: !on })}
        />
      </div>
    </Panel>
  );
}
