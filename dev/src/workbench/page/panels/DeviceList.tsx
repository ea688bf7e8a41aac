import type { ReactNode } from 'react';
import type { DeviceView } from '../../house-view';
import { Menu } from '../controls';
import { useWorkbench } from '../useWorkbench';

const UNPAIRED = {
  seeking: 'Waiting: pair it in the app',
  interview: 'Pairing…',
  none: 'Not paired',
};

function DeviceRow({ serial, device }: { serial: string; device: DeviceView }): ReactNode {
  const { act } = useWorkbench();
  const { address, name, network } = device;
  return (
    <li className={device.condition === 'sound' ? undefined : 'broken'}>
      <div>
        <strong>{name}</strong> <small>{device.product}</small>
      </div>
      <div className="row spread">
        {network === 'joined' ? (
          <Menu
            label={`Condition of ${name}`}
            options={device.conditions}
            value={device.condition}
            onChange={(condition) => act('setCondition', { serial, address, condition })}
          />
        ) : (
          <small>{UNPAIRED[network]}</small>
        )}
        {network === 'joined' && device.hasSettings && (
          <button
            aria-label={`Reset ${name}`}
            title="Restarts it with its factory settings"
            onClick={() => act('resetDevice', { serial, address })}
          >
            Reset
          </button>
        )}
        {network === 'none' && (
          <button onClick={() => act('pressPairingButton', { serial, address })}>
            Press its button
          </button>
        )}
      </div>
    </li>
  );
}

interface Props {
  serial: string;
  devices: DeviceView[];
  children?: ReactNode;
}

export function DeviceList({ serial, devices, children }: Props): ReactNode {
  const broken = devices.filter(({ condition }) => condition !== 'sound').length;
  return (
    <details className="devices">
      <summary>
        {devices.length === 1 ? '1 device' : `${devices.length} devices`}
        {broken > 0 && <span className="badge heating">{broken} tampered with</span>}
      </summary>
      <ul>
        {devices.map((device) => (
          <DeviceRow key={device.address} serial={serial} device={device} />
        ))}
      </ul>
      {children}
    </details>
  );
}
