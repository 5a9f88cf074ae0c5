import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { BusyButton } from '@/components/common/BusyButton';
import { shortDate } from '@/components/common/dates';
import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import {
  Button,
  Card,
  confirm,
  EmptyState,
  Screen,
  SectionHeading,
  Stack,
  Text,
  toast,
} from '@/components/ui';
import { DraftCard } from '@/components/wall/DraftCard';
import { unanswered } from '@/data/api-failure';
import { useConnection } from '@/data/connection';
import { isConflict, keepOtherVersion, keepThisVersion } from '@/sync/conflicts';
import { useDrafts } from '@/sync/drafts';
import { workoutWrite } from '@/sync/history';
import { syncNow } from '@/sync/lifecycle';
import {
  describeItem,
  discardItems,
  isItemOf,
  retryParked,
  useOutbox,
  type OutboxItem,
} from '@/sync/outbox';

function titleOf(item: OutboxItem): string {
  const { name, date } = describeItem(item);
  return date ? `${name}, ${shortDate(date)}` : name;
}

async function giveUp(
  item: OutboxItem,
  discard: (subject: string) => Promise<void>,
): Promise<void> {
  const isSure = await confirm({
    title: 'Give up this change?',
    message: `${titleOf(item)}. What you changed on this device will be gone for good.`,
    confirmLabel: 'Give it up',
    destructive: true,
  });
  if (isSure) await attempt(() => discard(item.subject));
}

async function sendNow(): Promise<void> {
  await syncNow();
  if (useConnection.getState().isUnanswered) toast(unanswered().message, { tone: 'danger' });
}

function Remedies({ item }: { item: OutboxItem }): ReactElement {
  const { subject, refusal } = item;
  const workout = isItemOf(workoutWrite, item) && !item.payload.isDeletion && item.payload.workout;
  return (
    <>
      {isConflict(item) ? (
        <Button
          label="Keep this device’s version"
          onPress={() => attempt(() => keepThisVersion(subject))}
        />
      ) : refusal?.code === 'subscription_expired' ? (
        <Button label="See plans" onPress={() => router.push('/paywall')} />
      ) : (
        <Button
          label="Try again"
          onPress={() => attempt(() => retryParked((each) => each.subject === subject))}
        />
      )}
      {workout && (
        <Button
          variant="secondary"
          label="Open the workout"
          onPress={() => router.push(`/workouts/${workout.id}`)}
        />
      )}
      <Button
        variant="ghost"
        label={isConflict(item) ? 'Keep the other device’s version' : 'Give up this change'}
        onPress={() => giveUp(item, isConflict(item) ? keepOtherVersion : discardItems)}
      />
    </>
  );
}

export function UnsentScreen(): ReactElement {
  const items = useOutbox((outbox) => outbox.items);
  const { drafts } = useDrafts();
  // A subject's later changes wait behind its first, so the first speaks for them all.
  const firsts = items.filter(
    (item) => item === items.find(({ subject }) => subject === item.subject),
  );
  const isWaiting = firsts.some(({ refusal }) => !refusal);

  return (
    <Screen
      title="Unsent changes"
      onBack={goBack}
      banner={<OfflineBanner />}
      footer={isWaiting && <BusyButton label="Send now" onPress={sendNow} />}
    >
      {firsts.length + drafts.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title="Everything is sent"
          message="All that you logged is on the server."
          action={{ label: 'Done', onPress: goBack }}
        />
      )}
      {firsts.map((item) => (
        <Card key={item.position}>
          <Stack gap="sm">
            <Text variant="label">{titleOf(item)}</Text>
            <Text tone={item.refusal ? 'accent' : 'muted'}>
              {item.refusal?.message ??
                'Saved on this device. It is sent as soon as the server answers.'}
            </Text>
            {item.refusal && <Remedies item={item} />}
          </Stack>
        </Card>
      ))}
      {drafts.length > 0 && <SectionHeading title="Wall posts" />}
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Screen>
  );
}
