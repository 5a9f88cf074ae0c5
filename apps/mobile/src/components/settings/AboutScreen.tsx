import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { QueryView } from '@/components/common/QueryView';
import {
  Card,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
  Text,
  type IconName,
} from '@/components/ui';
import { useAbout } from '@/data/about';

type Point = { icon: IconName; title: string; subtitle: string };

const WHO_SEES: Point[] = [
  {
    icon: 'person-circle-outline',
    title: 'Any lifter',
    subtitle:
      'Your handle, name and avatar, the comments you write and the templates you make public.',
  },
  {
    icon: 'earth-outline',
    title: 'Any lifter, if you are public',
    subtitle:
      'Your stats, records, shared workouts, Wall posts and ranks. The leaderboard’s filters show your age band, gender and weight class.',
  },
  {
    icon: 'people-outline',
    title: 'Your followers, if you are followers-only',
    subtitle:
      'Your stats, records, shared workouts and Wall posts. You approve each follower and have no rank.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'No other lifter',
    subtitle:
      'Your e-mail, birth date, exact bodyweight, notes, subscription and unshared workouts. Lifts in those workouts still count for records and rank.',
  },
];

const RULES: Point[] = [
  {
    icon: 'barbell-outline',
    title: 'Log what you lifted',
    subtitle: 'Lifts are self-reported. Moderators strike false ones from the leaderboard.',
  },
  {
    icon: 'heart-outline',
    title: 'Respect every lifter',
    subtitle: 'No harassment, hate, threats or body-shaming.',
  },
  {
    icon: 'images-outline',
    title: 'Post what is yours',
    subtitle: 'Ask before you film others. No nudity, spam or selling of drugs.',
  },
  {
    icon: 'flag-outline',
    title: 'Report and block',
    subtitle: 'Moderators review each report. They can hide content and ban accounts.',
  },
];

function Points({ title, points }: { title: string; points: Point[] }): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {points.map((point) => (
          <ListRow key={point.title} {...point} />
        ))}
      </RowGroup>
    </>
  );
}

export function AboutScreen(): ReactElement {
  const about = useAbout();
  return (
    <Screen title="About" subtitle={`Social Gym ${Constants.expoConfig?.version}`} onBack={goBack}>
      <Points title="Who sees what" points={WHO_SEES} />
      <Points title="Community rules" points={RULES} />
      <SectionHeading title="Who runs this server" />
      <QueryView query={about}>
        {({ contact, version }) => (
          <Card>
            <Text selectable>{contact ?? 'The operator has given no contact details.'}</Text>
            <Text variant="caption" tone="muted">{`Server version ${version}`}</Text>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
