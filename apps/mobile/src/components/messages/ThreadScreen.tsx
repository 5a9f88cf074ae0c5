import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { isGone, QueryView } from '@/components/common/QueryView';
import { Banner, EmptyState, IconButton, Screen } from '@/components/ui';
import { isRefusal } from '@/data/api-failure';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useThread } from './useThread';

export function ThreadScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { query, lines } = useThread(userId);
  const head = isGone(query.error) ? undefined : query.data?.pages[0];
  // Offline, with nothing cached, the message is queued and the server decides.
  const canWrite = head ? head.isMutual : query.isFetched && !isRefusal(query.error);

  return (
    <Screen
      title={head?.lifter.displayName ?? 'Messages'}
      subtitle={head && `@${head.lifter.handle}`}
      onBack={goBack}
      scroll={false}
      padded={false}
      actions={
        head && (
          <IconButton
            icon="person-outline"
            label="Profile"
            variant="outlined"
            onPress={() => router.push(`/lifters/${userId}`)}
          />
        )
      }
      banner={
        <>
          <OfflineBanner />
          {head && !head.isMutual && <Banner message="You can write once you follow each other." />}
        </>
      }
      footer={canWrite && <Composer recipientId={userId} />}
    >
      {lines.length > 0 && !isGone(query.error) ? (
        <MessageList lines={lines} query={query} />
      ) : (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="chatbubble-outline"
              title="No messages yet"
              message={canWrite ? 'Say hello, or send one of your templates.' : undefined}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
