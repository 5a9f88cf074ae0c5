import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortWindow } from '@/components/common/useIsShortWindow';
import { Hero, Icon, Pill, Row, Stack, Text, useColumnWidth, type Tone } from '@/components/ui';
import { spacing } from '@/theme';

function Figure({
  label,
  tone,
  children,
}: {
  label: string;
  tone: Tone;
  children: string;
}): ReactElement {
  const variant = useColumnWidth() < 360 ? 'figureLarge' : 'figureDisplay';
  return (
    <Stack gap="none">
      <Text variant="caption" tone="onHeroMuted">
        {label}
      </Text>
      <Text variant={variant} tone={tone}>
        {children}
      </Text>
    </Stack>
  );
}

/** What beating last time looks like. */
function Example(): ReactElement {
  return (
    <Stack>
      <Row gap="md" wrap>
        <Figure label="Last time" tone="onHeroMuted">
          80 × 5
        </Figure>
        <Stack style={styles.arrow}>
          <Icon name="arrow-forward" size={20} tone="onHeroMuted" />
        </Stack>
        <Figure label="Today" tone="onHeroAccent">
          82.5 × 5
        </Figure>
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
    </Stack>
  );
}

export function WelcomeHero(): ReactElement {
  const isShort = useIsShortWindow();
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
      {!isShort && <Example />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.xl },
  arrow: { paddingTop: spacing.lg },
});
