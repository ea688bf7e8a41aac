import { MINUTE } from '@roomtide/core/time';
import { expect, test } from './support/fixtures';

const button = (phone, name) => phone.getByRole('button', { name });

test('overlapping blocks cannot be saved, and the editor says why', async ({ phone, home }) => {
  await phone.getByRole('tab', { name: 'Schedules' }).click();
  await button(phone, 'New schedule').click();
  await button(phone, 'An empty week').click();
  for (const [start, end] of [
    ['07:00', '09:00'],
    ['08:00', '10:00'],
  ]) {
    await button(phone, 'Add a block').click();
    await phone.getByRole('textbox', { name: 'Start' }).fill(start);
    await phone.getByRole('textbox', { name: 'End' }).fill(end);
    await button(phone, 'Add block').click();
    await expect(phone.getByRole('dialog')).toHaveCount(0);
  }

  await expect(phone.getByRole('alert')).toHaveText('Wednesday: 08:00–10:00 overlaps 07:00–09:00');
  await expect(button(phone, 'Save schedule')).toBeDisabled();
  expect(await home.owner.ok('listSchedules', { params: home.params })).toHaveLength(1);
});

test('a dragged block, once saved, changes the rooms at its new time', async ({
  phone,
  home,
  world,
}) => {
  await phone.getByRole('tab', { name: 'Schedules' }).click();
  await button(phone, 'Everyday').click();
  const day = phone.getByTestId('chosen-day');
  await day.hover();
  const { x, y, width, height } = await day.boundingBox();
  const moveTo = (hour) => phone.mouse.move(x + (width * hour) / 24, y + height / 2, { steps: 5 });

  await moveTo(22);
  await phone.mouse.down();
  await moveTo(12.25);
  await phone.mouse.up();
  await expect(button(phone, '06:00 – 12:15')).toBeVisible();
  await button(phone, 'Save schedule').click();
  await expect(phone.getByText('Schedule saved')).toBeVisible();

  await phone.getByRole('tab', { name: 'Home' }).click();
  await expect(button(phone, 'Living room')).toContainText('21.0° until 12:15');
  await world.advance(20 * MINUTE);
  await expect(button(phone, 'Living room')).toContainText('17.0°');
  expect(home.house.room('Living room').valve).toBe('idle');
});
