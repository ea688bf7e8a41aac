import { appEventSchema, fillPath, routes } from '@roomtide/core/contract';
import request from 'supertest';
import { openSocket } from './socket';

/** Calls routes by their name in the contract, as the holder of `token`. */
export function apiClient(serverUrl, token?) {
  function call(name, { params, query, body } = {}) {
    const { method, path, encoding } = routes[name];
    const pending = request(serverUrl())[method](fillPath(path, params));
    if (query) pending.query(query);
    if (token) pending.auth(token, { type: 'bearer' });
    return body === undefined ? pending : pending.type(encoding ?? 'json').send(body);
  }

  return {
    token,
    /** Resolves to the whole response, whatever its status. */
    call,
    /** Resolves to the body of a success, checked against the contract. */
    async ok(name, input?) {
      const { status, body } = await call(name, input);
      if (status !== 200) throw new Error(`${name} answered ${status} ${JSON.stringify(body)}`);
      return routes[name].response.parse(body);
    },
    /** Opens the phone's socket and waits until the server has let it in. */
    async listen() {
      const { ticket } = (await call('requestSocketTicket')).body;
      const socket = await openSocket(`${serverUrl()}/ws?token=${ticket}`, appEventSchema);
      await socket.next('server.time');
      return socket;
    },
  };
}
