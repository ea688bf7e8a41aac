import { createSocketPushGateway, type PushGateway } from '@roomtide/app/src/services/push-gateway';

/** Delivers a message whenever the server emits a notification, and lists it in the console. */
export function createFakePushGateway(): PushGateway {
  const gateway = createSocketPushGateway();
  gateway.onMessage(({ title, body }) => console.info(`[push] ${title}: ${body}`));
  return gateway;
}
