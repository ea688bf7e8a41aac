import { MINUTE } from '@roomtide/core/time';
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
  for (const name of ['Living room', 'Bedroom', 'Kitchen']) {
    await expect(phone.getByRole('heading', { name })).toBeVisible();
  }
  await button(phone, 'Rename Living room').click();
  await phone.getByRole('textbox', { name: 'Room name' }).fill('Snug');

  const sheet = phone.getByRole('dialog');
  await unclaimedHouse.turnDial('Office', 25);
  await world.advance(MINUTE);
  await phone.getByRole('button', { name: /^Danfoss valve .*, Turned$/ }).click();
  await sheet.getByRole('radio', { name: 'New room' }).click();
  await sheet.getByRole('radio', { name: 'Office' }).click();
  await button(phone, 'Add room').click();
  await expect(sheet).toHaveCount(0);

  await phone.getByRole('button', { name: /^Manifold.*2, Relay/ }).click();
  await button(phone, 'Not the boiler? Try 10 min').click();
  await expect(sheet.getByRole('timer')).toBeVisible();
  await world.advance(5 * MINUTE);
  expect(unclaimedHouse.room('Kitchen').valve).toBe('heating');
  await sheet.getByRole('radio', { name: 'Kitchen' }).click();
  await expect(sheet).toHaveCount(0);

  await button(phone, 'Next').click();
  await expect(phone.getByRole('radio', { name: 'Boiler' })).toBeChecked();
  await phone.getByRole('switch', { name: 'Warm on time' }).click();
  await button(phone, 'Finish').click();

  for (const name of ['Snug', 'Bedroom', 'Kitchen', 'Office']) {
    await expect(roomCard(phone, name)).toContainText('21.0° until');
  }
  await world.advance(10 * MINUTE);
  expect(unclaimedHouse.installation.building.state.plant.starts).toBe(1);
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
