import { type AppEvent, CLOSE_CODES } from '@roomtide/core/contract';
import type { WebSocket } from 'ws';
import type { Context } from '../foundation/context';
import { homeIdsOf } from '../foundation/members';
import { findSession, holdSession } from '../services/auth/sessions';
import { isTicket, spendTicket } from '../services/auth/socket-tickets';
import { loadNotification } from '../services/notifications/inbox';
import type { Signal } from '../signals/signal';
import { homeEvents, type HomeSignal } from './home-events';
import { OrderedTasks } from './ordered-tasks';
import { sendText, TRY_AGAIN_LATER } from './socket-server';

interface Phone {
  socket: WebSocket;
  token: string;
  sessionId?: string;
  userId?: string;
  expiresAt: number;
  /** The user's id and the ids of their homes. */
  keys: string[];
}

/** Turns signals into events for the phones connected to this process. */
export class PhoneHub {
  readonly tasks = new OrderedTasks<string | Phone>();
  private readonly phonesByKey = new Map<string, Set<Phone>>();

  constructor(private readonly context: Context) {
    context.signals.on('signal', (signal) => this.hear(signal));
    // A phone takes silence for no news while its socket is open, and refetches when it reconnects.
    const sendAllAway = (): void => this.phonesByKey.forEach((phones) => this.sendAway(phones));
    context.signals.on('lost', sendAllAway).on('resync', sendAllAway);
  }

  accept(socket: WebSocket, token: string): void {
    const phone: Phone = { socket, token, expiresAt: 0, keys: [] };
    socket.on('close', () => this.file(phone, []));
    socket.on('message', () => socket.close(CLOSE_CODES.badMessage, 'This socket only sends'));
    this.authorise(phone, () => ({ type: 'server.time', now: this.context.clock.now() }));
  }

  private authorise(phone: Phone, greeting: () => AppEvent): void {
    this.tasks.add(
      phone,
      async () => {
        const { db, clock } = this.context;
        if (isTicket(phone.token)) {
          phone.sessionId ??= await spendTicket(db, phone.token);
          if (!phone.sessionId) return phone.socket.close(TRY_AGAIN_LATER, 'Ask for a new ticket');
        }
        const session = await (phone.sessionId
          ? holdSession(db, phone.sessionId)
          : findSession(this.context, phone.token));
        if (!session || session.expiresAt <= clock.now())
          return phone.socket.close(CLOSE_CODES.unauthorized, 'Sign in again');
        const userId = session.user.id;
        phone.userId = userId;
        phone.expiresAt = session.expiresAt;
        // Before the next query, so that a sign-out or a new home during it is not missed.
        if (phone.keys.length === 0) this.file(phone, [userId]);
        this.file(phone, [userId, ...(await homeIdsOf(this.context.db, userId))]);
        this.send([phone], greeting());
      },
      (err) => this.sendAway([phone], err),
    );
  }

  private hear(signal: Signal): void {
    if ('serial' in signal || signal.kind === 'command') return;
    const key = 'userId' in signal ? signal.userId : signal.homeId;
    const phones = this.phonesByKey.get(key);
    if (!phones) return;
    if (signal.kind === 'access') {
      for (const phone of phones) this.authorise(phone, () => ({ type: 'access.changed' }));
    } else if (signal.kind === 'inbox') {
      this.send(phones, { type: 'inbox.changed' });
    } else if (signal.kind === 'grantRevoked') {
      this.send(phones, { type: 'grant.revoked', homeId: signal.homeId, grantId: signal.grantId });
    } else {
      const tell = (): Promise<void> =>
        signal.kind === 'notification'
          ? this.tellUser(key, signal.notificationId)
          : this.tellHome(signal);
      this.tasks.add(key, tell, (err) => this.sendAway(this.phonesOf(key), err));
    }
  }

  private async tellUser(userId: string, notificationId: string): Promise<void> {
    const notification = await loadNotification(this.context.db, notificationId);
    if (notification) this.send(this.phonesOf(userId), { type: 'notification.new', notification });
  }

  private async tellHome(signal: HomeSignal): Promise<void> {
    const { userIds, events } = await homeEvents(this.context, signal);
    const phones = this.phonesOf(signal.homeId).filter(
      ({ userId }) => userId && userIds.includes(userId),
    );
    for (const event of events) this.send(phones, event);
  }

  private send(phones: Iterable<Phone>, event: AppEvent): void {
    const text = JSON.stringify(event);
    for (const phone of phones) {
      if (phone.expiresAt > this.context.clock.now()) sendText(phone.socket, text);
      else this.sendAway([phone]);
    }
  }

  private sendAway(phones: Iterable<Phone>, err?: unknown): void {
    if (err) this.context.log.warn({ err }, 'event not delivered');
    for (const { socket } of phones) socket.close(TRY_AGAIN_LATER);
  }

  private phonesOf(key: string): Phone[] {
    return [...(this.phonesByKey.get(key) ?? [])];
  }

  private file(phone: Phone, keys: string[]): void {
    for (const key of phone.keys) {
      const phones = this.phonesByKey.get(key);
      phones?.delete(phone);
      if (phones?.size === 0) this.phonesByKey.delete(key);
    }
    phone.keys = phone.socket.readyState === phone.socket.OPEN ? keys : [];
    for (const key of phone.keys)
      this.phonesByKey.set(key, (this.phonesByKey.get(key) ?? new Set<Phone>()).add(phone));
  }
}
