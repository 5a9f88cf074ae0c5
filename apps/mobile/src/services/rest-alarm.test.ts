import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';

import { setRestAlarm } from './rest-alarm';

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: {},
}));

jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  return {
    scheduled,
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async () => {},
    getPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    dismissNotificationAsync: async () => {},
    cancelScheduledNotificationAsync: async (id) => scheduled.delete(id),
    scheduleNotificationAsync: async ({ identifier, trigger }) =>
      scheduled.set(identifier ?? Symbol(), trigger.date),
  };
});

const scheduled = () => [...Notifications.scheduled.values()];
const ringAt = (endsAt) => setRestAlarm({ endsAt, message: 'Next: Squat' });

beforeEach(() => {
  jest.useFakeTimers({ now: 0 }).clearAllMocks();
  setRestAlarm(null);
});
afterEach(() => jest.useRealTimers());

test('there is one notification, which moves with the deadline and can be cancelled', async () => {
  ringAt(90_000);
  await jest.advanceTimersByTimeAsync(1);
  expect(scheduled()).toEqual([90_000]);

  ringAt(105_000);
  await jest.advanceTimersByTimeAsync(1);
  expect(scheduled()).toEqual([105_000]);

  ringAt(120_000);
  setRestAlarm(null);
  await jest.advanceTimersByTimeAsync(200_000);
  expect(scheduled()).toEqual([]);
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

test('the phone vibrates at zero, even if notifications are denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  ringAt(90_000);
  await jest.advanceTimersByTimeAsync(89_999);
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(scheduled()).toEqual([]);
});

test('an app that wakes long after the deadline does not vibrate', async () => {
  ringAt(90_000);
  jest.setSystemTime(200_000);
  await jest.runAllTimersAsync();
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});
