import { MINUTES_PER_DAY } from '@roomtide/core/time';
import type { ReactNode } from 'react';
import { Panel } from '../controls';
import { useWorkbench } from '../useWorkbench';

const JUMPS = { '5 min': 5, '30 min': 30, '3 h': 180, '1 day': MINUTES_PER_DAY };

export function ClockPanel(): ReactNode {
  const { state, act, busy } = useWorkbench();
  const format = (options: Intl.DateTimeFormatOptions): string =>
    new Date(state.now).toLocaleString('en-GB', { timeZone: state.timezone, ...options });

  return (
    <Panel title="Clock" aside={<span className="figure">{format({ timeStyle: 'short' })}</span>}>
      <small>{format({ dateStyle: 'full' })}, at the house</small>
      <div className="row fill">
        {Object.entries(JUMPS).map(([label, minutes]) => (
          <button key={label} disabled={busy} onClick={() => act('advance', { minutes })}>
            +{label}
          </button>
        ))}
      </div>
    </Panel>
  );
}
