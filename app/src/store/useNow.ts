import { MINUTE } from '@roomtide/core/time';
import { useEffect, useState } from 'react';
import { onForeground } from '../foreground';
import { serverNow, useConnection } from './connection';

/** The time on the server's clock, renewed as each step begins and when the clock is corrected. */
export function useNow(step: number = MINUTE): number {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    let timer = setTimeout(renew, step - (serverNow() % step));
    function renew(): void {
      clearTimeout(timer);
      timer = setTimeout(renew, step - (serverNow() % step));
      setNow(serverNow());
    }
    const unsubscribe = useConnection.subscribe((state, before) => {
      if (state.clockOffset !== before.clockOffset) renew();
    });
    // Android's timers stand still while the phone sleeps.
    const stopWatchingForeground = onForeground(renew);
    return () => {
      stopWatchingForeground();
      unsubscribe();
      clearTimeout(timer);
    };
  }, [step]);

  return now;
}
