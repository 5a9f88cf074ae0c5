import type { Subscription } from '@social-gym/domain/subscription';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/components/common/useIsShortWindow';
import { Hero, Icon, Pill, Row, Stack, Text, type IconName } from '@/components/ui';
import { makeStyles, radii, spacing } from '@/theme';

import { describeSubscription } from './describe';

type Benefit = { icon: IconName; title: string; detail: string };

const BENEFITS: Benefit[] = [
  {
    icon: 'barbell',
    title: 'Last time on every set',
    detail: 'With a target to beat, offline too',
  },
  { icon: 'podium', title: 'A rank in your class', detail: 'By age, gender and weight' },
  { icon: 'people', title: 'Friends and the Wall', detail: 'Cheers, photos, videos and templates' },
  { icon: 'musical-notes', title: 'Wraps and music', detail: 'Your week as a picture, and no ads' },
];

function BenefitRow({
  icon,
  title,
  detail,
  isBrief,
}: Benefit & { isBrief: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={!isBrief && styles.disc}>
        <Icon name={icon} size={isBrief ? 16 : 22} tone="onHeroAccent" />
      </View>
      <Stack grow gap="none">
        <Text variant={isBrief ? 'body' : 'labelLarge'} tone="onHero">
          {title}
        </Text>
        {!isBrief && <Text tone="onHeroMuted">{detail}</Text>}
      </Stack>
    </Row>
  );
}

interface PaywallHeroProps {
  subscription: Subscription | null;
  isLapsed: boolean;
}

export function PaywallHero({ subscription, isLapsed }: PaywallHeroProps): ReactElement {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  return (
    <Hero style={[styles.hero, !isShort && styles.roomy]}>
      <Stack gap="sm">
        {subscription && <Pill tone="onHero" label={describeSubscription(subscription)} />}
        <Text variant={isShort ? 'title' : 'display'} tone="onHero" level={2}>
          {isLapsed ? 'Get back under the bar' : 'Everything you need to lift more'}
        </Text>
      </Stack>
      {/* On a small phone, the way to a lapsed lifter's history takes this room. */}
      {!(isShort && isLapsed) && (
        <Stack gap={isShort ? 'sm' : 'md'}>
          {BENEFITS.map((benefit) => (
            <BenefitRow key={benefit.icon} {...benefit} isBrief={isShort} />
          ))}
        </Stack>
      )}
    </Hero>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: { flexGrow: 1, justifyContent: 'space-evenly' },
  roomy: { padding: spacing.xl },
  disc: { padding: spacing.md, borderRadius: radii.round, backgroundColor: colors.heroFill },
}));
