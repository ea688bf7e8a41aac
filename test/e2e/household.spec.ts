import { MEMBER } from '@roomtide/dev/demo/people';
import { expect, test } from './support/fixtures';
import { button, dial, roomCard } from './support/screens';

const CLARA = 'clara@example.com';

test('someone invited signs in, accepts and heats a room', async ({
  phone,
  openPhone,
  world,
  home,
}) => {
  await phone.getByRole('tab', { name: 'More' }).click();
  await button(phone, 'Household').click();
  await button(phone, 'Invite someone').click();
  await phone.getByLabel('Their e-mail address').fill('Clara@example.com');
  await button(phone, 'Send invitation').click();
  await expect
    .poll(() => world.mailbox.mails.find(({ to }) => to === CLARA)?.subject)
    .toBe('Anna invited you to Elm Street on Roomtide');

  const hers = await openPhone();
  await hers.getByLabel('E-mail address').fill(CLARA);
  await button(hers, 'Send code').click();
  await expect(hers.getByLabel('Sign-in code')).toBeVisible();
  await hers.getByLabel('Sign-in code').fill(world.mailbox.codeFor(CLARA));
  await button(hers, 'Accept the invitation to Elm Street').click();
  await roomCard(hers, 'Living room').click();
  await button(hers, 'Warmer').click({ clickCount: 4 });

  await expect(hers.getByText('Hold, set by Clara')).toBeVisible();
  await expect.poll(async () => (await home.room('Living room')).targetTemp).toBe(23);
  await expect.poll(() => home.house.room('Living room').valve).toBe('heating');
  await expect(button(phone, `Clara ${CLARA}`)).toBeVisible();
});

test("a removed member's phone leaves the room on show, and keeps nothing of the home", async ({
  openPhone,
  home,
}) => {
  const phone = await openPhone(MEMBER.email);
  const stored = () => phone.evaluate(() => JSON.stringify(localStorage));
  await roomCard(phone, 'Living room').click();
  await expect(dial(phone)).toBeVisible();
  await expect.poll(stored).toContain('Living room');

  await home.owner.ok('removeMember', { params: { id: home.id, userId: home.member.user.id } });

  await expect(phone.getByText('Elm Street is no longer one of your homes')).toBeVisible();
  await expect(phone.getByText('No rooms yet – add your base station')).toBeVisible();
  await expect.poll(stored).not.toMatch(/Living room|Elm Street/);
});

test('a member deletes their account and is told so on the sign-in screen', async ({
  openPhone,
  home,
}) => {
  const phone = await openPhone(MEMBER.email);
  await phone.getByRole('tab', { name: 'More' }).click();
  for (const step of ['Account', 'Delete account', 'Delete my account', 'Delete for good']) {
    await button(phone, step).click();
  }

  await expect(button(phone, 'Send code')).toBeVisible();
  await expect(phone.getByText('Your account was deleted')).toBeVisible();
  expect((await home.owner.ok('getHousehold', { params: home.params })).members).toHaveLength(1);
});
