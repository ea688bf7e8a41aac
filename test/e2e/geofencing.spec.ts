import { metresBetween, movedBy } from '@roomtide/core/presence';
import { ELM_STREET } from '@roomtide/dev/demo/houses';
import { MEMBER } from '@roomtide/dev/demo/people';
import { steerPhone } from './support/browser';
import { expect, test } from './support/fixtures';
import { button } from './support/screens';

const toggle = (page, name) => page.getByRole('switch', { name });
const walk = (page, north) =>
  steerPhone(page, { position: movedBy(ELM_STREET.location, { east: 0, north }) });

async function openGeofencing(page) {
  await page.getByText('More', { exact: true }).click();
  await button(page, 'Geofencing').click();
}

async function switchOn(page, name) {
  await toggle(page, name).click();
  await button(page, 'Continue').click();
}

test('Away starts once both members have left the radius, and Home when one returns', async ({
  phone: anna,
  openPhone,
  home,
}) => {
  const active = async () => (await home.owner.ok('getModes', { params: home.params })).active;
  await openGeofencing(anna);
  await switchOn(anna, 'Geofencing');
  const ben = await openPhone(MEMBER.email);
  await openGeofencing(ben);
  await switchOn(ben, 'Count me in');
  await expect(ben.getByText('At home', { exact: true })).toHaveCount(2);
  await anna.reload();

  await walk(anna, 520);
  await expect(ben.getByText('Out', { exact: true })).toBeVisible();
  expect(await active()).toBeNull();

  await walk(ben, 520);
  await expect(anna.getByTestId('mode-banner')).toContainText('Eco, because everyone left');
  expect(await active()).toMatchObject({ type: 'away', source: 'geofence' });

  await walk(ben, 480);
  await expect(anna.getByTestId('mode-banner')).toContainText('Following your schedules');
});

test('without background location the toggle reverts, and says what to allow', async ({
  phone,
  home,
}) => {
  await steerPhone(phone, { locationPermission: 'foregroundOnly' });
  await openGeofencing(phone);
  await switchOn(phone, 'Geofencing');

  await expect(
    phone.getByText(/settings for Roomtide, open Location and choose “Always”/),
  ).toBeVisible();
  await expect(button(phone, 'Open settings')).toBeVisible();
  await expect(toggle(phone, 'Geofencing')).not.toBeChecked();
  expect((await home.owner.ok('getGeofence', { params: home.params })).enabled).toBe(false);
});

test('dragging the pin to the circle’s edge moves the home by the radius', async ({
  phone,
  home,
}) => {
  await openGeofencing(phone);
  await phone.getByRole('button', { name: /Within 500 m/ }).click();
  await phone.getByTestId('map-pin').hover();
  const { x, y, width, height } = await phone.getByTestId('map-circle').last().boundingBox();
  await phone.mouse.down();
  await phone.mouse.move(x + width, y + height / 2, { steps: 4 });
  await phone.mouse.up();
  await expect(phone.getByLabel('Longitude')).not.toHaveValue('13.405');
  await button(phone, 'Save area').click();

  await expect(phone.getByText('Home area saved')).toBeVisible();
  const { location } = await home.owner.ok('getGeofence', { params: home.params });
  expect(Math.abs(metresBetween(ELM_STREET.location, location) - 500)).toBeLessThan(10);
});
