import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { IconButton, Screen, SearchField, Segmented, Stack } from '@/components/ui';

import { Library } from './Library';
import { OwnTemplates } from './OwnTemplates';

const TABS = [
  { value: 'mine', label: 'Mine' },
  { value: 'library', label: 'Library' },
] as const;

export function TemplatesScreen(): ReactElement {
  const [tab, setTab] = useState<'mine' | 'library'>('mine');
  const [text, setText] = useState('');
  return (
    <Screen
      title="Templates"
      onBack={goBack}
      scroll={false}
      banner={tab === 'mine' ? <SyncBanner /> : <OfflineBanner />}
      actions={
        <IconButton
          icon="add"
          label="New template"
          variant="primary"
          onPress={() => router.push('/templates/edit')}
        />
      }
    >
      <Stack gap="sm">
        <Segmented label="Templates" options={TABS} value={tab} onChange={setTab} />
        <SearchField
          label="Search templates"
          placeholder="Name or description"
          value={text}
          onChangeText={setText}
        />
      </Stack>
      {tab === 'mine' ? (
        <OwnTemplates text={text.trim()} onBrowse={() => setTab('library')} />
      ) : (
        <Library text={text.trim()} onClear={() => setText('')} />
      )}
    </Screen>
  );
}
