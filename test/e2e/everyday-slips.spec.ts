import { MINUTE } from '@roomtide/core/time';
import { expect, test } from './support/fixtures';
import { button, roomCard } from './support/screens';

test('a double tap saves one schedule', async ({ phone, home }) => {
  await phone.getByRole('tab', { name: 'Schedules' }).click();
  await button(phone, 'New schedule').click();
  await phone.getByRole('button', { name: 'Home all day' }).click();
  await button(phone, 'Save schedule').evaluate((save: HTMLElement) => {
    save.click();
    save.click();
  });

  await expect(phone.getByText('Schedule saved')).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Schedules' })).toBeVisible();
  expect(await home.owner.ok('listSchedules', { params: home.params })).toHaveLength(2);
});

test('a party offers to end a forgotten hold', async ({ phone, home }) => {
  const { id } = await home.room('Kitchen');
  await home.owner.ok('setTarget', { params: { id }, body: { targetTemp: 16, holdHours: 8 } });

  await button(phone, 'Party').click();
  await phone.getByRole('switch', { name: 'End this hold' }).click();
  await button(phone, 'Start party').click();

  await expect(roomCard(phone, 'Kitchen')).toContainText('21.0° until');
});

test('the inbox reopens on what arrived while it was closed', async ({ phone, home, world }) => {
  async function endMode(type) {
    await home.owner.ok('startMode', { params: home.params, body: { type, durationMinutes: 1 } });
    await world.advance(MINUTE);
  }
  await phone.setViewportSize({ width: 390, height: 300 });
  for (const type of ['away', 'away', 'away', 'away']) await endMode(type);
  await button(phone, 'Notifications, 4 unread').click();
  await expect(phone.getByRole('button', { name: /^Unread\. Away/ }).first()).toBeInViewport();
  await button(phone, 'Back').click();

  await endMode('party');
  await button(phone, 'Notifications, 5 unread').click();

  await expect(phone.getByRole('button', { name: /^Unread\. Party/ })).toBeInViewport({
    ratio: 0.9,
  });
});
