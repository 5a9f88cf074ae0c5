import type { LifterCard } from '@social-gym/domain/lifter';
import { FOLLOWER_COUNT_LIMIT } from '@social-gym/domain/social';
import { formatNumber } from '@social-gym/domain/weight';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Hero, Pill, Row, Stack, Text, Touchable } from '@/components/ui';

interface ProfileHeroProps {
  lifter: LifterCard;
  /** Short facts under the handle, such as "Follows you". */
  tags: (string | false)[];
  counts?: { followers: number; following: number } | null;
  children?: ReactNode;
}

function Count({
  count,
  label,
  onPress,
}: {
  count: number;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Row align="baseline" gap="xs">
        <Text variant="figure" tone="onHero">
          {formatNumber(count)}
          {count >= FOLLOWER_COUNT_LIMIT && '+'}
        </Text>
        <Text tone="onHeroMuted">{label}</Text>
      </Row>
    </Touchable>
  );
}

export function ProfileHero({ lifter, tags, counts, children }: ProfileHeroProps): ReactElement {
  return (
    <Hero>
      <Row gap="md">
        <Avatar name={lifter.displayName} uri={lifter.avatarUrl} size={64} />
        <Stack grow gap="xs">
          <Text variant="title" tone="onHero" level={2}>
            {lifter.displayName}
          </Text>
          <Row wrap>
            <Text tone="onHeroMuted" numberOfLines={1} style={styles.handle}>
              @{lifter.handle}
            </Text>
            {tags.map((tag) => tag && <Pill key={tag} tone="onHero" label={tag} />)}
          </Row>
        </Stack>
      </Row>
      {counts && (
        <Row wrap gap="xl" lineGap={0} style={styles.counts}>
          <Count
            count={counts.followers}
            label={counts.followers === 1 ? 'follower' : 'followers'}
            onPress={() => router.push(`/lifters/${lifter.id}/followers`)}
          />
          <Count
            count={counts.following}
            label="following"
            onPress={() => router.push(`/lifters/${lifter.id}/following`)}
          />
        </Row>
      )}
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  handle: { maxWidth: '100%' },
  counts: { marginVertical: -6 },
});
