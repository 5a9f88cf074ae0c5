import { act, screen } from '@testing-library/react-native';

import { useConnection } from '@/data/connection';
import { saveBodyweight } from '@/sync/bodyweights';
import { useDrafts } from '@/sync/drafts';
import { saveWorkout } from '@/sync/history';
import { syncNow } from '@/sync/lifecycle';
import { newDevice, renderScreen, workoutOf } from '@/testing/device';

import { UnsentScreen } from './UnsentScreen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

test('unsent changes are named with their day in words', async () => {
  const server = await newDevice();
  server.fateOf = () => 'unreachable';
  await saveWorkout(workoutOf({ squat: '100x5' }, { finishedAt: '2025-03-08T10:00:00.000Z' }));
  await saveBodyweight('2025-03-09', 81);
  await syncNow();
  renderScreen(<UnsentScreen />);

  expect(screen.getByText('Workout, 8 Mar 2025')).toBeOnTheScreen();
  expect(screen.getByText('Bodyweight, 9 Mar 2025')).toBeOnTheScreen();
  expect(screen.getByText('You are offline.')).toBeOnTheScreen();
});

test('a Wall draft counts as unsent', async () => {
  await newDevice();
  const setback = { message: 'The upload was cancelled.', awaits: 'lifter' };
  const draft = { id: 'draft-1', mediaType: 'photo', caption: 'Leg day', tag: null, setback };
  useDrafts.setState({ drafts: [draft] });
  renderScreen(<UnsentScreen />);

  expect(await screen.findByText('Leg day')).toBeOnTheScreen();
  expect(screen.queryByText('Everything is sent')).toBeNull();
});

test('a slow line is not called offline', async () => {
  await newDevice();
  renderScreen(<UnsentScreen />);

  act(() => useConnection.setState({ slowCalls: 1 }));
  expect(screen.getByText('The connection is slow.')).toBeOnTheScreen();
  act(() => useConnection.setState({ slowCalls: 0 }));
  expect(screen.queryByText(/connection|offline/)).toBeNull();
});

test('a refused workout is shown with its reason, while a later one arrives', async () => {
  const server = await newDevice();
  renderScreen(<UnsentScreen />);
  await act(async () => {
    await saveWorkout(workoutOf({ 'no-such-lift': '1x1' }, { name: 'Refused' }));
    await saveWorkout(workoutOf({ squat: '100x5' }, { name: 'Later' }));
    await syncNow();
  });

  expect(screen.getByText(/^Refused/)).toBeOnTheScreen();
  expect(screen.getByText('There is no such exercise.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open the workout' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Later/)).toBeNull();
  expect([...server.workouts.values()]).toMatchObject([{ name: 'Later' }]);
});
