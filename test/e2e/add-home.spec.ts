import { expect, test } from './support/fixtures';
import { button, roomCard } from './support/screens';

const NEWCOMER = 'nora@example.com';

async function claim(page, { serial, pairingCode }) {
  await page.getByLabel('Home name').fill('Garden flat');
  await page.getByLabel('Serial').fill(serial);
  await page.getByLabel('Pairing code').fill(pairingCode);
  await button(page, 'Add home').click();
}

test('a new account adds a home, names its rooms and sees their cards', async ({
  openPhone,
  world,
  unclaimedHouse,
}) => {
  const phone = await openPhone();
  await phone.getByLabel('E-mail address').fill(NEWCOMER);
  await button(phone, 'Send code').click();
  await expect(phone.getByLabel('Sign-in code')).toBeVisible();
  await phone.getByLabel('Sign-in code').fill(await world.mailbox.codeFor(NEWCOMER));

  await claim(phone, unclaimedHouse.label);
  await expect(phone.getByText('Your base station reports 3 rooms')).toBeVisible();
  await phone.getByRole('textbox', { name: 'Room 1' }).fill('Snug');
  await phone.getByRole('textbox', { name: 'Room 2' }).fill('Loft');
  await phone.getByLabel('Room 3: icon').getByRole('radio', { name: 'Bathroom' }).click();
  await button(phone, 'Save rooms').click();

  for (const name of ['Snug', 'Loft', 'Bathroom']) {
    await expect(roomCard(phone, name)).toContainText('21.0° until');
  }
});

test('a serial of 10 characters gets an inline error, and no request is sent', async ({
  openPhone,
}) => {
  const phone = await openPhone(NEWCOMER);
  const claims = [];
  phone.on('request', (request) => request.url().endsWith('/homes/claim') && claims.push(request));

  await claim(phone, { serial: 'AB12CD34EF', pairingCode: 'ABCD1234' });

  await expect(phone.getByRole('alert')).toHaveText('The serial has 12 letters and digits');
  expect(claims).toEqual([]);
});
