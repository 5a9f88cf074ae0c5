import { z } from 'zod';

import { endpoint, idParams, pageOf, pageQuery } from '../api';
import { lifterCardSchema } from '../lifter';
import { reportTargetFields, type ReportType } from './reports';

const decisionSchema = z.enum(
  ['hide', 'dismiss', 'approve', 'strike', 'ban'],
  'decision must be hide, dismiss, approve, strike or ban.',
);
export type Decision = z.output<typeof decisionSchema>;

/** What a moderator may do about a target. Dismissing a held lift would leave it held for good. */
export function decisionsOn(subject: {
  targetType: ReportType;
  held: boolean;
  bannable: boolean;
}): Decision[] {
  const decisions: Decision[] = [subject.held ? 'approve' : 'dismiss'];
  if (subject.targetType === 'lift') decisions.push('strike');
  else if (subject.targetType !== 'user') decisions.push('hide');
  return subject.bannable ? [...decisions, 'ban'] : decisions;
}

/** Reported content as a moderator is shown it. With a video, the picture is its poster. */
const previewSchema = z.object({
  text: z.string(),
  imageUrl: z.string().nullish(),
  videoUrl: z.string().nullish(),
});
export type Preview = z.output<typeof previewSchema>;

const subjectSchema = z.object({
  ...reportTargetFields,
  /** Null for what is built in. */
  owner: lifterCardSchema.nullable(),
  /** Null once the content is deleted. */
  preview: previewSchema.nullable(),
});
export type Subject = z.output<typeof subjectSchema>;

/** All the open reports on one target. */
const caseSchema = subjectSchema.extend({
  reportCount: z.number(),
  /** The most frequent first. */
  reasons: z.array(z.object({ reason: z.string(), count: z.number() })),
  /** A lift that stays off the leaderboard until it is approved. */
  held: z.boolean(),
  openedAt: z.string(),
  decisions: z.array(decisionSchema),
});
export type Case = z.output<typeof caseSchema>;

/** Handles are null for moderators whose account has gone. */
const logEntrySchema = subjectSchema.extend({
  id: z.string(),
  decision: decisionSchema,
  moderatorHandle: z.string().nullable(),
  createdAt: z.string(),
  undoneAt: z.string().nullable(),
  undoneByHandle: z.string().nullable(),
});
export type LogEntry = z.output<typeof logEntrySchema>;

export const moderationApi = {
  queue: endpoint({
    method: 'GET',
    path: '/moderation/queue',
    summary: 'Open reports grouped by target, the longest waiting first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(caseSchema),
  }),
  log: endpoint({
    method: 'GET',
    path: '/moderation/actions',
    summary: 'What moderators did, newest first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(logEntrySchema),
  }),
  decide: endpoint({
    method: 'PUT',
    path: '/moderation/actions/:id',
    summary: 'Close the open reports on a target with a decision. A repeat changes nothing',
    access: 'moderator',
    params: idParams,
    body: z.object({ ...reportTargetFields, decision: decisionSchema }),
  }),
  undo: endpoint({
    method: 'POST',
    path: '/moderation/actions/:id/undo',
    summary: 'Reverse a decision and open its reports again',
    access: 'moderator',
    params: idParams,
  }),
};
