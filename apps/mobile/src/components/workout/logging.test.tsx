import { HOUR_MS } from '@social-gym/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { keyValue } from '@/services/key-value';
import { setRestAlarm } from '@/services/rest-alarm';
import { useActiveWorkout } from '@/store/active-workout';
import { useAccount } from '@/store/me';
import { startApp, stopApp } from '@/store/session';
import { saveWorkout, useHistory } from '@/sync/history';
import { syncNow } from '@/sync/lifecycle';
import { newDevice, renderScreen, workoutOf } from '@/testing/device';
import { lifted, showWorkout, tap, train, type, valueOf } from '@/testing/workout-screens';

import { EditWorkoutScreen } from './EditWorkoutScreen';
import { ResumeBar } from './ResumeBar';
import { startWorkout } from './start';
import { SummaryScreen } from './summary/SummaryScreen';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), back: jest.fn(), canGoBack: () => true },
  Redirect: () => null,
  usePathname: () => '/',
  useLocalSearchParams: jest.fn(),
}));
jest.mock('@/services/rest-alarm', () => ({ setRestAlarm: jest.fn() }));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: () => {} }));

const draft = () => useActiveWorkout.getState().draft;
const textsOf = (pattern) => screen.getAllByText(pattern).map(({ children }) => children.join(''));
const lastTimeColumn = () => textsOf(/^(—|−?[\d.]+ × \d+)$/);
const setsOn = (server) =>
  [...server.workouts.values()].map(({ exercises }) =>
    exercises.flatMap(({ sets }) => sets.map((set) => `${set.weightKg}x${set.reps}`)).join(' '),
  );

async function finish() {
  await tap('Finish');
  await waitFor(() => expect(draft()).toBeNull());
  await act(syncNow);
}

/** Storage closes first, so nothing that a screen does on its way out is kept. */
async function kill() {
  await act(stopApp);
  screen.unmount();
  await startApp();
}

afterEach(() => jest.restoreAllMocks());

describe('last time', () => {
  test('shows its sets in order, then a dash, whatever the template asks for', async () => {
    await newDevice();
    await lifted({ 'bench-press': '80x8 80x7 80x5' });
    await train({ exerciseId: 'bench-press', sets: 4, reps: 10 });

    expect(lastTimeColumn()).toEqual(['80 × 8', '80 × 7', '80 × 5', '—']);
    expect(valueOf('Bench Press set 4 reps')).toBe('10');
  });

  test('passes over other lifts, a discarded bench and an unticked one', async () => {
    await newDevice();
    await lifted({ 'bench-press': '80x5' }, 3);
    await lifted({ squat: '100x5' }, 2);
    await train('bench-press');
    type('Weight', '90');
    await tap('Complete set');
    await tap('Discard workout');
    await tap('Discard');
    expect(setRestAlarm).toHaveBeenLastCalledWith(null);
    screen.unmount();

    await train('squat', 'bench-press');
    type('Bench Press set 1 weight', '95');
    await tap('Complete set');
    await finish();
    screen.unmount();

    await train('bench-press');
    expect(lastTimeColumn()).toEqual(['80 × 5']);
  });

  test('a prefilled set is saved as it stands, and its note returns', async () => {
    await newDevice();
    await lifted({ 'bench-press': '80x5 80x5' });
    await train('bench-press');
    await tap('Bench Press options');
    await tap('Add note');
    type('Exercise note', 'Rack on 7');
    await tap('Done');
    await tap('Bench Press set 1 done', 'checkbox');
    await finish();
    await kill();

    expect(useHistory.getState()[0].volumeKg).toBe(400);
    await train('bench-press');
    expect(lastTimeColumn()).toEqual(['80 × 5']);
    expect(screen.getByText('Rack on 7')).toBeOnTheScreen();
  });

  test('the target is one tap away, and the dock and the row give the verdict', async () => {
    await newDevice();
    await lifted({ 'overhead-press': '50x6 50x5 50x4' });
    await train('overhead-press');
    await tap(/^Target 50 × 6/);
    expect([1, 2, 3].map((n) => valueOf(`Overhead Press set ${n} reps`))).toEqual(['6', '6', '5']);

    await tap('Complete set');
    expect(screen.getByLabelText('Matched on last time')).toBeOnTheScreen();
    expect(screen.getByText(/set 2 · beats 50 × 5$/)).toBeOnTheScreen();
    await tap('Complete set');
    expect(screen.getByLabelText('+1 rep on last time')).toBeOnTheScreen();
  });
});

describe('numbers', () => {
  test('an equal e1RM is no record, and a far higher one is asked about once', async () => {
    await newDevice();
    await lifted({ 'bench-press': '80x5 80x5 80x5' });
    await train('bench-press');
    type('Weight', '70');
    type('Reps', '10');
    await tap('Complete set');
    expect(screen.queryByText('PR')).toBeNull();

    type('Weight', '110');
    await tap('Complete set');
    await tap('Yes, I lifted it');
    await tap('Complete set');
    expect(screen.getByText(/3 of 3 sets/)).toBeOnTheScreen();
    expect(screen.getAllByText('PR')).toHaveLength(1);
  });

  test('a lb lifter logs one exercise in kg, and it stays so', async () => {
    const server = await newDevice();
    server.me.unit = 'lb';
    await syncNow();
    await train({ exerciseId: 'kettlebell-swing', sets: 1, reps: 15 });
    await tap('Kettlebell Swing options');
    await tap('Rest, unit and step');
    await tap('kg', 'radio');
    type('Step', '4');
    type('Rest', '9');
    type('Rest', '901');
    expect(screen.getByText('Rest must be 0–900 s.')).toBeOnTheScreen();
    await tap('Done');
    type('Weight', '24');
    await tap('Complete set');
    expect(draft().rest.totalSec).toBe(90);
    await finish();
    await kill();

    await train('kettlebell-swing');
    expect([setsOn(server), lastTimeColumn()]).toEqual([['24x15'], ['24 × 15']]);
    await tap('Increase weight');
    expect(valueOf('Weight')).toBe('28');
  });

  test('less assistance is better, with no record and no volume', async () => {
    await newDevice();
    await lifted({ 'assisted-pull-up': '30x8 30x8' });
    await train('assisted-pull-up');
    for (const help of ['20', '40']) {
      type('Weight', help);
      await tap('Complete set');
    }
    expect(screen.getByLabelText('10 kg less help on last time')).toBeOnTheScreen();
    expect(screen.getByLabelText('10 kg more help on last time')).toBeOnTheScreen();
    expect(screen.getByText(/ 0 kg · 2 of 2 sets/)).toBeOnTheScreen();
    expect(screen.queryByText('PR')).toBeNull();
  });
});

describe('rest', () => {
  test('is a deadline: it outlasts a kill, and a late return finds it over', async () => {
    await newDevice();
    await lifted({ 'bench-press': '80x5 80x5' });
    await train('bench-press');
    const now = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
    await tap('Complete set');
    expect(screen.getByText('1:30')).toBeOnTheScreen();

    clock.mockReturnValue(now + 70_000);
    await kill();
    await showWorkout();
    expect(screen.getByText('0:20')).toBeOnTheScreen();

    clock.mockReturnValue(now + 200_000);
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Skip rest' })).toBeNull(), {
      timeout: 20_000,
    });
  });

  test('its alarm is set by a tick, moved by +15 and cancelled by an untick', async () => {
    await newDevice();
    await lifted({ 'bench-press': '80x5 80x5' });
    await train('bench-press');
    setRestAlarm.mockClear();
    await tap('Complete set');
    const tickedAt = draft().lastTickAt;
    await tap('+15 seconds of rest');
    await tap('Bench Press set 1 done', 'checkbox');

    const deadlines = setRestAlarm.mock.calls.map(([alarm]) => alarm && alarm.endsAt - tickedAt);
    expect(deadlines).toEqual([90_000, 105_000, null]);
  });
});

describe('nothing is lost', () => {
  test('a kill keeps a new order and half-typed text, behind a resume bar', async () => {
    await newDevice();
    await train('squat', 'bench-press');
    await tap('Add exercise');
    type('Search exercises', 'deadlift');
    await tap('Deadlift', 'checkbox');
    await tap('Add 1 exercise');
    await tap('Deadlift options');
    await tap('Reorder exercises');
    await tap('Move Deadlift up');
    await tap('Move Deadlift up');
    await tap('Done');
    type('Deadlift set 1 weight', '82.5');
    type('Squat set 1 weight', '33,');
    await kill();

    renderScreen(<ResumeBar />);
    await tap('Resume Workout');
    expect(router.navigate).toHaveBeenLastCalledWith('/workout');
    screen.unmount();
    await showWorkout();
    expect(textsOf(/^(Deadlift|Squat|Bench Press)$/)).toEqual(['Deadlift', 'Squat', 'Bench Press']);
    expect([valueOf('Weight'), valueOf('Squat set 1 weight')]).toEqual(['82.5', '33,']);
  });

  test('a failed save is shown and keeps the workout; a double tap then saves once', async () => {
    const server = await newDevice();
    await lifted({ 'bench-press': '80x5' });
    await train('bench-press');
    await tap('Complete set');
    jest.spyOn(keyValue, 'setMany').mockRejectedValueOnce(new Error('The device is full.'));
    await tap('Finish');
    expect(await screen.findByText('The device is full.')).toBeOnTheScreen();

    server.calls.length = 0;
    fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
    await finish();
    expect(server.calls.filter((call) => call.startsWith('PUT'))).toHaveLength(1);
  });

  test('a draft that was saved just before a kill gives way to its summary', async () => {
    await newDevice();
    await train('bench-press');
    await act(() => saveWorkout(workoutOf({ 'bench-press': '80x5' }, { id: draft().id })));
    await kill();

    expect(draft()).toBeNull();
    renderScreen(<ResumeBar />);
    expect(router.navigate).toHaveBeenLastCalledWith('/workout/summary');
  });

  test('a forgotten Finish offers the last tick as the end', async () => {
    await newDevice();
    await lifted({ 'bench-press': '80x5' });
    await train('bench-press');
    await tap('Complete set');
    const tickedAt = draft().lastTickAt;
    jest.spyOn(Date, 'now').mockReturnValue(tickedAt + 13 * HOUR_MS);
    await tap('Finish');
    await tap(/^At the last set/);

    await waitFor(() => expect(Date.parse(useHistory.getState()[0].finishedAt)).toBe(tickedAt));
  });

  test('a second start asks first, and a lapse stops only new workouts', async () => {
    const server = await newDevice();
    await lifted({ 'bench-press': '80x5' });
    await train('bench-press');
    const { id } = draft();
    act(() => void startWorkout({ fill: 'target', exercises: [] }));
    await tap('Resume it');
    expect(draft().id).toBe(id);

    server.me.subscription = {
      status: 'expired',
      plan: 'annual',
      expiresAt: '2020-01-01T00:00:00Z',
    };
    act(() => useAccount.setState({ me: { ...server.me } }));
    await act(() => startWorkout({ fill: 'target', exercises: [] }));
    expect(router.navigate).toHaveBeenLastCalledWith('/paywall');
    await tap('Complete set');
    await finish();
    expect(setsOn(server)).toEqual(['80x5', '80x5']);
  });

  test('an edit of last week changes last time, and not the live sets', async () => {
    const server = await newDevice();
    const { id } = await lifted({ 'bench-press': '80x5 80x5' }, 7);
    await train('bench-press');
    await tap('Complete set');
    await tap('Complete set');
    const live = draft();
    screen.unmount();

    useLocalSearchParams.mockReturnValue({ id });
    renderScreen(<EditWorkoutScreen />);
    await screen.findByRole('button', { name: 'Save' });
    type('Bench Press set 1 weight', '82.5');
    await tap('Save');
    await screen.findByText('Workout saved.');
    await act(syncNow);
    screen.unmount();

    expect([setsOn(server), server.workouts.get(id).revision]).toEqual([['82.5x5 80x5'], 2]);
    await showWorkout();
    await waitFor(() => expect(lastTimeColumn()).toEqual(['82.5 × 5', '80 × 5']));
    expect(draft()).toBe(live);
  });
});

describe('the summary', () => {
  async function finishWithRecord() {
    const server = await newDevice();
    await lifted({ 'bench-press': '80x5' });
    await lifted({ squat: '95x100' });
    await train('bench-press');
    type('Weight', '85');
    await tap('Complete set');
    await finish();
    screen.unmount();
    renderScreen(<SummaryScreen />);
    await screen.findByText('New Bench Press record');
    const { workoutId } = useActiveWorkout.getState().summary;
    return () => server.workouts.get(workoutId).shared;
  }

  async function leave() {
    await tap('Done');
    await waitFor(() => expect(useActiveWorkout.getState().summary).toBeNull());
    await act(syncNow);
  }

  test('celebrates once, reopens after a kill, and posts only when it is left', async () => {
    const isShared = await finishWithRecord();
    expect(screen.getByText('10 t badge')).toBeOnTheScreen();
    await kill();
    await syncNow();
    renderScreen(<SummaryScreen />);
    await screen.findByText('+5 kg');
    expect([screen.queryByText('New Bench Press record'), isShared()]).toEqual([null, false]);

    await leave();
    expect(isShared()).toBe(true);
  });

  test('never posts a workout that was switched off', async () => {
    const isShared = await finishWithRecord();
    await tap(/Post to followers/, 'switch');
    await leave();
    expect(isShared()).toBe(false);
  });
});

test('a custom exercise is created offline, renamed, and archived out of the list', async () => {
  const server = await newDevice();
  server.fateOf = () => 'unreachable';
  await train();
  await tap('Add exercise');
  await tap('Create custom exercise');
  type('Exercise name', 'bench press');
  await tap('Save exercise');
  expect(screen.getByText('There is already an exercise called Bench Press.')).toBeOnTheScreen();
  type('Exercise name', 'Anvil toss');
  await tap('Save exercise');
  await tap('Edit Anvil toss');
  type('Exercise name', 'Anvil toss, heavy');
  await tap('Save exercise');
  await tap('Add 1 exercise');
  expect(await screen.findByLabelText('Anvil toss, heavy set 1 weight')).toBeOnTheScreen();

  await tap('Add exercise');
  type('Search exercises', 'anvil');
  await tap('Edit Anvil toss, heavy');
  await tap('Archive exercise');
  await screen.findByText('No such exercise yet');
  server.fateOf = () => 'delivered';
  await act(syncNow);
  expect([...server.exercises.values()]).toMatchObject([
    { name: 'Anvil toss, heavy', archived: true },
  ]);
});
