import type { LifterCard } from '@social-gym/domain/lifter';
import { socialApi } from '@social-gym/domain/social';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { LifterRow } from '@/components/lifters/LifterRow';
import { Divider, EmptyState, Sheet } from '@/components/ui';
import { useApiList } from '@/data/queries';
import { spacing } from '@/theme';

interface RecipientSheetProps {
  title: string;
  onPick(lifter: LifterCard): void;
  onClose(): void;
}

export function RecipientSheet({ title, onPick, onClose }: RecipientSheetProps): ReactElement {
  const mutuals = useApiList(socialApi.mutuals, { query: {} }, { staleTime: 0 });

  function pick(lifter: LifterCard): void {
    onClose();
    onPick(lifter);
  }

  function findLifters(): void {
    onClose();
    router.push('/search');
  }

  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <View style={styles.list}>
        <PagedList
          query={mutuals}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => <LifterRow lifter={item} onPress={() => pick(item)} />}
          empty={
            <EmptyState
              icon="people-outline"
              title="Nobody to message yet"
              message="You can message a lifter once you follow each other."
              action={{ label: 'Search for lifters', onPress: findLifters }}
            />
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -spacing.lg } });
