import type { LifterProfile } from '@social-gym/domain/social';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { blockLifter } from '@/components/lifters/block';
import { reportContent } from '@/components/moderation/report';
import { choose, IconButton } from '@/components/ui';
import { forgetAnswers } from '@/data/query-client';

async function openMenu(profile: LifterProfile): Promise<void> {
  const choice = await choose({
    title: `@${profile.handle}`,
    options: [
      { value: 'report', label: 'Report', icon: 'flag-outline' },
      { value: 'block', label: 'Block', icon: 'ban-outline', destructive: true },
    ],
  });
  if (choice === 'block' && (await blockLifter(profile))) goBack();
  if (choice === 'report' && (await reportContent({ type: 'user', id: profile.id }))) {
    goBack();
    await forgetAnswers();
  }
}

export function LifterMenu({ profile }: { profile: LifterProfile }): ReactElement {
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Report or block"
      variant="outlined"
      onPress={() => openMenu(profile)}
    />
  );
}
