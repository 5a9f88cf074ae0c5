import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { askForNotifications } from './notifications';
import type { RestAlarm } from './rest-alarm.types';

/** Names the one notification, and its Android channel. */
const ID = 'rest-timer';
/** A timer that runs this late was suspended with the app, and the notification has spoken. */
const SUSPENDED_MS = 2000;

let timer: ReturnType<typeof setTimeout> | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

async function mayNotify(): Promise<boolean> {
  // Android offers the permission only to an app that has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ID, {
      name: 'Rest timer',
      importance: Notifications.AndroidImportance.HIGH,
      vibrationPattern: [0, 300, 150, 300],
    });
  }
  return askForNotifications();
}

async function replaceNotification(alarm: RestAlarm | null): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(ID);
  await Notifications.dismissNotificationAsync(ID);
  if (!alarm || !(await mayNotify()) || alarm.endsAt <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: { title: 'Rest is over', body: alarm.message, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: alarm.endsAt,
      channelId: ID,
    },
  });
}

function vibrate({ endsAt }: RestAlarm): void {
  if (Date.now() - endsAt > SUSPENDED_MS) return;
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(() => {});
}

/**
 * Replaces the alarm, or cancels it. Timers stop on a locked phone, so the system is given a
 * notification too. Without the permission, the alarm works only while the app is open.
 */
export function setRestAlarm(alarm: RestAlarm | null): void {
  clearTimeout(timer);
  if (alarm) timer = setTimeout(() => vibrate(alarm), alarm.endsAt - Date.now());
  // In order, so that a cancellation cannot overtake the request that it cancels.
  lastChange = lastChange.then(() => replaceNotification(alarm)).catch(() => {});
}
