import { messageApi } from '@social-gym/domain/message';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useApiQuery } from '@/data/queries';

export function MessagesButton(): ReactElement {
  const unread = useApiQuery(messageApi.unread, {});
  return (
    <IconButton
      icon="chatbubbles-outline"
      label="Messages"
      variant="outlined"
      badge={unread.data?.count}
      onPress={() => router.push('/messages')}
    />
  );
}
