import { movedBy } from '@roomtide/core/presence';
import type { ReactNode } from 'react';
import { ELM_STREET } from '../../../demo/houses';
import { MEMBER } from '../../../demo/people';
import { Choice, Panel } from '../controls';
import { useWorkbench } from '../useWorkbench';

const OUT_OF_TOWN = movedBy(ELM_STREET.location, { east: 0, north: 20_000 });

export function PeoplePanel(): ReactNode {
  const { act, phone } = useWorkbench();

  return (
    <Panel title="Coming and going">
      <small>This phone, once it is counted under More, Geofencing</small>
      <Choice
        label="Where this phone is"
        options={[
          [ELM_STREET.location, 'At home'],
          [OUT_OF_TOWN, 'Out'],
        ]}
        value={phone.settings.position ?? ELM_STREET.location}
        onChange={(position) => phone.steer({ position })}
      />
      <small>{MEMBER.name}’s own phone</small>
      <div className="row">
        <button onClick={() => act('moveMember', { inside: false })}>{MEMBER.name} leaves</button>
        <button onClick={() => act('moveMember', { inside: true })}>
          {MEMBER.name} comes home
        </button>
      </div>
    </Panel>
  );
}
