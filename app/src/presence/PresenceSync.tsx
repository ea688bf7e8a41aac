import { usePresenceSync } from './usePresenceSync';

/** A component of its own, so that a sync redraws nothing. */
export function PresenceSync(): null {
  usePresenceSync();
  return null;
}
