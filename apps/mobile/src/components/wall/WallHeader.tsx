import type { WallScope } from '@social-gym/domain/wall';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, Stack, type IconName } from '@/components/ui';
import { useDrafts } from '@/sync/drafts';
import { spacing } from '@/theme';

import { DraftCard } from './DraftCard';

const SCOPES: { scope: WallScope; label: string; icon?: IconName }[] = [
  { scope: 'everyone', label: 'Everyone' },
  { scope: 'following', label: 'Following' },
  { scope: 'lifts', label: 'Lifts', icon: 'trophy-outline' },
];

interface WallHeaderProps {
  scope: WallScope;
  onScopeChange(scope: WallScope): void;
}

/** What stands above the posts and scrolls away with them. */
export function WallHeader({ scope: chosen, onScopeChange }: WallHeaderProps): ReactElement {
  const { drafts } = useDrafts();
  return (
    <Stack style={styles.header}>
      <ChipRow>
        {SCOPES.map(({ scope, ...look }) => (
          <Chip
            key={scope}
            {...look}
            selected={scope === chosen}
            onPress={() => onScopeChange(scope)}
          />
        ))}
      </ChipRow>
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
