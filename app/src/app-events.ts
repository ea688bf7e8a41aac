import type { AppEvent } from '@roomtide/core/contract';

export type EventOf<Type extends AppEvent['type']> = Extract<AppEvent, { type: Type }>;

const listeners = new Set<(event: AppEvent) => void>();

export function emitAppEvent(event: AppEvent): void {
  for (const listener of [...listeners]) listener(event);
}

/** Returns a function that removes the handler. */
export function onAppEvent<Type extends AppEvent['type']>(
  type: Type,
  handler: (event: EventOf<Type>) => void,
): () => void {
  const listener = (event: AppEvent): void => {
    if (event.type === type) handler(event as EventOf<Type>);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
