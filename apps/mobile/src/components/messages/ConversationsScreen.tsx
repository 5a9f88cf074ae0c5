import type { LifterCard } from '@social-gym/domain/lifter';
import { messageApi, type Conversation } from '@social-gym/domain/message';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { timeAgo } from '@/components/common/dates';
import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedRows } from '@/components/common/PagedRows';
import { LifterRow } from '@/components/lifters/LifterRow';
import { EmptyState, IconButton, Pill, Screen, Stack, Text } from '@/components/ui';
import { useApiList } from '@/data/queries';
import { previewOf } from '@/sync/messages';

import { RecipientSheet } from './RecipientSheet';

const openThread = ({ id }: LifterCard): void => router.push(`/messages/${id}`);

function ConversationRow({ lifter, lastMessage, unread }: Conversation): ReactElement {
  const from = lastMessage.senderId === lifter.id ? '' : 'You: ';
  return (
    <LifterRow
      lifter={lifter}
      subtitle={from + previewOf(lastMessage)}
      onPress={() => openThread(lifter)}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="caption" tone="muted">
            {timeAgo(lastMessage.sentAt)}
          </Text>
          {unread > 0 && <Pill tone="danger" label={`${unread} new`} />}
        </Stack>
      }
    />
  );
}

export function ConversationsScreen(): ReactElement {
  const conversations = useApiList(messageApi.conversations, { query: {} });
  const [isChoosing, setChoosing] = useState(false);
  const newMessage = { label: 'New message', onPress: () => setChoosing(true) };

  return (
    <Screen
      title="Messages"
      onBack={goBack}
      scroll={false}
      banner={<OfflineBanner updatedAt={conversations.dataUpdatedAt} />}
      actions={<IconButton icon="create-outline" variant="outlined" {...newMessage} />}
    >
      <PagedRows
        query={conversations}
        renderRow={(item) => <ConversationRow {...item} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="Write to a lifter who follows you back, or send them a template."
            action={{ ...newMessage, label: 'Choose a lifter' }}
          />
        }
      />
      {isChoosing && (
        <RecipientSheet
          title="New message"
          onPick={openThread}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
