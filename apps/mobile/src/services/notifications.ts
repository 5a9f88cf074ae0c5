import * as Notifications from 'expo-notifications';

import { keyValue } from './key-value';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

const ASKED_KEY = 'asked-for-notifications';

// The app's one handler. An open app has its own rest timer and toasts, so the system adds nothing.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function notificationPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) return status;
  // From Android 13, this is the answer both before the first question and after one refusal.
  const [wasAsked] = await keyValue.getMany([ASKED_KEY]);
  return wasAsked ? 'denied' : 'undetermined';
}

/**
 * Tells whether notifications are allowed, and asks if the lifter has never been asked. Call it
 * right after something that shows why they help, never at launch.
 */
export async function askForNotifications(): Promise<boolean> {
  const permission = await notificationPermission();
  if (permission !== 'undetermined') return permission === 'granted';
  const { granted } = await Notifications.requestPermissionsAsync();
  await keyValue.setMany([[ASKED_KEY, 'yes']]);
  return granted;
}
