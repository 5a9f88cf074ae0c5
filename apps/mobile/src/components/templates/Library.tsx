import { templateApi, type Template } from '@social-gym/domain/template';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { plural } from '@/components/common/plural';
import { useSettled } from '@/components/common/useSettled';
import { reportContent } from '@/components/moderation/report';
import { EmptyState, IconButton } from '@/components/ui';
import { call } from '@/data/api';
import { forgetAnswers } from '@/data/query-client';
import { useApiList } from '@/data/queries';
import { useMe } from '@/store/me';
import { spacing } from '@/theme';

import { CopyButtons } from './CopyButtons';
import { TemplateCard } from './TemplateCard';

async function report(id: string): Promise<void> {
  if (await reportContent({ type: 'template', id })) await forgetAnswers();
}

function LibraryCard({ template }: { template: Template }): ReactElement {
  const { id, owner, saves } = template;
  const isOwn = owner?.id === useMe().id;
  const control = owner && !isOwn && (
    <IconButton icon="flag-outline" label="Report" tone="muted" onPress={() => report(id)} />
  );
  return (
    <View style={styles.card}>
      <TemplateCard
        {...template}
        byline={`${owner ? `@${owner.handle}` : 'Built in'} · ${plural(saves, 'save')}`}
        control={control}
      >
        <CopyButtons
          key={id}
          source={template}
          askForCopy={() => call(templateApi.save, { params: { id } })}
        />
      </TemplateCard>
    </View>
  );
}

export function Library({ text, onClear }: { text: string; onClear(): void }): ReactElement {
  const q = useSettled(text);
  const library = useApiList(
    templateApi.library,
    { query: { q } },
    { keep: q === '', staleTime: 0 },
  );
  return (
    <PagedList
      key={q}
      query={library}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <LibraryCard template={item} />}
      empty={
        <EmptyState
          icon="search"
          title="No template matches"
          message="A search looks at names and descriptions."
          action={{ label: 'Show all', onPress: onClear }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.md } });
