import type { Notification } from '@roomtide/core/contract';
import { onAppEvent } from '../app-events';

export interface PushGateway {
  /** Starts delivery for the session that `token` belongs to. */
  register(token: string): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (notification: Notification) => void): () => void;
  unregister(): Promise<void>;
}

/** Delivers what the signed-in socket carries, so only while the app is open. */
export function createSocketPushGateway(): PushGateway {
  let registered = false;
  return {
    async register() {
      registered = true;
    },
    onMessage: (handler) =>
      onAppEvent('notification.new', ({ notification }) => {
        if (registered) handler(notification);
      }),
    async unregister() {
      registered = false;
    },
  };
}
