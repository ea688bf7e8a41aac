import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import WebSocket, { WebSocketServer } from 'ws';

/** A station's way to the server, which goes dead, without a sign, at a message of the test's choosing. */
export async function faultyLink(serverUrl) {
  const sockets = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    verifyClient: () => !link.refuses,
  });
  await once(sockets, 'listening');
  onTestFinished(() => sockets.close());
  const link = {
    url: `http://127.0.0.1:${sockets.address().port}`,
    dead: false,
    refuses: false,
    /** This message is the first that is lost. */
    diesAt: (_message) => false,
    mend: () => Object.assign(link, { dead: false, refuses: false, diesAt: () => false }),
  };

  sockets.on('connection', (station, { url }) => {
    const server = new WebSocket(serverUrl.replace('http', 'ws') + url);
    station.pause();
    server.on('open', () => station.resume());
    for (const [from, to] of [
      [station, server],
      [server, station],
    ]) {
      from.on('error', () => to.terminate()).on('close', () => to.terminate());
      from.on('message', (data) => {
        link.dead ||= link.diesAt(JSON.parse(String(data)));
        if (!link.dead) to.send(String(data));
      });
    }
  });
  return link;
}
