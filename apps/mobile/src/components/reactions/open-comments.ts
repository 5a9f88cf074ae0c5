import type { ReactionTarget } from '@social-gym/domain/reactions';
import { router } from 'expo-router';

export function openComments({ type, id }: ReactionTarget): void {
  router.push(`/comments/${type}/${id}`);
}
