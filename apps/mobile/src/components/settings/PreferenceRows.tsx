import type { Me } from '@social-gym/domain/lifter';
import { formatWeight } from '@social-gym/domain/weight';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitChoice } from '@/components/auth/UnitChoice';
import { attempt } from '@/components/common/attempt';
import { LinkRow } from '@/components/common/LinkRow';
import { confirm, ListRow, RowGroup, SectionHeading, SwitchRow } from '@/components/ui';
import { currentRefusal, useMe } from '@/store/me';

import { changeProfile } from './change-profile';

function confirmGoingPublic(): Promise<boolean> {
  return confirm({
    title: 'Go public?',
    message:
      'Anyone can then follow you and see your shared workouts and posts. The leaderboard’s filters show your age band, gender and weight class.',
    confirmLabel: 'Go public',
  });
}

export function PreferenceRows(): ReactElement {
  const change = useMutation({
    mutationFn: (choice: Partial<Pick<Me, 'unit' | 'privacy'>>) =>
      attempt(() => changeProfile(choice)),
  });
  // A choice shows while it is on its way, and springs back if it fails.
  const { unit, bodyweightKg, privacy } = { ...useMe(), ...(change.isPending && change.variables) };

  async function setFollowersOnly(isOn: boolean): Promise<void> {
    if (!isOn && currentRefusal('subscriber')) return router.push('/paywall');
    if (isOn || (await confirmGoingPublic()))
      change.mutate({ privacy: isOn ? 'followers' : 'public' });
  }

  return (
    <>
      <SectionHeading title="Training" />
      <RowGroup>
        <ListRow
          icon="barbell-outline"
          title="Units"
          action={<UnitChoice value={unit} onChange={(next) => change.mutate({ unit: next })} />}
        />
        <LinkRow
          to="/bodyweight"
          icon="scale-outline"
          title="Bodyweight"
          trailing={
            bodyweightKg === null ? undefined : `${formatWeight(bodyweightKg, unit)} ${unit}`
          }
        />
      </RowGroup>
      <SectionHeading title="Privacy" />
      <RowGroup>
        <SwitchRow
          icon="lock-closed-outline"
          title="Followers only"
          subtitle="You approve each follower, and stay off the leaderboard"
          value={privacy === 'followers'}
          onChange={setFollowersOnly}
        />
        <LinkRow to="/blocked" icon="ban-outline" title="Blocked lifters" />
      </RowGroup>
    </>
  );
}
