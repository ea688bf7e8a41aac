import { MINUTE } from '@roomtide/core/time';
import { expect, test } from './support/fixtures';
import { button, roomCard } from './support/screens';

const GREEN = 'rgb(21, 128, 61)';
const ORANGE = 'rgb(249, 115, 22)';
const BLUE = 'rgb(29, 78, 216)';

test.describe('at 23:50 in the home', () => {
  test.use({ scene: { at: '2027-01-13T22:50:00Z' } });

  test('a holiday booked from New York starts on the home’s clock, in blue and at 16°', async ({
    phone,
    world,
    home,
  }) => {
    const banner = phone.getByTestId('mode-banner');
    await button(phone, 'Holiday').click();
    await button(phone, 'Thursday 14 January 2027').click();
    await button(phone, 'Thursday 21 January 2027').click();
    await phone.getByLabel('From Thu 14 Jan').fill('0:15');
    await button(phone, 'Book holiday').click();

    await expect(banner).toContainText('Holiday booked, 14–21 Jan');
    await expect(banner).toHaveCSS('background-color', GREEN);
    const { booked } = await home.owner.ok('getModes', { params: home.params });
    expect(booked).toMatchObject([{ state: 'scheduled', startAt: '2027-01-13T23:15:00.000Z' }]);

    await world.advanceTo(booked[0].startAt);

    await expect(banner).toHaveCSS('background-color', BLUE);
    await expect(banner).toContainText('16.0° until Thu 21 Jan, 18:00');
    for (const name of ['Living room', 'Bedroom', 'Nursery']) {
      await expect(roomCard(phone, name)).toContainText('16.0° until 21 Jan');
    }
  });
});

test('a party of one minute ends: the banner reverts and a notification arrives', async ({
  phone,
  world,
  home,
}) => {
  const banner = phone.getByTestId('mode-banner');
  await button(phone, 'Party').click();
  await phone.getByRole('radio', { name: 'Custom' }).click();
  await phone.getByLabel('Hours').fill('0');
  await phone.getByLabel('Minutes').fill('1');
  await button(phone, 'Start party').click();
  await expect(banner).toHaveCSS('background-color', ORANGE);

  await world.advance(MINUTE);

  await expect(phone.getByRole('status').filter({ hasText: /Party.* ended/ })).toBeVisible();
  await expect(banner).toHaveCSS('background-color', GREEN);
  await expect(banner).toContainText('Following your schedules');
  const { items } = await home.owner.ok('listNotifications');
  expect(items.filter(({ type }) => type === 'modeEnded')).toHaveLength(1);
});
