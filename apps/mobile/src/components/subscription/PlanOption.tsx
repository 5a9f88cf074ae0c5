import type { ReactElement } from 'react';

import { Icon, Stack, Text, Touchable } from '@/components/ui';
import type { PlanOffer } from '@/services/billing';
import { makeStyles, radii, spacing } from '@/theme';

import { PLAN_NAMES } from './describe';

interface PlanOptionProps {
  offer: PlanOffer;
  selected: boolean;
  onPress(): void;
}

export function PlanOption({ offer, selected, onPress }: PlanOptionProps): ReactElement {
  const styles = useStyles();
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
        <Text variant="caption" tone="muted">{`${offer.pricePerMonth} a month`}</Text>
      </Stack>
      <Text variant="figure">{offer.price}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
}));
