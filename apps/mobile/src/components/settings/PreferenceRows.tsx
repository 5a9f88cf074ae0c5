import type { Me } from '@social-gym/domain/lifter';
import { formatWeight } from '@social-gym/domain/weight';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitChoice } from '@/components/auth/UnitChoice';
import { attempt } from '@/components/common/attempt';
import { confirm, ListRow, RowGroup, SectionHeading, SwitchRow } from '@/components/ui';
import { useMe } from '@/store/me';

import { changeProfile } from './change-profile';

async function changePrivacy(privacy: Me['privacy']): Promise<void> {
  const isSure =
    privacy === 'followers' ||
    (await confirm({
      title: 'Go public?',
      message:
        'Anyone can then follow you and see your shared workouts and posts. The leaderboard’s filters show your age band, gender and weight class.',
      confirmLabel: 'Go public',
    }));
  if (isSure) await attempt(() => changeProfile({ privacy }));
}

export function PreferenceRows(): ReactElement {
  const { unit, bodyweightKg, privacy } = useMe();
  return (
    <>
      <SectionHeading title="Training" />
      <RowGroup>
        <ListRow
          icon="barbell-outline"
          title="Units"
          action={
            <UnitChoice
              value={unit}
              onChange={(next) => attempt(() => changeProfile({ unit: next }))}
            />
          }
        />
        <ListRow
          icon="scale-outline"
          title="Bodyweight"
          trailing={
            bodyweightKg === null ? undefined : `${formatWeight(bodyweightKg, unit)} ${unit}`
          }
          chevron
          onPress={() => router.push('/bodyweight')}
        />
      </RowGroup>
      <SectionHeading title="Privacy" />
      <RowGroup>
        <SwitchRow
          icon="lock-closed-outline"
          title="Followers only"
          subtitle="You approve each follower, and stay off the leaderboard"
          value={privacy === 'followers'}
          onChange={(isOn) => changePrivacy(isOn ? 'followers' : 'public')}
        />
        <ListRow
          icon="ban-outline"
          title="Blocked lifters"
          chevron
          onPress={() => router.push('/blocked')}
        />
      </RowGroup>
    </>
  );
}
