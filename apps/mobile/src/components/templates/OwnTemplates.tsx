import { FlashList } from '@shopify/flash-list';
import type { LifterCard } from '@social-gym/domain/lifter';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RecipientSheet } from '@/components/messages/RecipientSheet';
import { EmptyState, LoadingState } from '@/components/ui';
import { pullTemplates, useTemplates, type OwnTemplate } from '@/sync/templates';

import { byName, sendTemplate } from './actions';
import { OwnCard } from './OwnCard';

async function sendAndOpen(template: OwnTemplate, { id }: LifterCard): Promise<void> {
  if (await sendTemplate(id, template)) router.push(`/messages/${id}`);
}

export function OwnTemplates({ text, onBrowse }: { text: string; onBrowse(): void }): ReactElement {
  const all = byName(useTemplates());
  const [sending, setSending] = useState<OwnTemplate>();
  const pull = useQuery({
    queryKey: ['own-templates'],
    queryFn: () => pullTemplates().then(() => null),
    staleTime: 0,
  });
  const words = text.toLowerCase().split(/\s+/);
  const matches = all.filter(({ name, description }) =>
    words.every((word) => `${name} ${description}`.toLowerCase().includes(word)),
  );

  if (all.length === 0 && pull.isPending) return <LoadingState />;
  return (
    <>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <OwnCard template={item} onSend={() => setSending(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-outline"
            title={all.length === 0 ? 'No templates yet' : 'None of yours matches'}
            message="Take one from the Library, or write your own with the + button."
            action={{ label: 'Browse the Library', onPress: onBrowse }}
          />
        }
      />
      {sending && (
        <RecipientSheet
          title={`Send ${sending.name}`}
          onPick={(lifter) => sendAndOpen(sending, lifter)}
          onClose={() => setSending(undefined)}
        />
      )}
    </>
  );
}
