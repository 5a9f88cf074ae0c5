import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Hero, Icon, Pill, Row, Stack, Text, useColumnWidth } from '@/components/ui';
import { spacing } from '@/theme';

export function WelcomeHero(): ReactElement {
  const figure = useColumnWidth() < 360 ? 'figureLarge' : 'figureDisplay';
  return (
    <Hero style={styles.hero}>
      <Row>
        <Icon name="barbell" size={22} tone="onHeroAccent" />
        <Text variant="heading" tone="onHero" level={1}>
          Social Gym
        </Text>
      </Row>
      <Stack gap="sm">
        <Text variant="display" tone="onHero">
          {'Beat last time.\nEvery time.'}
        </Text>
        <Text tone="onHeroMuted">
          Log sets against your last session, rank against lifters your size, and cheer your friends
          on.
        </Text>
      </Stack>
      <Row gap="md" wrap>
        <Stack gap="none">
          <Text variant="caption" tone="onHeroMuted">
            Last time
          </Text>
          <Text variant={figure} tone="onHeroMuted">
            80 × 5
          </Text>
        </Stack>
        <Stack style={styles.arrow}>
          <Icon name="arrow-forward" size={20} tone="onHeroMuted" />
        </Stack>
        <Stack gap="none">
          <Text variant="caption" tone="onHeroMuted">
            Today
          </Text>
          <Text variant={figure} tone="onHeroAccent">
            82.5 × 5
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        <Pill tone="record" icon="trophy" label="PR" />
        <Pill
          tone="onHero"
          icon="caret-up"
          iconTone="onHeroBetter"
          label="Up 4 places in your class"
        />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.xl },
  arrow: { paddingTop: spacing.lg },
});
