import { AppState } from 'react-native';

/**
 * Calls the listener when the app is opened after being in the background, also where the system
 * started it there. Returns a function that stops it.
 */
export function onForeground(listener: () => void): () => void {
  let wasHidden = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasHidden) listener();
    // iOS passes through "inactive" both ways, and also under a prompt or the control centre.
    if (state !== 'inactive') wasHidden = state === 'background';
  });
  return () => subscription.remove();
}

export function untilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const stop = onForeground(() => {
      stop();
      resolve();
    });
  });
}
