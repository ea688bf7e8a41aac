import { USUAL_KWH_PER_M3 } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import type { PlantView } from '../../house-view';
import { DeviceList } from './DeviceList';

export function PlantTile({ serial, plant }: { serial: string; plant: PlantView }): ReactNode {
  const name = plant.season === 'heating' ? 'Boiler' : 'Chiller';
  return (
    <article aria-label={name} className="plant">
      <div>
        <div className="row spread">
          <h3>{name}</h3>
          <span className={`badge ${plant.running ? plant.season : ''}`}>
            {plant.running ? 'Running' : 'Off'}
          </span>
        </div>
        <span className="figure">{(plant.gasKwh / USUAL_KWH_PER_M3).toFixed(2)} m³</span>
      </div>
      <small>
        The gas meter, with hot water and cooking. {plant.starts.toLocaleString('en')}{' '}
        {plant.starts === 1 ? 'start' : 'starts'} so far.
      </small>
      <DeviceList serial={serial} devices={plant.devices} />
    </article>
  );
}
