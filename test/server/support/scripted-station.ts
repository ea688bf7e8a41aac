import { randomUUID } from 'node:crypto';
import {
  MAX_REPORTS_PER_MESSAGE,
  serverMessageSchema,
  STATION_SOCKET_PATH,
} from '@roomtide/core/contract';
import { openSocket } from './socket';

/** Speaks the station protocol, and reports exactly what a test tells it to. */
export class ScriptedStation {
  plan;
  link;
  seq = 0;
  logId = randomUUID();
  /** Turn off to leave plans unconfirmed. */
  acknowledges = true;
  channels;

  constructor(
    public serverUrl,
    private clock,
    public credentials,
    roomCount,
  ) {
    this.channels = Array.from({ length: roomCount }, (_, index) => ({
      number: index + 1,
      type: 'thermostat',
      room: index + 1,
    }));
  }

  hello() {
    const { serial, secret } = this.credentials;
    return {
      type: 'hello',
      serial,
      secret,
      logId: this.logId,
      planVersion: this.plan?.version ?? 0,
      channels: this.channels,
    };
  }

  async connect() {
    const link = await openSocket(this.serverUrl() + STATION_SOCKET_PATH, serverMessageSchema);
    this.link = link;
    link.socket.on('message', () => {
      const { plan } = link.heard.at(-1);
      if (!plan) return;
      this.plan = plan;
      if (this.acknowledges) link.send({ type: 'plan.ack', version: plan.version });
    });
    link.send(this.hello());
    return link.next('welcome');
  }

  disconnect() {
    return this.link.close();
  }

  private segment(roomId, at) {
    const { segments = [] } = this.plan?.rooms.find((room) => room.roomId === roomId) ?? {};
    return segments.findLast(([from]) => from <= at) ?? segments[0] ?? [0, undefined, 'eco'];
  }

  /** What the latest plan asks of a room. Plans arrive a moment after a change: use `expect.poll`. */
  targetOf(roomId, at = this.clock.now()) {
    return this.segment(roomId, at)[1];
  }

  /** Builds the next report from `{ [roomId]: what differs from an idle room at 20 °C }`. */
  makeReport(samples = {}, at = this.clock.now()) {
    const rooms = Object.entries(samples).map(([roomId, sample]) => {
      const [, target = null, reason] = this.segment(roomId, at);
      const usual = {
        temp: 20,
        measuredAt: at,
        humidity: 45,
        contactOpen: null,
        sensorLost: false,
        batteryLow: false,
        state: 'idle',
        activeSeconds: 0,
      };
      return { roomId, target, reason, ...usual, ...sample };
    });
    const channels = this.channels.map(({ number }) => ({
      number,
      online: true,
      batteryLow: false,
      signalPct: 80,
      lastSeen: at,
    }));
    return { seq: ++this.seq, at, systemMode: this.plan?.systemMode ?? 'heating', rooms, channels };
  }

  /** Resolves once the server has acknowledged them all. */
  async sendReports(reports) {
    for (let start = 0; start < reports.length; start += MAX_REPORTS_PER_MESSAGE) {
      this.link.send({
        type: 'reports',
        reports: reports.slice(start, start + MAX_REPORTS_PER_MESSAGE),
      });
      await this.link.next('reports.ack');
    }
  }

  report(samples?, at?) {
    return this.sendReports([this.makeReport(samples, at)]);
  }
}
