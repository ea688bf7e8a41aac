import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A TCP server on loopback that lives as long as the test. */
export async function serveTcp(onConnection) {
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket.on('error', () => socket.destroy()));
    onConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const cut = () => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  };
  onTestFinished(cut);
  return { port, cut, restore: () => once(server.listen(port, '127.0.0.1'), 'listening') };
}

/** A way to the database that a test can cut and restore. */
export async function databaseRelay(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const greetings = [];
  const relay = await serveTcp((socket) => {
    socket.once('data', (data) => greetings.push(String(data)));
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    upstream.on('error', () => socket.destroy());
    socket.on('close', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
  });
  const url = Object.assign(new URL(databaseUrl), {
    hostname: '127.0.0.1',
    port: relay.port,
    search: '',
  });
  return { ...relay, greetings, url: url.href };
}
