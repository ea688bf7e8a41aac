import type { AppEvent } from '@roomtide/core/contract';

const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];

/** The server's end of `/ws`. Like the real one, it greets each connection with its time. */
export function createFakeSocket(now: () => number) {
  const connections: FakeWebSocket[] = [];
  let reachable = true;

  class FakeWebSocket extends EventTarget {
    readyState = CONNECTING;
    url: string;

    constructor(url: string) {
      super();
      this.url = url;
      connections.push(this);
      void Promise.resolve().then(() => (reachable ? this.accept() : this.close(1006)));
    }

    accept() {
      if (this.readyState !== CONNECTING) return;
      this.readyState = OPEN;
      this.dispatchEvent(new Event('open'));
      this.deliver({ type: 'server.time', now: now() });
    }

    deliver(event: AppEvent) {
      this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(event) }));
    }

    close(code = 1000) {
      this.readyState = CLOSED;
      this.dispatchEvent(Object.assign(new Event('close'), { code }));
    }
  }

  const open = () => connections.filter(({ readyState }) => readyState === OPEN);

  return {
    WebSocket: FakeWebSocket,
    /** The address of every attempt to connect so far. */
    attempts: () => connections.map(({ url }) => url),
    isOpen: () => open().length > 0,
    emit(...events: AppEvent[]) {
      for (const event of events) open().forEach((connection) => connection.deliver(event));
    },
    /** Closes the connection, and refuses new ones until `restore`. */
    drop(code = 1006) {
      reachable = false;
      open().forEach((connection) => connection.close(code));
    },
    restore() {
      reachable = true;
    },
  };
}
