import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { plural } from '@/components/common/plural';
import { Button, confirm, IconButton, Row } from '@/components/ui';
import { useExerciseLookUp } from '@/sync/exercises';
import { deleteTemplate, type OwnTemplate } from '@/sync/templates';
import { spacing } from '@/theme';

import { runTemplate } from './actions';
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

export function OwnCard({
  template,
  onSend,
}: {
  template: OwnTemplate;
  onSend(): void;
}): ReactElement {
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
          <IconButton icon="create-outline" label="Edit" variant="outlined" onPress={edit} />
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

const styles = StyleSheet.create({ card: { paddingBottom: spacing.md }, run: { flexGrow: 1 } });
