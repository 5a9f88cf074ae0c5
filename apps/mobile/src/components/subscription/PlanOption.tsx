import type { ReactElement } from 'react';

import { Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import type { PlanOffer } from '@/services/billing';
import { makeStyles, radii, sizes, spacing } from '@/theme';

import { PLAN_NAMES } from './describe';

interface PlanOptionProps {
  offer: PlanOffer;
  selected: boolean;
  onPress(): void;
}

export function PlanOption({ offer, selected, onPress }: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const isAnnual = offer.plan === 'annual';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && styles.selected]}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        tone={selected ? 'accent' : 'muted'}
      />
      <Stack gap="none" grow>
        <Text variant="labelLarge">{PLAN_NAMES[offer.plan]}</Text>
        {isAnnual && <Text variant="caption" tone="muted">{`${offer.pricePerMonth} a month`}</Text>}
      </Stack>
      <Row gap="xs" align="baseline">
        <Text variant="figure">{offer.price}</Text>
        <Text variant="caption" tone="muted">
          {isAnnual ? 'a year' : 'a month'}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.gymTouch,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
}));
