import { bodyweightStaleOn } from '@social-gym/domain/leaderboard';
import { daysBetween } from '@social-gym/domain/time';
import { useState, type ReactElement } from 'react';

import { BodyweightSheet } from '@/components/bodyweight/BodyweightSheet';
import { today } from '@/components/common/dates';
import { Banner } from '@/components/ui';
import { useMe, useRefusal } from '@/store/me';
import { useBodyweights } from '@/sync/bodyweights';

const NOTICE_DAYS = 14;

/** Asks a lifter who can be ranked for a weigh-in, in the two weeks before the last one goes stale. */
export function BodyweightReminder(): ReactElement | null {
  const { privacy } = useMe();
  const isLapsed = useRefusal('subscriber') !== null;
  const weighedOn = useBodyweights((log) => log.at(-1)?.date);
  const [isWeighing, setWeighing] = useState(false);
  const daysLeft = weighedOn ? daysBetween(today(), bodyweightStaleOn(weighedOn)) : 0;
  if (privacy !== 'public' || isLapsed || daysLeft < 1 || daysLeft > NOTICE_DAYS) return null;
  const when = daysLeft === 1 ? 'today' : `within ${daysLeft} days`;
  return (
    <>
      <Banner
        icon="scale-outline"
        message={`Confirm your bodyweight ${when} to stay ranked.`}
        action={{ label: 'Weigh in', onPress: () => setWeighing(true) }}
      />
      <BodyweightSheet visible={isWeighing} onClose={() => setWeighing(false)} />
    </>
  );
}
