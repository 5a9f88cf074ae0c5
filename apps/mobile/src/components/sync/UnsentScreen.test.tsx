import { act, screen } from '@testing-library/react-native';

import { saveWorkout } from '@/sync/history';
import { syncNow } from '@/sync/lifecycle';
import { newDevice, renderScreen, workoutOf } from '@/testing/device';

import { UnsentScreen } from './UnsentScreen';

jest.mock('expo-router', () => ({ router: {} }));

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
