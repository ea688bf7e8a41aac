import { createWorkbench } from '@roomtide/dev/workbench/server';
import { closeNow, listenOnLoopback } from '@roomtide/dev/listen';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('the workbench signs in, shows mail as text, opens a window and drains a battery', async ({
  page,
  world,
  home,
}) => {
  const workbench = await createWorkbench(world, world.url);
  await page.goto(`http://localhost:${await listenOnLoopback(workbench)}`);
  expect(new URL(page.url()).hostname).toBe(new URL(world.url).hostname);
  const app = page.frameLocator('iframe');

  await page.getByLabel('Sign in as Anna').click();
  await expect(app.getByText('Kitchen')).toBeVisible();

  const markup = '<b>Elm & Oak</b>';
  await world.context.mailer.send({ to: 'a@example.com', subject: markup, text: '', html: markup });
  await expect(page.getByText(markup)).toBeVisible();

  await page.getByRole('article', { name: 'Kitchen' }).getByText('Wide').click();
  await page.getByText('+5 min').click();
  await expect(app.getByText('Window open', { exact: true })).toBeVisible();

  await page.getByRole('article', { name: 'Office' }).getByText('2 devices').click();
  await page.getByLabel('Condition of Office valve').selectOption('Low battery');
  await page.getByText('+5 min').click();
  await expect.poll(() => home.room('Office')).toMatchObject({ batteryLow: true });

  await page.close();
  await closeNow(workbench);
});
