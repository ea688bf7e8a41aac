import { once } from 'node:events';
import WebSocket from 'ws';

/** A socket that keeps what it hears, checked against `schema`. */
export async function openSocket(url, schema, options?) {
  const socket = new WebSocket(url.replace(/^http/, 'ws'), options);
  const heard = [];
  const taken = new Set();
  socket.on('message', (data) => heard.push(schema.parse(JSON.parse(data.toString()))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  // A cut connection shows as `closed`.
  socket.on('error', () => socket.terminate());

  return {
    socket,
    heard,
    /** Resolves to the close code. */
    closed,
    send: (message) => socket.send(JSON.stringify(message)),
    /** The oldest matching message that no earlier call has returned. */
    async next(type, matches = (_message) => true) {
      for (;;) {
        const found = heard.find((one) => one.type === type && !taken.has(one) && matches(one));
        if (found) {
          taken.add(found);
          return found;
        }
        if (socket.readyState === socket.CLOSED)
          throw new Error(`Closed with ${await closed} before ${type}`);
        await Promise.race([once(socket, 'message'), closed]);
      }
    },
    close() {
      socket.close();
      return closed;
    },
  };
}
