import type { AppliedSuggestion } from '@roomtide/core/contract';
import { screen } from '@testing-library/react-native';
import { aHome, everyday, id } from './support/fixtures';
import { someInsights, suggestion } from './support/insights-fixtures';
import { renderApp } from './support/render-app';
import { press } from './support/user';

const applied: AppliedSuggestion = {
  ...suggestion,
  id: id(500),
  appliedAt: '2026-12-10T09:00:00.000Z',
  canUndo: true,
  result: { status: 'ready', percent: 1, low: -3, high: 5 },
};

async function openInsights(answers = {}) {
  const app = await renderApp({ answers: { getInsights: someInsights(), ...answers } });
  await app.navigate('Tabs', { screen: 'Insights' });
  return app;
}

it('says what was saved, where the heat goes and why, and how that is known', async () => {
  const savedEnergy = { kwh: 266, over: 'period', money: { cost: 31.92, currency: 'EUR' } };
  await openInsights({ getInsights: someInsights({ savedEnergy, estimatedPercent: 30 }) });
  await screen.findByText('An estimated 270 kWh and €32 saved');
  screen.getByText('30% of the heating time is estimated.');
  await screen.findByText(/^Likely 11–17%, against keeping each room at its comfort setting/);
  expect(screen.getByText('10% less energy')).toBeOnTheScreen();
  expect(screen.getByText('Bedroom stays damp')).toBeOnTheScreen();
  await press('Saved', 'radio');
  expect(screen.getByText('6% more')).toBeOnTheScreen();
  expect(screen.getByText('Likely 3–9%, against 21.5° all day')).toBeOnTheScreen();
  await press('How this is worked out');
  await screen.findByText(/with your comfort setting day and night/);
});

it('gives no number where the range includes zero or days are missing', async () => {
  await openInsights({
    getInsights: ({ query }) =>
      query.season === 'cooling'
        ? someInsights({ season: 'cooling', savings: { status: 'fewDays', usableDays: 6 } })
        : someInsights({ savings: { status: 'ready', percent: 2, low: -1, high: 5 } }),
  });
  await screen.findByText('Up to 5% less energy');
  expect(screen.queryByText('2%')).toBeNull();
  await press(/Change the period/);
  await press('Cooling, last 30 days', 'radio');
  await screen.findByText(/half an hour of cooling\. This period has 6\./);
});

it('has an empty state for a season that did not run', async () => {
  const [room] = someInsights().rooms;
  const savings = { status: 'fewDays', usableDays: 0 };
  await openInsights({
    getInsights: someInsights({ season: 'cooling', savings, rooms: [{ ...room, hours: 0 }] }),
  });
  await screen.findByText('No cooling in the last 30 days');
  expect(screen.queryByText(/0 min|On target/)).toBeNull();
});

it('previews a suggestion with the rooms that share it, applies it and undoes it', async () => {
  const { api } = await openInsights({
    applySuggestion: { id: applied.id },
    undoSuggestion: { ok: true },
  });
  await press(/^Preview: Lower comfort to 20°/);
  await screen.findByText(/^Living room and Bedroom share this schedule/);
  api.answer('getInsights', someInsights({ suggestions: [], applied: [applied] }));
  await press('Apply to schedule');
  await screen.findByText(/^Too small to be sure of in the two weeks after/);
  expect(api.calls('applySuggestion')[0].body).toEqual({ key: suggestion.key, season: 'heating' });

  await press(/^Undo: /);
  await screen.findByText('Change undone');
  expect(api.calls('undoSuggestion')[0].params.appliedId).toBe(applied.id);
});

it('keeps a suggestion that was put aside within reach, and shows a refusal', async () => {
  const { api } = await openInsights({ dismissSuggestion: { ok: true } });
  await press('See all');
  api.answer('getInsights', someInsights({ suggestions: [{ ...suggestion, dismissed: true }] }));
  await press(/^Not now/);
  await screen.findByText('Put aside');

  api.refuse('applySuggestion', 409, { code: 'suggestion_changed', message: 'It has changed' });
  await press(/^Preview/);
  await press('Apply to schedule');
  await screen.findByText('It has changed');
});

it('shows a member no control that would be refused', async () => {
  await openInsights({
    listHomes: [aHome({ role: 'member' })],
    getInsights: someInsights({ applied: [applied] }),
  });
  await screen.findByText('Lowered comfort to 20°');
  expect(screen.queryByRole('button', { name: /Not now|Undo/ })).toBeNull();
  await press(/^Preview/);
  await screen.findByText('Only the home’s owner can change schedules.');
  expect(screen.queryByText('Apply to schedule')).toBeNull();
});

it('estimates a schedule edit before it is saved', async () => {
  const { api, navigate } = await openInsights({
    listSchedules: [everyday],
    estimateSchedule: { season: 'heating', estimate: { percent: -4, low: -5.4, high: -2.6 } },
  });
  await navigate('ScheduleEditor', { scheduleId: everyday.id });
  await press(/Heating/);
  await press(/Increase comfort/i);
  await screen.findAllByText('About 4% more energy in these rooms');
  expect(api.calls('estimateSchedule')[0].body.comfortHeat).toBe(21.5);
  expect(api.calls('saveSchedule')).toEqual([]);
});
