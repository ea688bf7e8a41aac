import { MINUTES_PER_DAY } from '@roomtide/core/time';
import type { ReactNode } from 'react';
import { Panel } from '../controls';
import { useWorkbench } from '../useWorkbench';

const JUMPS = { '5 min': 5, '30 min': 30, '3 h': 180, '1 day': MINUTES_PER_DAY };

export function ClockPanel(): ReactNode {
  const { state, act, busy, phone } = useWorkbench();
  const format = (options: Intl.DateTimeFormatOptions): string =>
    new Date(state.now).toLocaleString('en-GB', { timeZone: state.timezone, ...options });

  async function jump(minutes: number): Promise<void> {
    // Drawing each of a whole day's reports would freeze the page.
    const sitsOut = minutes >= MINUTES_PER_DAY && phone.settings.online;
    if (sitsOut) phone.steer({ online: false });
    await act('advance', { minutes });
    if (sitsOut) phone.steer({ online: true });
  }

  return (
    <Panel title="Clock" aside={<span className="figure">{format({ timeStyle: 'short' })}</span>}>
      <small>{format({ dateStyle: 'full' })}, at the house</small>
      <div className="row fill">
        {Object.entries(JUMPS).map(([label, minutes]) => (
          <button key={label} disabled={busy} onClick={() => jump(minutes)}>
            +{label}
          </button>
        ))}
      </div>
    </Panel>
  );
}
