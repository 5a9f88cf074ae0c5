import * as Notifications from 'expo-notifications';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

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
  return (await Notifications.getPermissionsAsync()).status;
}

/**
 * Tells whether notifications are allowed, and asks if the lifter has never been asked. Call it
 * right after something that shows why they help, never at launch.
 */
export async function askForNotifications(): Promise<boolean> {
  const permission = await notificationPermission();
  if (permission !== 'undetermined') return permission === 'granted';
  return (await Notifications.requestPermissionsAsync()).granted;
}
