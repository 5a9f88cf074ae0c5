import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '@/components/common/navigation';
import {
  Hero,
  Icon,
  IconButton,
  ListRow,
  Pill,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
  type IconName,
} from '@/components/ui';
import { useMe, useRefusal } from '@/store/me';
import { spacing } from '@/theme';

import { describeSubscription } from './describe';
import { PlanChooser, type PlanChooserProps } from './PlanChooser';
import { useIsInTabs } from './useIsInTabs';

const BENEFITS: [IconName, string][] = [
  ['barbell', 'Last time’s numbers on every set'],
  ['podium', 'Ranks by age, gender and weight class'],
  ['people', 'Friends, cheers, templates and the Wall'],
  ['musical-notes', 'Weekly wraps, and music with no ads'],
];

/** In place of a gated screen it needs no `onGranted`: the gate opens by itself. */
export function PaywallScreen({ onGranted }: PlanChooserProps): ReactElement {
  const { subscription } = useMe();
  const inTabs = useIsInTabs();
  const isLockedOut = useRefusal('subscriber') !== null;
  const isLapsed = isLockedOut && subscription !== null;

  return (
    <Screen
      inTabs={inTabs}
      title="Subscription"
      onBack={inTabs ? undefined : goBack}
      actions={
        isLockedOut && (
          <IconButton
            icon="settings-outline"
            label="Settings"
            variant="outlined"
            onPress={() => router.navigate('/settings')}
          />
        )
      }
    >
      <Hero style={styles.hero}>
        {subscription && <Pill tone="onHero" label={describeSubscription(subscription)} />}
        <Text variant="display" tone="onHero" level={2}>
          {isLapsed ? 'Get back under the bar' : 'Everything you need to lift more'}
        </Text>
        <Stack>
          {BENEFITS.map(([icon, benefit]) => (
            <Row key={icon}>
              <Icon name={icon} size={16} tone="onHeroAccent" />
              <Stack grow>
                <Text tone="onHero">{benefit}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Hero>
      {isLapsed && (
        <RowGroup>
          <ListRow
            icon="time-outline"
            title="View your history"
            subtitle="It stays yours to see and export"
            chevron
            onPress={() => router.push('/history')}
          />
        </RowGroup>
      )}
      <PlanChooser onGranted={onGranted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: spacing.xl },
});
