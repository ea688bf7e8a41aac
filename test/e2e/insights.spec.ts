import { expect, test } from './support/fixtures';

// 19:00 in Berlin: the family rooms are at comfort.
test.use({ scene: { at: '2027-01-13T18:00:00Z', demo: true, historyDays: 30 } });

test('a suggestion changes the rooms that share its schedule, and can be undone', async ({
  phone,
  home,
}) => {
  const targets = async () =>
    Promise.all(['Living room', 'Kitchen'].map(async (name) => (await home.room(name)).targetTemp));
  await phone.getByRole('tab', { name: 'Insights' }).click();
  await expect(phone.getByText('less energy', { exact: true })).toBeVisible();
  await phone.getByRole('button', { name: 'See all' }).click();

  await phone.getByRole('button', { name: /^Preview: Lower comfort to 21.5°, Living/ }).click();
  await expect(phone.getByText(/Living room and Kitchen share this schedule/)).toBeVisible();
  await phone.getByRole('button', { name: 'Apply to schedule' }).click();
  await expect(phone.getByText('Schedule changed')).toBeVisible();
  expect(await targets()).toEqual([21.5, 21.5]);

  await phone.getByRole('button', { name: /^Undo: Lowered comfort to 21.5°/ }).click();
  await expect(phone.getByText('Change undone')).toBeVisible();
  expect(await targets()).toEqual([22.5, 22.5]);
});
