import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { toast, useToasts } from '@/components/ui/toast';
import type { PushNotice } from '@/services/push.types';
import { pushService } from '@/sync/notifications';

const MAX_BODY_LENGTH = 80;

function wordsOf({ title, body }: PushNotice): string {
  if (!body) return title;
  const letters = Array.from(body.replace(/\s+/g, ' '));
  const start = letters.slice(0, MAX_BODY_LENGTH).join('');
  return `${title}\n${start}${letters.length > MAX_BODY_LENGTH ? '…' : ''}`;
}

/** Shows the latest notice. It waits for any other toast, which may hold a failure or an Undo. */
export function NotificationToasts(): null {
  const pathname = usePathname();
  const isInView = useEffectEvent((path: string) => path === pathname);

  useEffect(() => {
    let waiting: PushNotice | undefined;
    let ownToastId: number | undefined;

    function showIfFree(): void {
      const { current } = useToasts.getState();
      const notice = waiting;
      if (!notice || (current && current.id !== ownToastId)) return;
      waiting = undefined;
      if (isInView(notice.path)) return;
      const open = (): void => router.navigate(notice.path);
      toast(wordsOf(notice), { action: { label: 'Open', onPress: open } });
      ownToastId = useToasts.getState().current?.id;
    }

    const stops = [
      useToasts.subscribe(showIfFree),
      pushService.onNotification((notice) => {
        if (!isInView(notice.path)) waiting = notice;
        showIfFree();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  return null;
}
