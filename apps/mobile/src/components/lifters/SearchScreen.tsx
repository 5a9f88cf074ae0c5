import { socialApi } from '@social-gym/domain/social';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedRows } from '@/components/common/PagedRows';
import { useSettled } from '@/components/common/useSettled';
import { EmptyState, Screen, SearchField } from '@/components/ui';
import { useApiList } from '@/data/queries';

import { LifterRow } from './LifterRow';

const leaderboard = {
  label: 'Browse the leaderboard',
  onPress: () => router.dismissTo('/leaderboard'),
};

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const q = useSettled(text.trim());
  const query = useApiList(socialApi.search, { query: { q } }, { enabled: q !== '', keep: false });

  return (
    <Screen title="Find lifters" onBack={goBack} scroll={false} banner={<OfflineBanner />}>
      <SearchField
        label="Search lifters"
        placeholder="Handle or name"
        value={text}
        onChangeText={setText}
        autoFocus
      />
      {q === '' ? (
        <EmptyState
          icon="search"
          title="Who do you train with?"
          message="Type the start of a handle or a name."
          action={leaderboard}
        />
      ) : (
        <PagedRows
          query={query}
          renderRow={(item) => <LifterRow lifter={item} />}
          empty={
            <EmptyState icon="search" title={`Nobody starts with “${q}”`} action={leaderboard} />
          }
        />
      )}
    </Screen>
  );
}
