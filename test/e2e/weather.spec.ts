import { MINUTE } from '@roomtide/core/time';
import { expect, test } from './support/fixtures';

// 04:50 in Berlin, with comfort scheduled from 06:00.
test.use({ scene: { at: '2027-01-14T03:50:00Z' } });

test('with prediction on and a low of −12 °C, heating starts 60 min early', async ({
  phone,
  world,
  home,
}) => {
  await world.setWeather({ fixedTemp: -12 });
  await phone.getByRole('button', { name: /Outside/ }).click();
  await phone.getByRole('switch', { name: 'Prediction' }).click();

  await expect(phone.getByText('Heating starts 60 min early', { exact: true })).toBeVisible();
  await expect(phone.getByText('Starts at 05:00 60 min early for the cold').first()).toBeVisible();
  expect((await home.room('Living room')).targetTemp).toBe(17);

  await home.feedTemp('Living room', 19.5);
  expect(home.house.room('Living room').valve).toBe('idle');
  await world.advance(10 * MINUTE);
  expect((await home.room('Living room')).why.reason).toBe('earlyStart');
  expect(home.house.room('Living room').valve).toBe('heating');
});
