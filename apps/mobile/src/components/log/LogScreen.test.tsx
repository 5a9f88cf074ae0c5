import { DAY_MS } from '@social-gym/domain/time';
import { formatSet } from '@social-gym/domain/weight';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useActiveWorkout } from '@/store/active-workout';
import { rememberStep, rememberUnit, settingsOf } from '@/store/exercise-settings';
import { exerciseOf } from '@/sync/exercises';
import { saveWorkout } from '@/sync/history';
import { syncNow } from '@/sync/lifecycle';
import { newDevice, renderScreen, workoutOf } from '@/testing/device';
import { FakeServer } from '@/testing/fake-server';
import { tap } from '@/testing/workout-screens';

import { LogScreen } from './LogScreen';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), push: jest.fn() },
  useScrollToTop: jest.fn(),
}));
jest.mock('@/services/rest-alarm', () => ({ setRestAlarm: jest.fn() }));

async function logged(name, lifts, daysAgo) {
  const finishedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  await saveWorkout(workoutOf(lifts, { name, finishedAt }));
  await syncNow();
}

async function startedRows() {
  await waitFor(() => expect(useActiveWorkout.getState().draft).not.toBeNull());
  return useActiveWorkout.getState().draft.entries.map(({ exerciseId, sets }) => {
    const { equipment } = exerciseOf(exerciseId);
    return sets.map((set) => formatSet(set, settingsOf(exerciseId).unit, equipment)).join(', ');
  });
}

test('the hero proposes the routine that is due, and starts it with the targets shown', async () => {
  await newDevice();
  await logged(
    'Push',
    { 'bench-press': '80x5 80x5', 'overhead-press': '50x6 50x4', dip: '0x8' },
    4,
  );
  await logged('Legs', { squat: '100x5' }, 2);
  renderScreen(<LogScreen />);

  await screen.findByLabelText('Bench Press: last time 80 × 5, 5, target 82.5 × 5');
  await screen.findByLabelText('Overhead Press: last time 50 × 6, 4, target 50 × 6');
  await screen.findByLabelText('Dip: last time 8 reps, target 9 reps');
  await tap('Beat last time');

  expect(await startedRows()).toEqual(['82.5 × 5, 82.5 × 5', '50 × 6, 50 × 5', '9 reps']);
  expect(await screen.findByText('0 of 5 sets done')).toBeOnTheScreen();
});

test('the hero shows the top of a ramp, and starts the whole of it', async () => {
  await newDevice();
  await logged('Pull', { deadlift: '100x5 120x5 140x3' }, 2);
  renderScreen(<LogScreen />);

  await screen.findByLabelText('Deadlift: last time 140 × 3, target 142.5 × 3');
  await tap('Beat last time');

  expect(await startedRows()).toEqual(['100 × 5, 120 × 5, 142.5 × 3']);
});

test('a target follows the unit and step of its exercise', async () => {
  await newDevice();
  await logged('Push', { 'bench-press': '45.359237x5' }, 2);
  rememberUnit('bench-press', 'lb');
  rememberStep('bench-press', 'lb', 2);
  renderScreen(<LogScreen />);

  await screen.findByLabelText('Bench Press (lb): last time 100 × 5, target 102 × 5');
  await tap('Beat last time');

  expect(await startedRows()).toEqual(['102 × 5']);
});

test('a repeat has the sets of its session and the numbers of last time', async () => {
  await newDevice();
  await logged('Volume', { squat: '100x5 100x5' }, 4);
  await logged('Heavy', { squat: '110x3' }, 2);
  renderScreen(<LogScreen />);

  expect(screen.getAllByText(/^\d+ PRs?$/)).toHaveLength(1);
  await tap('Repeat Volume');

  expect(await startedRows()).toEqual(['110 × 3, 110 × 3']);
});

test('an empty log offers import only once it is known to be empty', async () => {
  const server = new FakeServer();
  server.fateOf = (call) => (call.includes('changes') ? 'unreachable' : 'delivered');
  await newDevice(server);
  renderScreen(<LogScreen />);
  await act(syncNow);
  expect(screen.getByText('Fetching your history')).toBeOnTheScreen();

  server.fateOf = () => 'delivered';
  await act(syncNow);
  await tap(/^Import/);

  expect(router.push).toHaveBeenCalledWith('/import');
});

test('a lapsed lifter sees their sessions, and starting leads to the Paywall', async () => {
  const server = await newDevice();
  await logged('Legs', { squat: '100x5' }, 2);
  const subscription = { status: 'expired', plan: 'annual', expiresAt: '2020-01-01T00:00:00.000Z' };
  server.me = { ...server.me, subscription };
  await syncNow();
  renderScreen(<LogScreen />);

  await screen.findByLabelText(/^Squat: last time/);
  await tap('Repeat Legs');

  await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/paywall'));
  expect(useActiveWorkout.getState().draft).toBeNull();
});
