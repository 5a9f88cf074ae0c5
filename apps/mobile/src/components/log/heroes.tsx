import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { plural } from '@/components/common/plural';
import { Button, Hero, Pill, Stack, Text } from '@/components/ui';
import { progressOf } from '@/components/workout/progress';
import { resumeWorkout } from '@/components/workout/start';
import { useIsOffline } from '@/data/connection';
import { useActiveWorkout } from '@/store/active-workout';
import { syncNow } from '@/sync/lifecycle';

interface LogHeroProps {
  status: string;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function LogHero({ status, title, message, children }: LogHeroProps): ReactElement {
  return (
    <Hero>
      <Stack gap="sm">
        <Pill tone="onHero" label={status} />
        <Text variant="display" tone="onHero" level={2} numberOfLines={2}>
          {title}
        </Text>
        {message ? <Text tone="onHeroMuted">{message}</Text> : null}
      </Stack>
      {children}
    </Hero>
  );
}

export function FirstRunHero({ onStart }: { onStart: () => void }): ReactElement {
  return (
    <LogHero
      status="Day one"
      title="Set the numbers to beat"
      message="Log one session. From then on, every exercise shows what you did last time and what to lift next."
    >
      <Button size="large" icon="play" label="Log your first session" onPress={onStart} />
      <Button
        variant="onHero"
        label="Import from Strong, Hevy or FitNotes"
        onPress={() => router.push('/import')}
      />
    </LogHero>
  );
}

/** Targets from half a history would be wrong, so none are proposed until all of it is here. */
export function ArrivingHero({ count }: { count: number }): ReactElement {
  const isOffline = useIsOffline();
  // A new account could not pull at sign-in, since it had no profile yet.
  useEffect(() => void syncNow(), []);
  return (
    <LogHero
      status={count > 0 ? `${plural(count, 'session')} so far` : 'New on this device'}
      title="Fetching your history"
      message={
        isOffline
          ? 'It carries on as soon as you are back online. You can log a workout in the meantime.'
          : 'Your targets appear when all of it is here. You can log a workout in the meantime.'
      }
    />
  );
}

function Progress(): string {
  return useActiveWorkout(({ draft }) => (draft ? `${progressOf(draft)} done` : ''));
}

export function RunningHero(): ReactElement {
  const name = useActiveWorkout(({ draft }) => draft?.name.trim());
  return (
    <LogHero status="In progress" title={name || 'Workout'}>
      <Text variant="figure" tone="onHeroAccent">
        <Progress />
      </Text>
      <Button size="large" icon="play" label="Back to your sets" onPress={resumeWorkout} />
    </LogHero>
  );
}
