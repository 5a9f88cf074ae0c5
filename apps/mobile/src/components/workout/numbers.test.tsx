import { toKg } from '@social-gym/domain/weight';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useActiveWorkout } from '@/store/active-workout';
import { recordsOf } from '@/store/training';
import { saveWorkout, useHistory } from '@/sync/history';
import { syncNow } from '@/sync/lifecycle';
import { newDevice, workoutOf } from '@/testing/device';
import { lifted, showWorkout, tap, train, type, valueOf } from '@/testing/workout-screens';

import { startWorkout } from './start';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), back: jest.fn(), canGoBack: () => true },
  Redirect: () => null,
  usePathname: () => '/',
}));
jest.mock('@/services/rest-alarm', () => ({ setRestAlarm: jest.fn() }));

async function finish() {
  await tap('Finish');
  await waitFor(() => expect(useActiveWorkout.getState().draft).toBeNull());
  await act(syncNow);
  return useHistory.getState();
}

test('last time crosses from a template of 3 × 5 to another of 4 × 10', async () => {
  await newDevice();
  await saveWorkout(
    workoutOf(
      { 'bench-press': '60x10' },
      { templateId: 'volume-day', finishedAt: '2026-02-01T18:00:00.000Z' },
    ),
  );
  await saveWorkout(
    workoutOf(
      { 'bench-press': '80x5 80x5 80x5' },
      { templateId: 'heavy-day', finishedAt: '2026-02-03T18:00:00.000Z' },
    ),
  );
  const exercises = [{ exerciseId: 'bench-press', sets: 4, reps: 10 }];
  await startWorkout({ fill: 'last-time', templateId: 'volume-day', exercises });
  await showWorkout();

  const column = screen.getAllByText(/^(—|[\d.]+ × \d+)$/).map(({ children }) => children.join(''));
  expect(column).toEqual(['80 × 5', '80 × 5', '80 × 5', '—']);
});

test('225 lb, a step up and a step down is 225 again, and no record', async () => {
  const server = await newDevice();
  server.me.unit = 'lb';
  await lifted({ 'bench-press': `${toKg(225, 'lb')}x5` });
  await train('bench-press');
  await tap('Increase weight');
  expect(valueOf('Weight')).toBe('230');
  await tap('Decrease weight');
  expect(valueOf('Weight')).toBe('225');
  await tap('Complete set');
  expect(screen.queryByText('PR')).toBeNull();

  const history = await finish();
  expect(history).toHaveLength(2);
  expect(recordsOf(history).records.filter(({ baseline }) => !baseline)).toEqual([]);
});

test('typing 3, 3, comma, 5 shows each step, and saves 33.5', async () => {
  await newDevice();
  await lifted({ 'bench-press': '35x5' });
  await train('bench-press');
  type('Weight', '');
  const shown = [...'33,5'].map((key) => {
    type('Weight', valueOf('Weight') + key);
    return valueOf('Weight');
  });
  expect(shown).toEqual(['3', '33', '33,', '33,5']);

  await tap('Complete set');
  expect((await finish())[0].volumeKg).toBe(33.5 * 5);
});
