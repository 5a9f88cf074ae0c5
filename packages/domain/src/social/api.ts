import { z } from 'zod';

import { endpoint, idParams, pageOf, pageQuery, textSchema, userIdParams } from '../api';
import { personalRecordSchema } from '../history';
import { lifterCardSchema } from '../lifter';
import { followStatusSchema, lifterProfileSchema, sharedWorkoutSchema } from './schema';

const aboutLifter = { access: 'subscriber', params: userIdParams } as const;
const list = { method: 'GET', access: 'subscriber', query: pageQuery } as const;
const lifterList = { ...list, response: pageOf(lifterCardSchema) } as const;
const workoutList = { ...list, response: pageOf(sharedWorkoutSchema) } as const;

export const socialApi = {
  follow: endpoint({
    ...aboutLifter,
    method: 'PUT',
    path: '/follows/:userId',
    summary: 'Follow a lifter, or ask to if the account is followers-only',
    response: z.object({ status: followStatusSchema }),
  }),
  unfollow: endpoint({
    ...aboutLifter,
    method: 'DELETE',
    path: '/follows/:userId',
    summary: 'Stop following, or withdraw a request',
  }),
  acceptFollower: endpoint({
    ...aboutLifter,
    method: 'PUT',
    path: '/followers/:userId',
    summary: 'Accept a follow request',
  }),
  removeFollower: endpoint({
    ...aboutLifter,
    method: 'DELETE',
    path: '/followers/:userId',
    summary: 'Remove a follower, or decline a request',
  }),
  block: endpoint({
    ...aboutLifter,
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block a lifter, which ends follows and hides everything both ways',
  }),
  unblock: endpoint({
    ...aboutLifter,
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Lift a block',
  }),

  blocked: endpoint({
    ...lifterList,
    path: '/blocks',
    summary: 'The lifters that the caller blocked',
  }),
  requests: endpoint({
    ...lifterList,
    path: '/me/follow-requests',
    summary: 'Who waits to be accepted as a follower',
  }),
  mutuals: endpoint({
    ...lifterList,
    path: '/me/mutuals',
    summary: 'Who follows the caller and is followed back',
  }),
  followers: endpoint({
    ...lifterList,
    ...aboutLifter,
    path: '/lifters/:userId/followers',
    summary: 'Who follows a lifter',
  }),
  following: endpoint({
    ...lifterList,
    ...aboutLifter,
    path: '/lifters/:userId/following',
    summary: 'Whom a lifter follows',
  }),
  search: endpoint({
    ...lifterList,
    path: '/lifters',
    summary: 'Lifters whose handle or display name starts with q',
    query: pageQuery.extend({ q: textSchema('A search', 40, 1) }),
  }),

  profile: endpoint({
    ...aboutLifter,
    method: 'GET',
    path: '/lifters/:userId',
    summary: "A lifter's profile",
    response: lifterProfileSchema,
  }),
  records: endpoint({
    ...list,
    ...aboutLifter,
    path: '/lifters/:userId/records',
    summary: "A lifter's current bests",
    // A record may come from an unshared workout, so neither its date nor its ids are given.
    response: pageOf(
      personalRecordSchema.pick({
        exerciseId: true,
        exerciseName: true,
        kind: true,
        value: true,
        weightKg: true,
      }),
    ),
  }),
  workouts: endpoint({
    ...workoutList,
    ...aboutLifter,
    path: '/lifters/:userId/workouts',
    summary: "A lifter's shared workouts, last shared first",
  }),
  feed: endpoint({
    ...workoutList,
    path: '/feed',
    summary: 'The shared workouts of followed lifters, last shared first',
  }),
  sharedWorkout: endpoint({
    method: 'GET',
    path: '/feed/:id',
    summary: 'One workout with its author, cheers and comment count',
    access: 'subscriber',
    params: idParams,
    response: sharedWorkoutSchema,
  }),
};
