import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

test.use({ scene: { historyDays: 10 } });

test('two rooms overlay as two coloured lines with a legend in the week view', async ({
  phone,
}) => {
  await phone.getByRole('button', { name: /^Living room/ }).click();
  await expect(phone.getByRole('img', { name: /^The last 24 hours/ })).toBeVisible();
  await phone.getByRole('button', { name: 'Statistics' }).click();
  await phone.getByRole('radio', { name: 'Week' }).click();
  await phone.getByRole('button', { name: 'Choose rooms' }).click();
  await phone.getByRole('checkbox', { name: 'Bedroom' }).click();
  await phone.getByRole('button', { name: 'Done' }).click();

  const chart = phone.getByRole('img', {
    name: /^Temperature\. Living room: lowest.*Bedroom: lowest/,
  });
  const lines = chart.locator('path[stroke]');
  await expect(lines).toHaveCount(2);
  const drawn = await lines.evaluateAll((paths) =>
    paths.map((path) => ({ colour: path.getAttribute('stroke'), width: path.getBBox().width })),
  );
  expect(drawn[0].colour).not.toBe(drawn[1].colour);
  for (const { width } of drawn) expect(width).toBeGreaterThan(80);
  const legend = phone.getByRole('list', { name: 'Legend' }).getByRole('listitem');
  await expect(legend).toHaveText(['Living room', 'Bedroom']);
  await expect(phone.getByText(/h in all, against .* by this time last week/)).toBeVisible();

  await chart.click({ position: { x: 100, y: 100 } });
  await expect(chart).toContainText(/Tue 12 Jan, \d\d:00Living room\d\d\.\d°Bedroom\d\d\.\d°/);

  const download = phone.waitForEvent('download');
  await phone.getByRole('button', { name: /^Export this week/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '"Bedroom","2027-01-11 00:00","UTC+01:00"',
  );
});
