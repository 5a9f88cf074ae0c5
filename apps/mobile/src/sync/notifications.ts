import { activityEvent, type Activity } from '@social-gym/domain/realtime';
import { AppState } from 'react-native';

import { onServerEvent } from '@/data/socket';
import { askForNotifications, notificationPermission } from '@/services/notifications';
import type { PushNotice, PushService } from '@/services/push.types';

const handlers = new Set<(notice: PushNotice) => void>();

/** The local version: it has no vendor, so it hears only what the open socket hears. */
export const pushService: PushService = {
  register: () => askForNotifications().catch(() => false),
  onNotification(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

/** Tells the lifter, unless notifications are denied or the app is in the background. */
export async function raiseNotification(notice: PushNotice): Promise<void> {
  if ((await notificationPermission()) === 'denied') return;
  if (AppState.currentState !== 'background') handlers.forEach((handler) => handler(notice));
}

function noticeOf({ kind, actor, target }: Activity): PushNotice {
  const who = `@${actor.handle}`;
  if (target && kind === 'comment') {
    const path = `/comments/${target.type}/${target.id}` as const;
    return { title: `${who} commented on your ${target.type}`, path };
  }
  if (target) {
    const path = `/${target.type === 'post' ? 'posts' : 'shared'}/${target.id}` as const;
    return { title: `${who} cheered your ${target.type}`, path };
  }
  if (kind === 'follow-request') {
    return { title: `${who} asked to follow you`, path: '/requests' };
  }
  const deed = kind === 'follow' ? 'started following you' : 'accepted your follow request';
  return { title: `${who} ${deed}`, path: `/lifters/${actor.id}` };
}

export function startNotifications(): () => void {
  return onServerEvent(activityEvent, (activity) => void raiseNotification(noticeOf(activity)));
}
