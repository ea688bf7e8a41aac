import { MINUTE } from '@roomtide/core/time';
import { apiClient } from '../server/support/api';
import { expect, test } from './support/fixtures';
import { button, roomCard } from './support/screens';

const choice = (page, name) => page.getByRole('radio', { name, exact: true });

test('the owner revokes a 2 h grant, and the installer meets "Access ended"', async ({
  phone,
  openPhone,
  world,
  home,
  browserErrors,
}) => {
  // The installer's refresh may cross the revocation.
  browserErrors.allow(/status of 403/);
  await phone.getByRole('tab', { name: 'More' }).click();
  await button(phone, 'Remote support').click();
  await button(phone, 'New support code').click();
  await choice(phone, '2 h').click();
  await button(phone, 'Create code').click();
  const code = await phone.getByTestId('support-code').innerText();

  const installer = await openPhone('ivo@example.com');
  await button(installer, 'I’m an installer').click();
  await installer.getByLabel('Base station serial').fill(home.house.label.serial.toLowerCase());
  await installer.getByLabel('Support code').fill(code);
  await button(installer, 'Connect').click();
  await choice(installer, 'Rooms').click();
  const office = installer.getByRole('button', { name: /^Office/ });
  await office.click();
  await button(installer, 'Decrease Maximum target').click();
  const saving = installer.waitForRequest(/installer-settings/);
  await button(installer, 'Save settings').click();
  await expect(phone.getByText(/Ivo .* changed the maximum from 30 °C to 29.5 °C/)).toBeVisible();
  await expect(installer.getByRole('dialog')).toHaveCount(0);
  await office.click();
  await button(installer, 'Decrease Maximum target').click();

  await button(phone, 'Revoke').click();
  await button(phone, 'Revoke access').click();

  await expect(installer.getByText('Access ended')).toBeVisible();
  await expect(installer.getByText(/Office|Elm Street/)).toHaveCount(0);
  await expect(phone.getByText('Nobody has access')).toBeVisible();
  const token = (await saving).headers().authorization.replace('Bearer ', '');
  const { id } = await home.room('Office');
  await apiClient(() => world.url, token)
    .call('setRoomSettings', { params: { id }, body: { maxTarget: 29 } })
    .expect(403, { code: 'access_ended', message: 'Access ended' });
  expect((await home.room('Office')).maxTarget).toBe(29.5);
  await button(installer, 'Back to Home').click();
  await expect(installer.getByText('No rooms yet – add your base station')).toBeVisible();
});

test('by PIN, a channel moves to a new room and the real station changes over', async ({
  phone,
  world,
  home,
}) => {
  await home.feedTemp('Bathroom', 27.3);
  await phone.getByRole('tab', { name: 'More' }).click();
  await button(phone, 'Installer mode').click();
  await phone.getByLabel('Installer PIN').fill(home.house.label.installerPin);

  await phone
    .getByRole('button', { name: /^Channel 3, Bathroom, Thermostat, Signal \d+%/ })
    .click();
  await choice(phone, 'New room').click();
  await expect(phone.getByText('Bathroom loses its last device')).toBeVisible();
  await phone.getByRole('textbox', { name: 'Room name' }).fill('Attic');
  await button(phone, 'Add room').click();
  await choice(phone, 'System').click();
  await choice(phone, 'Cooling').click();
  await button(phone, 'Change to cooling').click();
  await expect(choice(phone, 'Cooling')).toBeChecked();
  await button(phone, 'Exit installer mode').click();
  await world.advance(10 * MINUTE);

  await expect(roomCard(phone, 'Attic')).toContainText('27.3°');
  expect(await home.room('Attic')).toMatchObject({ targetTemp: 24, activeState: 'cooling' });
});
