import type { LifterCard } from '@social-gym/domain/lifter';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Avatar, ListRow } from '@/components/ui';

interface LifterRowProps {
  lifter: LifterCard;
  /** In place of the handle. */
  subtitle?: string;
  trailing?: ReactNode;
  /** A control of its own. */
  action?: ReactNode;
  /** By default the row opens the profile. Null makes it plain. */
  onPress?: (() => void) | null;
}

export function LifterRow({ lifter, subtitle, onPress, ...ends }: LifterRowProps): ReactElement {
  const openProfile = (): void => router.push(`/lifters/${lifter.id}`);
  return (
    <ListRow
      leading={<Avatar name={lifter.displayName} uri={lifter.avatarUrl} />}
      title={lifter.displayName}
      subtitle={subtitle ?? `@${lifter.handle}`}
      onPress={onPress === null ? undefined : (onPress ?? openProfile)}
      {...ends}
    />
  );
}
