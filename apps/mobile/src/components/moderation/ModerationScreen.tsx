import { moderationApi } from '@social-gym/domain/moderation';
import { useState, type ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { EmptyState, Screen, Segmented } from '@/components/ui';
import { usePlayback } from '@/components/wall/usePlayback';
import { useApiList } from '@/data/queries';

import { CaseCard, caseId, LogCard } from './Cards';

const VIEWS = [
  { value: 'open', label: 'Open' },
  { value: 'decided', label: 'Decided' },
] as const;

/** Reported content is not kept on the device, and other moderators change these lists. */
const ALWAYS_FRESH = { keep: false, staleTime: 0 };

export function ModerationScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('open');
  return (
    <Screen
      title="Moderation Queue"
      onBack={goBack}
      scroll={false}
      banner={<OfflineBanner />}
      // At the top it would lie under the toast, whose Undo would take a tap meant for it.
      footer={<Segmented label="Reports" options={VIEWS} value={view} onChange={setView} />}
    >
      {view === 'open' ? <OpenCases /> : <Log />}
    </Screen>
  );
}

function OpenCases(): ReactElement {
  const query = useApiList(moderationApi.queue, { query: {} }, ALWAYS_FRESH);
  const playback = usePlayback([]);
  return (
    <PagedList
      query={query}
      keyExtractor={caseId}
      renderItem={({ item }) => <CaseCard item={item} playback={playback} />}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title="Nothing is waiting"
          message="Reports and held lifts show here, the oldest first."
          action={{ label: 'Check again', onPress: () => query.refetch() }}
        />
      }
    />
  );
}

function Log(): ReactElement {
  const playback = usePlayback([]);
  return (
    <PagedList
      query={useApiList(moderationApi.log, { query: {} }, ALWAYS_FRESH)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <LogCard item={item} playback={playback} />}
      empty={
        <EmptyState
          icon="time-outline"
          title="No decisions yet"
          message="Every moderator’s decisions show here, and each can be undone."
        />
      }
    />
  );
}
