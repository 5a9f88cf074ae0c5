import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import { localDateOf } from '@social-gym/domain/time';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { dayLabel } from '@/components/common/dates';
import { Button } from '@/components/ui';
import type { PagedQuery } from '@/data/queries';
import { useMe } from '@/store/me';
import { typography, useColors } from '@/theme';

import { Bubble } from './Bubble';
import type { Line } from './useThread';

function useChatTheme(): Theme {
  const colors = useColors();
  const dateDividerTextStyle = { ...typography.labelSmall, color: colors.muted };
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background: colors.page, primary: colors.accent },
    fonts: { ...defaultTheme.fonts, dateDividerTextStyle },
  };
}

const timeLabel = (time: number): string =>
  `${dayLabel(localDateOf(time))}, ${format(time, 'HH:mm')}`;

interface MessageListProps {
  lines: Line[];
  query: PagedQuery<unknown>;
}

/** The only importer of the chat library, which therefore loads with the thread's route. */
export function MessageList({ lines, query }: MessageListProps): ReactElement {
  const { id: ownId } = useMe();
  const theme = useChatTheme();
  const byId = new Map(lines.map((line) => [line.id, line]));
  const lastOwn = lines.find((line) => 'message' in line && line.message.senderId === ownId);
  const messages = lines.map((line): MessageType.Custom => ({
    type: 'custom',
    id: line.id,
    author: { id: 'message' in line ? line.message.senderId : ownId },
    createdAt: Date.parse('message' in line ? line.message.sentAt : line.unsent.payload.writtenAt),
  }));
  const loadEarlier = async (): Promise<void> => {
    await query.fetchNextPage({ cancelRefetch: false });
  };
  // The library ignores a scroll that lands exactly on the end, and does not retry a failure.
  const earlier = query.hasNextPage ? (
    <Button
      variant="ghost"
      label="Earlier messages"
      loading={query.isFetchingNextPage}
      onPress={loadEarlier}
    />
  ) : null;

  return (
    <Chat
      user={{ id: ownId }}
      messages={messages}
      theme={theme}
      usePreviewData={false}
      isLastPage={!query.hasNextPage}
      onEndReached={loadEarlier}
      customDateHeaderText={timeLabel}
      // The composer is the screen's footer, which already clears the keyboard and the home bar.
      customBottomComponent={() => null}
      onSendPress={() => {}}
      flatListProps={{
        ListFooterComponent: earlier,
        contentContainerStyle: { flexGrow: 1 },
        keyboardShouldPersistTaps: 'handled',
      }}
      renderBubble={({ message: { id, author } }) => (
        <Bubble
          line={byId.get(id)!}
          isOwn={author.id === ownId}
          showsReceipt={id === lastOwn?.id}
        />
      )}
    />
  );
}
