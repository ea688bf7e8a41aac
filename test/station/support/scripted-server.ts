import { once } from 'node:events';
import { LIMITS, stationMessageSchema } from '@roomtide/core/contract';
import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';

/** The server's end of the protocol and none of its rules, for what a real server will not do on cue. */
export async function startScriptedServer(clock) {
  const sockets = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    maxPayload: LIMITS.messageBytes,
  });
  await once(sockets, 'listening');
  onTestFinished(() => sockets.close());

  const server = {
    url: `http://127.0.0.1:${sockets.address().port}`,
    socket: null,
    acknowledges: true,
    hellos: [],
    planAcks: [],
    networks: [],
    reports: [],
    send: (message) => server.socket.send(JSON.stringify(message)),
  };
  const lastSeq = () => server.reports.at(-1)?.seq ?? 0;

  sockets.on('connection', (socket) => {
    socket.on('message', (data) => {
      const message = stationMessageSchema.parse(JSON.parse(String(data)));
      if (message.type === 'hello') {
        server.socket = socket;
        server.hellos.push(message);
        server.send({ type: 'welcome', now: clock.now(), lastSeq: lastSeq() });
      } else if (message.type === 'plan.ack') {
        server.planAcks.push(message.version);
      } else if (message.type === 'devices') {
        server.networks.push(message);
      } else if (server.acknowledges) {
        server.reports.push(...message.reports);
        server.send({ type: 'reports.ack', seq: lastSeq() });
      }
    });
  });
  return server;
}
