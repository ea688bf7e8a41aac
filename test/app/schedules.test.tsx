import type { Schedule, ScheduleBlock } from '@roomtide/core/contract';
import { blocksOn, sortBlocks } from '@roomtide/core/schedule';
import { DAY, HOUR } from '@roomtide/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { NOW, aHome, everyday, id, someFacts } from './support/fixtures';
import { renderApp } from './support/render-app';
import type { Answers } from './support/stand-in-api';
import { press, type } from './support/user';

const THURSDAY = 4;
const comfort = (weekday: number, start: string, end: string): ScheduleBlock => ({
  weekday,
  start,
  end,
  level: 'comfort',
});
const shifts: Schedule = { ...everyday, id: id(201), name: 'Shifts', blocks: [], roomIds: [] };
const button = (name: string | RegExp) => screen.getByRole('button', { name });

async function open(name: string, params: object, answers: Answers = {}) {
  const app = await renderApp({
    answers: {
      listSchedules: [everyday, shifts],
      saveSchedule: ({ body }) => ({ ...everyday, ...body, revision: body.revision + 1 }),
      createSchedule: ({ body }) => ({ ...everyday, ...body, id: id(202) }),
      deleteSchedule: { ok: true },
      assignSchedule: { ok: true },
      ...answers,
    },
  });
  await app.navigate(name, params);
  return {
    ...app,
    async save(route: 'saveSchedule' | 'createSchedule' = 'saveSchedule') {
      await press('Save schedule');
      await screen.findByText('Schedule saved');
      return app.api.calls(route).at(-1)!.body;
    },
  };
}
const openEditor = (schedule = everyday, answers?: Answers) =>
  open('ScheduleEditor', { scheduleId: schedule.id }, answers);

async function addBlock(start: string, end: string) {
  await press('Add a block');
  await type('Start', start);
  await type('End', end);
  await press('Add block');
}

test('the list says which rooms use each schedule, and a template starts a new one', async () => {
  const { save } = await open('Tabs', { screen: 'Schedules' });
  expect(await screen.findByText('Used by Living room and Bedroom')).toBeOnTheScreen();
  expect(screen.getByText('Not used by any room')).toBeOnTheScreen();

  await press('New schedule');
  expect(await screen.findByRole('button', { name: /Bathroom/ })).toHaveTextContent(/evenings23°$/);
  await press(/Bathroom/);
  await press(/Rooms/);
  await press('Bedroom', 'checkbox');
  expect(screen.getByText('Will leave Everyday')).toBeOnTheScreen();
  await press('Done');

  expect(await save('createSchedule')).toMatchObject({ comfortHeat: 23, roomIds: [id(101)] });
});

test('an overlap blocks saving until it is undone', async () => {
  const { save } = await openEditor(shifts);
  await addBlock('7', '9');
  await addBlock('8.00', '1000');
  expect(screen.getByText('Thursday: 08:00–10:00 overlaps 07:00–09:00')).toBeOnTheScreen();
  expect(button('Save schedule')).toBeDisabled();

  await press('Undo');
  expect((await save()).blocks).toEqual([comfort(THURSDAY, '07:00', '09:00')]);
});

test('a time off the step is refused, and a night is changed, copied and deleted whole', async () => {
  const { save } = await openEditor(shifts);
  await addBlock('22:10', '6');
  expect(screen.getByText('Use steps of 15 minutes')).toBeOnTheScreen();
  await type('Start', '22');
  await press('Add block');
  await press(/22:00 – 06:00/);
  await type('End', '7');
  await press('Done');
  await press('Copy to…');
  await press('Monday', 'checkbox');
  await press('Copy to 1 day');
  await press(/^Friday,/, 'radio');
  await press(/from Thursday/);
  await press('Delete block');

  expect((await save()).blocks).toEqual([
    comfort(1, '22:00', '24:00'),
    comfort(2, '00:00', '07:00'),
  ]);
});

test('a block gets its own temperature, and a room that leaves is told where it goes', async () => {
  const { save } = await openEditor();
  await press(/06:00 – 22:00/);
  await press('Increase this block’s heating temperature');
  await press('Done');
  await press(/Rooms/);
  await press('Bedroom', 'checkbox');
  await press('Decrease temperature of Bedroom');
  await press('Done');
  expect(screen.getByText(/Bedroom will keep 16.5° day and night/)).toBeOnTheScreen();

  const { blocks, leaving } = await save();
  expect(blocks.filter((block) => block.comfortHeat)).toEqual([
    { ...comfort(THURSDAY, '06:00', '22:00'), comfortHeat: 21.5 },
  ]);
  expect(leaving).toEqual([{ roomId: id(101), scheduleId: null, manualTarget: 16.5 }]);
});

test("dragging a block's edge moves it in steps", async () => {
  const { save } = await openEditor();
  // Beside the day's name that leaves 10 points to the hour.
  const layout = { nativeEvent: { layout: { width: 42 + 240 } } };
  fireEvent(await screen.findByLabelText('Day of the week'), 'layout', layout);
  await act(async () => {});

  await act(async () =>
    fireGestureHandler(getByGestureTestId('chosen-day'), [
      { state: State.BEGAN, x: 222 },
      { state: State.ACTIVE, x: 215 },
      { x: 206 },
      { state: State.END, x: 206 },
    ]),
  );

  expect(blocksOn((await save()).blocks, THURSDAY)).toEqual([comfort(THURSDAY, '06:00', '20:30')]);
});

test('an exception picked on the calendar shows in the preview before it is saved', async () => {
  const { save } = await openEditor();
  await press('Add days off or shifts');
  await press('Thursday 28 January 2027');
  await press('Friday 29 January 2027');
  await press('Shifts', 'radio');
  expect(screen.getByText('This gives no comfort at all on those dates.')).toBeOnTheScreen();
  await press('Use on 28–29 Jan');
  await press(/Preview/);
  await press('28–29 Jan', 'radio');
  expect(await screen.findAllByText('00:00 – 24:00')).toHaveLength(2);
  await press('Close');

  expect((await save()).exceptions).toEqual([
    { from: '2027-01-28', to: '2027-01-29', weekday: null, scheduleId: shifts.id },
  ]);
});

test('a running exception shows its times, and a later day extends it', async () => {
  const running = { from: '2027-01-04', to: '2027-01-08', weekday: 0, scheduleId: null };
  const { save } = await openEditor(everyday, {
    listSchedules: [{ ...everyday, exceptions: [running] }],
  });
  await press(/Mon–Fri: 06:00–.22:00/);
  await press('Tuesday 12 January 2027');
  await press('Use on 4–12 Jan');
  expect((await save()).exceptions).toEqual([{ ...running, to: '2027-01-12' }]);
});

test("a conflict loses neither the typing nor the other phone's change", async () => {
  const { api, save } = await openEditor();
  await type('Name', 'Family week');
  await addBlock('2', '3');
  const blocks = everyday.blocks.filter(({ weekday }) => weekday !== 6);
  api.answer('listSchedules', [{ ...everyday, blocks, comfortHeat: 22, revision: 4 }]);
  api.refuse('saveSchedule', 409, { code: 'schedule_changed', message: 'It has changed' });
  await press('Save schedule');

  await press('Keep my edits');
  api.restore('saveSchedule');
  expect(screen.queryByText('It has changed')).toBeNull();
  expect(await save()).toMatchObject({
    name: 'Family week',
    blocks: sortBlocks([...blocks, comfort(THURSDAY, '02:00', '03:00')]),
    comfortHeat: 22,
    revision: 4,
  });
});

test('a failed save keeps the edits, and leaving asks first', async () => {
  const { api } = await openEditor();
  await press(/Cooling/);
  await press('Increase Comfort');
  await press('Done');
  api.drop('saveSchedule');
  await press('Save schedule');
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();

  await press('Back');
  await press('Keep editing');
  expect(screen.getByText('24.5°')).toBeOnTheScreen();
  await press('Back');
  await press('Discard changes');
  expect(screen.queryByText('Save schedule')).toBeNull();
});

test('edits outlive a schedule that is deleted on another phone', async () => {
  const { api, emit, save } = await openEditor(shifts);
  await type('Name', 'Nights');
  api.answer('listSchedules', [everyday]);
  await emit({ type: 'home.changed', homeId: id(10), topic: 'schedules' });
  await screen.findByText(/has been deleted/);
  expect((await save('createSchedule')).name).toBe('Nights');
});

test('a schedule in use can be duplicated but not deleted', async () => {
  const { save } = await openEditor();
  expect(await screen.findByText(/once no room uses it/)).toBeOnTheScreen();
  expect(button('Delete schedule')).toBeDisabled();
  await press('Duplicate schedule');
  expect(await save('createSchedule')).toMatchObject({ name: 'Everyday 2', roomIds: [] });
});

test('an unused schedule is deleted after a question', async () => {
  const { api } = await openEditor(shifts);
  await press('Delete schedule');
  await press('Delete for good');
  expect(await screen.findByText('Schedule deleted')).toBeOnTheScreen();
  expect(api.calls('deleteSchedule')).toMatchObject([{ params: { id: shifts.id } }]);
});

test('a member reads a schedule and is offered no way to change it', async () => {
  await openEditor(everyday, { listHomes: [aHome({ role: 'member' })] });
  expect(await screen.findByText('06:00 – 22:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Add|Copy|Delete|Duplicate|Rooms/ })).toBeNull();
});

test('a room changes its schedule, or gets a copy of its own', async () => {
  const { api, save } = await open('RoomDetail', { roomId: id(100) });
  expect(await screen.findByText('Next: eco 17.0° at 22:00')).toBeOnTheScreen();
  await press('Choose');
  await press('Shifts', 'radio');
  await screen.findByText('Living room follows Shifts');
  expect(api.calls('assignSchedule')).toMatchObject([{ body: { scheduleId: shifts.id } }]);

  await press('Choose');
  await press('No schedule', 'radio');
  await press('Keep 17°');
  await screen.findByText('Living room keeps 17° day and night');
  expect(api.calls('assignSchedule')[1].body).toEqual({ scheduleId: null, manualTarget: 17 });

  await press('Choose');
  await press('Copy for this room only');
  expect(await save('createSchedule')).toMatchObject({
    name: 'Living room',
    blocks: everyday.blocks,
    roomIds: [id(100)],
  });
});

test('Coming up gives each stretch its reason', async () => {
  const getRoomFacts = someFacts({
    maxTarget: 22,
    hold: { temp: 23, until: NOW + HOUR, kind: 'boost' },
    modes: [{ type: 'holiday', startAt: NOW + 6 * DAY, endAt: NOW + 9 * DAY, setbackTemp: 16 }],
  });
  await open('ComingUp', { roomId: id(100) }, { getRoomFacts });
  expect(await screen.findByText('Now – 18:45')).toBeOnTheScreen();
  expect(screen.getByText('Boost · Limited to 22°')).toBeOnTheScreen();
  expect(screen.getAllByText('16.0°')).toHaveLength(2);
});
