import { subscriptionAt, type Plan } from '@social-gym/domain/subscription';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useSubmission } from '@/components/auth/useSubmission';
import { QueryView } from '@/components/common/QueryView';
import { Banner, Button, Row, Stack, Text, toast } from '@/components/ui';
import type { PlanOffer } from '@/services/billing';
import { billing } from '@/store/billing';
import { useMe } from '@/store/me';

import { describeSubscription, PLAN_NAMES } from './describe';
import { PlanOption } from './PlanOption';

type Action = 'startTrial' | 'purchase' | 'restore';

export interface PlanChooserProps {
  onGranted?(): void;
}

function Offers({ offers, onGranted }: PlanChooserProps & { offers: PlanOffer[] }): ReactElement {
  const stored = useMe().subscription;
  const [plan, setPlan] = useState<Plan>(stored?.plan ?? 'annual');
  const { busy, problem, run } = useSubmission<Action>();
  const hasThisPlan =
    stored?.plan === plan && subscriptionAt(stored, new Date()).status === 'active';
  const trialDays = offers.find((offer) => offer.plan === plan)?.trialDays;

  const button = (action: Action): { loading: boolean; onPress(): void } => ({
    loading: busy === action,
    onPress: () =>
      void run(action, async () => {
        toast(describeSubscription(await billing[action](plan)), { tone: 'better' });
        onGranted?.();
      }),
  });

  return (
    <Stack gap="sm">
      <Stack gap="sm" role="radiogroup" aria-label="Plan">
        {offers.map((offer) => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            selected={offer.plan === plan}
            onPress={() => setPlan(offer.plan)}
          />
        ))}
      </Stack>
      <Text variant="caption" tone="muted" align="center">
        Billing here takes no money and needs no card.
      </Text>
      {problem && <Banner tone="danger" message={problem} />}
      {stored ? (
        <Button
          label={hasThisPlan ? `You are on the ${PLAN_NAMES[plan]} plan` : 'Subscribe'}
          size="large"
          disabled={hasThisPlan}
          {...button('purchase')}
        />
      ) : (
        <Button
          label={`Start ${trialDays}-day free trial`}
          size="large"
          {...button('startTrial')}
        />
      )}
      <Row justify="space-evenly" wrap>
        {!stored && (
          <Button label="Subscribe now" variant="ghost" size="small" {...button('purchase')} />
        )}
        <Button label="Restore" variant="ghost" size="small" {...button('restore')} />
      </Row>
    </Stack>
  );
}

export function PlanChooser(props: PlanChooserProps): ReactElement {
  const plans = useQuery({ queryKey: ['plans'], queryFn: billing.getPlans });
  return <QueryView query={plans}>{(offers) => <Offers offers={offers} {...props} />}</QueryView>;
}
