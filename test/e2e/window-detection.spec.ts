import { MINUTE } from '@roomtide/core/time';
import { expect, test } from './support/fixtures';

test('a drop from 21 to 19.4 °C in four minutes shows the window badge and a target of 7', async ({
  phone,
  home,
  world,
}) => {
  const kitchen = phone.getByRole('button', { name: /^Kitchen/ });
  await home.feedTemp('Kitchen', 21);
  await expect(kitchen).toContainText('21.0°');
  await world.advance(3 * MINUTE);
  await home.feedTemp('Kitchen', 19.4);

  await expect(kitchen).toContainText('Window open');
  await expect(kitchen.getByText(/^7\.0°/)).toBeVisible();
  expect(await home.room('Kitchen')).toMatchObject({ windowOpen: true, targetTemp: 7 });

  await phone.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await phone.getByRole('button', { name: /^Unread\. Window open in Kitchen/ }).click();
  await expect(phone.getByText(/^Fell 1\.6° .* at 12:05\. .* or at 12:35\.$/)).toBeVisible();

  await phone.getByRole('button', { name: 'Not a window' }).click();
  await expect(phone.getByRole('slider')).toHaveAttribute('aria-valuenow', '21');
});
