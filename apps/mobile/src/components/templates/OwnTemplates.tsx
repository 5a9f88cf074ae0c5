import { FlashList } from '@shopify/flash-list';
import type { LifterCard } from '@social-gym/domain/lifter';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { plural } from '@/components/common/plural';
import { RecipientSheet } from '@/components/messages/RecipientSheet';
import { Button, confirm, EmptyState, IconButton, LoadingState, Row } from '@/components/ui';
import { useExerciseLookUp } from '@/sync/exercises';
import { deleteTemplate, pullTemplates, useTemplates, type OwnTemplate } from '@/sync/templates';
import { spacing } from '@/theme';

import { byName, runTemplate, sendTemplate } from './actions';
import { TemplateCard } from './TemplateCard';

function bylineOf({ hidden, saves = 0, ...template }: OwnTemplate): string {
  if (hidden) return 'Hidden by a moderator: only you see it';
  return template.public ? `Public · ${plural(saves, 'save')}` : 'Private';
}

async function askToDelete(template: OwnTemplate): Promise<void> {
  const isSure = await confirm({
    title: `Delete ${template.name}?`,
    message: 'Your workouts stay, and so do the copies that others saved.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (isSure) await attempt(() => deleteTemplate(template));
}

function OwnCard({ template, onSend }: { template: OwnTemplate; onSend(): void }): ReactElement {
  const lookUp = useExerciseLookUp();
  const items = template.items.map((item) => ({ ...item, name: lookUp(item.exerciseId).name }));
  const edit = (): void => router.push(`/templates/edit?id=${template.id}`);
  return (
    <View style={styles.card}>
      <TemplateCard {...template} items={items} byline={bylineOf(template)}>
        <Row wrap>
          <Button
            variant="accent"
            icon="play"
            label="Run"
            style={styles.run}
            onPress={() => runTemplate(template)}
          />
          <IconButton icon="pencil-outline" label="Edit" variant="outlined" onPress={edit} />
          <IconButton icon="paper-plane-outline" label="Send" variant="outlined" onPress={onSend} />
          <IconButton
            icon="trash-outline"
            label="Delete"
            variant="outlined"
            onPress={() => askToDelete(template)}
          />
        </Row>
      </TemplateCard>
    </View>
  );
}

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

const styles = StyleSheet.create({ card: { paddingBottom: spacing.md }, run: { flexGrow: 1 } });
