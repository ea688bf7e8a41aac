import type { Server } from 'node:http';
import { STATION_SOCKET_PATH } from '@roomtide/core/contract';
import type { Context } from '../foundation/context';
import { PhoneHub } from './phone-hub';
import { createSocketServer } from './socket-server';
import { StationGateway } from './station-gateway';

export interface Realtime {
  announceTime(): void;
  close(): Promise<void>;
}

export function attachRealtime(http: Server, context: Context): Realtime {
  const { sockets, announceTime, close } = createSocketServer(context);
  const phones = new PhoneHub(context);
  const stations = new StationGateway(context);

  http.on('upgrade', (request, stream, head) => {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== '/ws' && path !== STATION_SOCKET_PATH) return void stream.destroy();
    sockets.handleUpgrade(request, stream, head, (socket) => {
      sockets.emit('connection', socket, request);
      if (path === '/ws') phones.accept(socket, new URLSearchParams(query).get('token') ?? '');
      else stations.accept(socket);
    });
  });

  return {
    announceTime,
    async close() {
      stations.stop();
      close();
      await Promise.all([phones.tasks.finished(), stations.tasks.finished()]);
    },
  };
}
