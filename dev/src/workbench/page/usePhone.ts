import type { Coordinates, User } from '@roomtide/core/contract';
import { useState } from 'react';

interface PhoneSettings {
  position?: Coordinates;
  locationPermission: 'granted' | 'foregroundOnly' | 'denied';
  online: boolean;
}

/** The pretend phone that the app runs on, inside its frame. */
export interface Phone {
  ready: boolean;
  settings: PhoneSettings;
  steer(changes: Partial<PhoneSettings>): void;
  signIn(session: { token: string; user: User }): void;
  loaded(frame: HTMLIFrameElement): void;
}

function tell(frame: HTMLIFrameElement | null, message: object): void {
  frame?.contentWindow?.postMessage({ type: 'roomtide.phone', ...message }, frame.src);
}

export function usePhone(): Phone {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const [settings, setSettings] = useState<PhoneSettings>({
    locationPermission: 'granted',
    online: true,
  });

  return {
    ready: frame !== null,
    settings,
    steer(changes) {
      setSettings((current) => ({ ...current, ...changes }));
      tell(frame, changes);
    },
    signIn: (session) => tell(frame, { session }),
    loaded(loadedFrame) {
      setFrame(loadedFrame);
      // A reloaded app has forgotten them.
      tell(loadedFrame, settings);
    },
  };
}
