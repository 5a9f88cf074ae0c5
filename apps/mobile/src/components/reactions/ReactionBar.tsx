import type { Reactions, ReactionTarget } from '@social-gym/domain/reactions';
import { formatNumber } from '@social-gym/domain/weight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { plural } from '@/components/common/plural';
import { Icon, Text, Touchable } from '@/components/ui';
import { setCheer, useReactions } from '@/sync/cheers';
import { spacing } from '@/theme';

import { openComments } from './open-comments';

interface ReactionBarProps {
  target: ReactionTarget;
  /** As they came with the workout or post. The bar keeps them live. */
  reactions: Reactions;
}

export function ReactionBar({ target, reactions }: ReactionBarProps): ReactElement {
  const { cheered, cheerCount, commentCount } = useReactions(target, reactions);
  const tone = cheered ? 'accent' : 'text';

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${cheered ? 'Cheered' : 'Cheer'}, ${plural(cheerCount, 'cheer')}`}
        onPress={() => attempt(() => setCheer(target, !cheered))}
        style={styles.control}
      >
        <Icon name={cheered ? 'flame' : 'flame-outline'} size={24} tone={tone} />
        <Text variant="label" tone={tone}>
          {formatNumber(cheerCount)}
        </Text>
      </Touchable>
      <Touchable
        aria-label={plural(commentCount, 'comment')}
        onPress={() => openComments(target)}
        style={styles.control}
      >
        <Icon name="chatbubble-outline" size={22} />
        <Text variant="label">{formatNumber(commentCount)}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingRight: spacing.md,
  },
});
