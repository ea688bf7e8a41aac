import { startMailbox } from '@roomtide/dev/world/mailbox';
import { registerStation } from '@roomtide/server';
import { build } from '../prepare';
import { apiClient } from '../server/support/api';
import { createTestDatabase } from '../server/support/database';
import { ScriptedStation } from '../server/support/scripted-station';
import { freePort, runBuiltServer } from '../system/support/built-server';
import { test as base, expect } from './support/fixtures';
import { button, dial, roomCard } from './support/screens';

const CLARA = 'clara@example.com';

/** In place of the simulated world: what `npm run build` and `npm start` give an operator. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures needed from it.
  async world({}, use) {
    const [database, mailbox] = await Promise.all([createTestDatabase(), startMailbox()]);
    const port = await freePort();
    const server = await runBuiltServer({
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.url,
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      PORT: String(port),
    });
    await use({ db: database.db, mailbox, url: () => server.url });
    await server.stop();
    await Promise.all([database.drop(), mailbox.stop()]);
  },
});

test.beforeAll(async () => {
  test.setTimeout(600_000);
  await build('web');
});

async function homeThatInvitesClara({ db, mailbox, url }) {
  const email = 'anna@example.com';
  await apiClient(url).ok('requestCode', { body: { email } });
  const proof = { email, code: mailbox.codeFor(email) };
  const owner = apiClient(url, (await apiClient(url).ok('verifyCode', { body: proof })).token);
  const station = new ScriptedStation(url, Date, await registerStation(db), 1);
  await station.connect();
  const { home, rooms } = await owner.ok('claimHome', {
    body: { ...station.credentials, name: 'Elm Street', timezone: 'Europe/Berlin' },
  });
  await station.report({ [rooms[0].id]: { temp: 19.5 } });
  await owner.ok('setTarget', { params: rooms[0], body: { targetTemp: 20, holdHours: 2 } });
  await owner.ok('invite', { params: home, body: { email: CLARA } });
  return () => station.targetOf(rooms[0].id);
}

test('on the production build, an invitation’s link leads by a mailed code to a warmer room', async ({
  page,
  context,
  world,
  browserErrors,
}) => {
  const { mailbox } = world;
  const stationTarget = await homeThatInvitesClara(world);
  const link = () => mailbox.mails.find(({ to }) => to === CLARA)?.text.match(/http\S+/)[0];
  await expect.poll(link).toBe(world.url());
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => console.error(event.violatedDirective)),
  );

  const policy = (await page.goto(link())).headers()['content-security-policy'];
  expect(policy).toContain("default-src 'none';script-src 'self';");
  expect(policy).not.toContain('unsafe');
  await button(page, 'Skip').click();
  await page.getByLabel('E-mail address').fill(CLARA);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(mailbox.codeFor(CLARA));
  await button(page, 'Accept the invitation to Elm Street').click();
  await roomCard(page, 'Room 1').click();
  await button(page, 'Warmer').click({ clickCount: 4 });
  await expect(page.getByText('Hold, set by Clara')).toBeVisible();
  await expect.poll(stationTarget).toBe(22);

  await page.goBack();
  await expect(dial(page)).toBeHidden();
  await expect(roomCard(page, 'Room 1')).toContainText('22.0°');
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Geofencing').click();
  await expect(page.getByText('Geofencing needs the phone app')).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('geofence');
  browserErrors.allow(/net::ERR_/);
  await context.setOffline(true);
  await page.reload();
  await expect(roomCard(page, 'Room 1')).toContainText('19.5');
});
