import type { Topic } from '@roomtide/core/contract';
import type { QueryKey } from '@tanstack/react-query';

/** Refetched whenever the server says that this topic of the home changed. */
export function homeKey(homeId: string, topic: Topic, ...rest: unknown[]): QueryKey {
  return [homeId, topic, ...rest];
}

/** Refetched whenever the user's homes or invitations change. */
export function accessKey(...rest: unknown[]): QueryKey {
  return ['access', ...rest];
}

/** Refetched whenever anything changes that a room's coming targets are derived from. */
export function factsKey(homeId: string, ...rest: [roomId?: string, ...more: unknown[]]): QueryKey {
  return [homeId, 'facts', ...rest];
}
