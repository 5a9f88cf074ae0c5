import type { WallScope } from '@social-gym/domain/wall';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

import { startPost } from './composition';

const STATES: Record<WallScope, ComponentProps<typeof EmptyState>> = {
  everyone: {
    icon: 'images-outline',
    title: 'Nothing on the Wall yet',
    message: 'Share a photo or a video from the gym.',
    action: { label: 'Add the first post', onPress: () => startPost() },
  },
  following: {
    icon: 'people-outline',
    title: 'No posts from lifters you follow',
    message: 'Their photos and videos will show here.',
    action: { label: 'Find lifters', onPress: () => router.push('/search') },
  },
  lifts: {
    icon: 'trophy-outline',
    title: 'No tagged lifts yet',
    message: 'Tag a post with one of your sets to show the numbers with it.',
    action: { label: 'Share a lift', onPress: () => startPost() },
  },
};

export function WallEmpty({ scope }: { scope: WallScope }): ReactElement {
  return <EmptyState {...STATES[scope]} />;
}
