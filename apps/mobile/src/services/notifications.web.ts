import type { NotificationPermission } from './notifications';

export async function notificationPermission(): Promise<NotificationPermission> {
  // Safari on an iPhone has no notifications outside an installed app, so it can never be asked.
  const permission = 'Notification' in window ? Notification.permission : 'default';
  return permission === 'default' ? 'undetermined' : permission;
}

export async function askForNotifications(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}
