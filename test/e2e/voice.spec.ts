import { OWNER } from '@roomtide/dev/demo/people';
import { expect, test } from './support/fixtures';
import { button, roomCard } from './support/screens';

async function handOff(phone, label) {
  const [browser] = await Promise.all([phone.waitForEvent('popup'), button(phone, label).click()]);
  await browser.getByRole('link', { name: 'Continue' }).click();
  return browser;
}

async function openVoice(phone) {
  await phone.getByRole('tab', { name: 'More' }).click();
  await button(phone, 'Voice assistant').click();
}

test('a linked assistant sets the kitchen to 22, until it is unlinked', async ({
  phone,
  world,
  home,
}) => {
  await openVoice(phone);
  const cancelled = await handOff(phone, 'Link');
  await cancelled.getByRole('link', { name: 'Cancel' }).click();
  await expect(cancelled.getByText('Nothing was linked')).toBeVisible();
  await cancelled.close();

  const browser = await handOff(phone, 'Try again');
  await browser.getByLabel('E-mail address').fill(OWNER.email);
  await button(browser, 'Send code').click();
  await expect(browser.getByRole('heading', { name: 'Check your mail' })).toBeVisible();
  await browser.getByLabel('Code').fill(world.mailbox.codeFor(OWNER.email));
  await button(browser, 'Sign in').click();
  await button(browser, 'Agree and link').click();
  await expect(browser.getByText('Roomtide is linked')).toBeVisible();
  await browser.close();
  await expect(phone.getByText('Linked', { exact: true })).toBeVisible();

  expect(await world.assistant.hear('set the kitchen to 22')).toBe('OK, Kitchen is set to 22°.');

  await button(phone, 'Unlink').click();
  await button(phone, 'Unlink assistant').click();
  await expect(phone.getByText('Not linked')).toBeVisible();
  expect(await world.assistant.hear('set the kitchen to 18')).toMatch(/isn’t linked/);
  expect((await home.room('Kitchen')).targetTemp).toBe(22);

  await button(phone, 'Back').click();
  await phone.getByRole('tab', { name: 'Home' }).click();
  await roomCard(phone, 'Kitchen').click();
  await expect(phone.getByText(/set by voice/).last()).toBeVisible();
});
