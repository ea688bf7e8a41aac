import { randomUUID } from 'node:crypto';
import { routes } from '@roomtide/core/contract';
import { expect, test } from 'vitest';
import { linkedAssistant } from './support/assistant';
import { startServer } from './support/test-server';

const IN = 'let in';
const OUTSIDERS = { signedOut: 401, assistant: 401, stranger: 404, installerElsewhere: 404 };
const SIGNED_IN = {
  signedOut: 401,
  assistant: 401,
  stranger: IN,
  installerElsewhere: IN,
  installer: IN,
  member: IN,
  owner: IN,
  ownerByPin: IN,
};

/** What each role may do. Deliberately not read from the routes, which it checks. */
const TABLE = [
  {
    answers: { ...SIGNED_IN, signedOut: IN, assistant: IN },
    routes: ['POST /auth/code', 'POST /auth/verify', 'POST /oauth/token'],
  },
  {
    answers: {
      ...Object.fromEntries(Object.keys(SIGNED_IN).map((who) => [who, 401])),
      assistant: IN,
    },
    routes: ['POST /voice/intents'],
  },
  {
    answers: SIGNED_IN,
    routes: [
      'DELETE /auth/session',
      'POST /auth/socket-ticket',
      'GET /me',
      'PATCH /me',
      'DELETE /me',
      'POST /me/presence',
      'GET /me/notification-settings',
      'PATCH /me/notification-settings',
      'GET /me/mail-settings',
      'PATCH /me/mail-settings',
      'GET /homes',
      'POST /homes/claim',
      'GET /invitations',
      'POST /invitations/:id/accept',
      'DELETE /invitations/:id',
      'GET /notifications',
      'GET /notifications/unread',
      'POST /notifications/read',
      'DELETE /notifications/:id',
      'POST /notifications/:id/restore',
      'POST /support-grants/accept',
      'DELETE /installer/session',
    ],
  },
  {
    answers: { ...OUTSIDERS, installer: 404, member: IN, owner: IN, ownerByPin: IN },
    routes: [
      'GET /homes/:id/rooms',
      'PUT /rooms/:id/target',
      'POST /rooms/:id/boost',
      'DELETE /rooms/:id/hold',
      'GET /rooms/:id/facts',
      'GET /homes/:id/faults',
      'GET /homes/:id/device-health',
      'GET /homes/:id/delivery',
      'GET /homes/:id/modes',
      'POST /homes/:id/modes',
      'PATCH /homes/:id/modes/:modeId',
      'DELETE /homes/:id/modes/:modeId',
      'GET /homes/:id/schedules',
      'POST /homes/:id/schedule-estimate',
      'GET /homes/:id/weather',
      'GET /homes/:id/prediction',
      'PUT /rooms/:id/window/pause',
      'DELETE /rooms/:id/window/pause',
      'POST /rooms/:id/window/dismiss',
      'GET /rooms/:id/window/settings',
      'GET /rooms/:id/window/episodes',
      'GET /rooms/:id/window/curve',
      'GET /rooms/:id/readings',
      'GET /homes/:id/readings/export',
      'GET /homes/:id/insights',
      'GET /homes/:id/costs',
      'POST /homes/:id/meter-readings',
      'PUT /homes/:id/meter-readings/:readingId',
      'DELETE /homes/:id/meter-readings/:readingId',
      'GET /homes/:id/household',
      'DELETE /homes/:id/membership',
      'GET /homes/:id/geofence',
      'PUT /homes/:id/geofence/phone',
      'DELETE /homes/:id/geofence/phone',
      'PUT /homes/:id/geofence/pause',
      'DELETE /homes/:id/geofence/pause',
      'DELETE /homes/:id/geofence/early-arrival',
      'GET /homes/:id/voice',
      'DELETE /homes/:id/voice',
    ],
  },
  {
    answers: { ...OUTSIDERS, installer: 404, member: 403, owner: IN, ownerByPin: IN },
    routes: [
      'PATCH /homes/:id',
      'DELETE /homes/:id',
      'PUT /homes/:id/room-names',
      'GET /homes/:id/setup',
      'PUT /homes/:id/setup',
      'PUT /homes/:id/station',
      'PUT /homes/:id/room-order',
      'DELETE /rooms/:id',
      'POST /homes/:id/schedules',
      'PUT /schedules/:id',
      'DELETE /schedules/:id',
      'PUT /rooms/:id/schedule',
      'PUT /homes/:id/prediction',
      'PUT /rooms/:id/warm-on-time',
      'PATCH /rooms/:id/window/settings',
      'PUT /homes/:id/energy-use',
      'PATCH /homes/:id/cost-settings',
      'PUT /homes/:id/room-sizes',
      'POST /homes/:id/applied-suggestions',
      'DELETE /homes/:id/applied-suggestions/:appliedId',
      'POST /homes/:id/dismissed-suggestions',
      'POST /homes/:id/invitations',
      'DELETE /homes/:id/invitations/:invitationId',
      'DELETE /homes/:id/members/:userId',
      'PUT /homes/:id/owner',
      'PATCH /homes/:id/geofence',
      'GET /homes/:id/support-grants',
      'POST /homes/:id/support-grants',
      'DELETE /homes/:id/support-grants/:grantId',
      'POST /homes/:id/installer/session',
    ],
  },
  {
    answers: { ...OUTSIDERS, installer: IN, member: 403, owner: 403, ownerByPin: IN },
    routes: [
      'GET /homes/:id/installer',
      'PUT /homes/:id/installer/session',
      'PUT /homes/:id/installer/channels/:channelId',
      'PATCH /homes/:id/installer/devices/:deviceId',
      'POST /homes/:id/installer/devices/:deviceId/replacement',
      'DELETE /homes/:id/installer/devices/:deviceId',
      'POST /homes/:id/installer/rooms',
      'PATCH /rooms/:id/installer-settings',
      'PUT /homes/:id/installer/system-mode',
    ],
  },
  {
    answers: { ...OUTSIDERS, installer: IN, member: 403, owner: IN, ownerByPin: IN },
    routes: ['PUT /homes/:id/pairing', 'PUT /homes/:id/relay-test'],
  },
  {
    answers: { ...OUTSIDERS, installer: 403, member: 403, owner: 403, ownerByPin: IN },
    routes: ['PUT /homes/:id/installer/pin'],
  },
];

/** After one of these the callers no longer are who they were. */
const ENDS_STANDING = ['signOut', 'deleteAccount', 'leaveHome', 'exitInstallerMode'];

async function cast(server) {
  const [house, elsewhere] = [await server.addHome(), await server.addHome()];
  async function installerFor({ owner, params, home }) {
    const { code } = await owner.ok('createGrant', { params, body: { hours: 2 } });
    const installer = await server.signIn();
    await installer.ok('acceptGrant', { body: { serial: home.stationSerial, code } });
    return installer;
  }
  const ownerByPin = await server.signIn(house.owner.user.email);
  const pin = house.station.credentials.installerPin;
  await ownerByPin.ok('enterInstallerMode', { params: house.params, body: { pin } });
  const callers = {
    signedOut: server.guest,
    assistant: await linkedAssistant(server, house.home, await house.addMember()),
    stranger: elsewhere.owner,
    installerElsewhere: await installerFor(elsewhere),
    installer: await installerFor(house),
    member: await house.addMember(),
    owner: house.owner,
    ownerByPin,
  };
  const ids = { homes: house.home.id, rooms: house.room.id, schedules: house.room.scheduleId };

  return async function answer(caller, name) {
    const call = (id = randomUUID()) => {
      const params = new Proxy({ id }, { get: (known, key) => known[key] ?? randomUUID() });
      return callers[caller].call(name, {
        params,
        body: name === 'changeInstallerPin' ? { pin } : undefined,
      });
    };
    const id = ids[routes[name].path.split('/')[1]];
    const { status, body } = await call(id);
    if (status !== 404) return [401, 403, 500].includes(status) ? status : IN;
    // Being shut out looks exactly like a home that does not exist; any other 404 is from inside.
    return id && body.message === (await call()).body.message ? 404 : IN;
  };
}

test('every route answers each kind of caller as the table says', async () => {
  const server = await startServer();
  let answer = await cast(server);
  const answered = {};

  for (const [name, { method, path }] of Object.entries(routes)) {
    const answers = (answered[`${method.toUpperCase()} ${path}`] = {});
    for (const caller of Object.keys(SIGNED_IN)) {
      answers[caller] = await answer(caller, name);
      if (name === 'deleteHome' && answers[caller] === IN) answer = await cast(server);
    }
    if (ENDS_STANDING.includes(name)) answer = await cast(server);
  }

  const expected = TABLE.flatMap(({ answers, routes }) => routes.map((route) => [route, answers]));
  expect(answered).toEqual(Object.fromEntries(expected));
});
