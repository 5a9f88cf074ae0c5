import { placeOf } from '@social-gym/domain/draft';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text } from '@/components/ui';
import { makeStyles, radii, shadows, spacing } from '@/theme';

import { useDraft } from '../editor/editor';
import { RestStrip } from './RestStrip';
import { SetControls } from './SetControls';

/** Everything that a set needs, under one thumb and above the keyboard. */
export function Dock(): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { entryId, hasLiveSets } = useDraft((draft) => ({
    entryId: placeOf(draft, draft.currentSetId)?.entry.id,
    hasLiveSets: !draft.past && draft.entries.some(({ sets }) => sets.length > 0),
  }));
  if (!entryId && !hasLiveSets) return null;
  return (
    // The dock's own colour runs on under the home bar.
    <View style={[styles.dock, { marginBottom: -bottom, paddingBottom: bottom }]}>
      <RestStrip />
      {entryId ? (
        <SetControls entryId={entryId} />
      ) : (
        <Row style={styles.allDone}>
          <Icon name="checkmark-circle" size={28} tone="better" />
          <Text variant="label">Every set is done. Add more, or finish at the top.</Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dock: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  // As tall as the button that it replaces, so that a second tap on that lands on nothing.
  allDone: { minHeight: 80, paddingHorizontal: spacing.lg },
}));
