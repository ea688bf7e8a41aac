import type { AppEvent } from '@roomtide/core/contract';
import { useEffect, useEffectEvent } from 'react';
import { onAppEvent, type EventOf } from '../app-events';

/** Calls the handler for each such event from the server, after the cache has taken it in. */
export function useAppEvent<Type extends AppEvent['type']>(
  type: Type,
  handler: (event: EventOf<Type>) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => onAppEvent(type, (event) => handle(event)), [type]);
}
