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

test('the second tap on Resume schedule starts no Boost', async ({ phone, home }) => {
  const { id } = await home.room('Kitchen');
  await home.owner.ok('setTarget', { params: { id }, body: { targetTemp: 16 } });
  await roomCard(phone, 'Kitchen').click();
  await button(phone, 'Resume schedule').hover();
  const { x, y } = await button(phone, 'Resume schedule').boundingBox();
  await phone.evaluate(() => (window.impatient = true));
  const boosts = [];
  phone.on('request', (request) => request.url().endsWith('/boost') && boosts.push(request));
  // Stamped as one double tap, however long the station takes to answer the first.
  const input = await phone.context().newCDPSession(phone);
  const press = {
    x: x + 60,
    y: y + 20,
    button: 'left',
    clickCount: 1,
    timestamp: Date.now() / 1000,
  };
  async function tap() {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await input.send('Input.dispatchMouseEvent', { type, ...press });
    }
  }

  await tap();
  await expect(button(phone, 'Resume schedule')).toBeHidden();
  await tap();
  await button(phone, 'Warmer').click();

  await expect.poll(async () => (await home.room('Kitchen')).hold?.temp).toBe(21.5);
  expect(boosts).toEqual([]);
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
