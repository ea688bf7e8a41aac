import { MEMBER } from '@roomtide/dev/demo/people';
import { expect, test } from './support/fixtures';

test('a turn of a wall dial shows on both phones and heats the room', async ({
  phone,
  openPhone,
  home,
}) => {
  const phones = [phone, await openPhone(MEMBER.email)];
  for (const each of phones) await expect(each.getByText('Living room')).toBeVisible();

  await home.house.turnDial('Living room', 24.5);

  for (const each of phones) await expect(each.getByText(/24\.5°/)).toBeVisible();
  expect(home.house.room('Living room').valve).toBe('heating');
});
