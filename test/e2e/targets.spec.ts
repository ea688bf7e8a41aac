import { MEMBER } from '@roomtide/dev/demo/people';
import { expect, test } from './support/fixtures';
import { button, dial, gripKnob, roomCard } from './support/screens';

const expectDial = (page, text) => expect(dial(page)).toHaveAttribute('aria-valuetext', text);

test('a dial dragged to 26 stops at the limit of 24; the room heats and a second phone follows', async ({
  phone,
  openPhone,
  home,
}) => {
  const range = { minTarget: 5, maxTarget: 24 };
  await home.configureRoom('Living room', { limits: { heating: range, cooling: range } });
  const second = await openPhone(MEMBER.email);
  await expect(roomCard(second, 'Living room')).toContainText('21.0° until 22:00');
  await roomCard(phone, 'Living room').click();
  await expect(dial(phone)).toHaveAttribute('aria-valuemax', '24');

  const turnTo = await gripKnob(phone);
  for (let temp = 21; temp <= 26; temp += 0.5) await turnTo(temp);
  await expectDial(phone, '24.0°');
  await phone.mouse.up();

  await expect(phone.getByText('Hold, set by Anna')).toBeVisible();
  await button(phone, 'Back').click();
  for (const each of [phone, second]) {
    await expect(roomCard(each, 'Living room')).toContainText('24.0° until 22:00');
  }
  await expect.poll(() => home.house.room('Living room').valve).toBe('heating');
});

test('an offline phone shows its last state with the controls disabled, then catches up', async ({
  phone,
  context,
  home,
  browserErrors,
}) => {
  browserErrors.allow(/net::ERR_/);
  await roomCard(phone, 'Living room').click();
  await expectDial(phone, '21.0°');

  await context.setOffline(true);
  // Noon in Berlin, on the phone's clock in New York.
  const bar = phone.getByRole('status').filter({ hasText: /Last updated 06:0\d/ });
  await expect(bar).toBeVisible();
  await expectDial(phone, '21.0°');
  for (const name of ['Warmer', 'Cooler', 'Boost for 1 h'])
    await expect(button(phone, name)).toBeDisabled();

  await home.house.turnDial('Living room', 23);
  await context.setOffline(false);
  await expect(bar).toBeHidden();
  await expectDial(phone, '23.0°');
  await button(phone, 'Resume schedule').click();
  await expectDial(phone, '21.0°');
});

test.describe('with a short wait for the station', () => {
  test.use({ scene: { serverOptions: { commandTimeoutMs: 3000 } } });

  test('a target that the station does not confirm says so, and the dial reverts', async ({
    phone,
    home,
    browserErrors,
  }) => {
    browserErrors.allow(/status of 504/);
    await roomCard(phone, 'Living room').click();
    await home.house.setUnplugged(true);

    await button(phone, 'Warmer').click();
    await expectDial(phone, '21.5°');

    await expect(phone.getByText('Not confirmed by the system')).toBeVisible();
    await expectDial(phone, '21.0°');
    await home.house.setUnplugged(false);
    expect(await home.room('Living room')).toMatchObject({ targetTemp: 21, hold: null });
  });
});
