import { z } from 'zod';

import { endpoint, textSchema } from '../api';

const reportTypeSchema = z.enum(
  ['post', 'comment', 'template', 'user', 'lift'],
  'targetType must be post, comment, template, user or lift.',
);
export type ReportType = z.output<typeof reportTypeSchema>;

export interface ReportTarget {
  type: ReportType;
  id: string;
}

const TARGET_ID_RULE = 'targetId must be 1–200 letters, digits, or any of _ - : . /';

/** Wider than an id, since a lift is named by several. */
export const reportTargetFields = {
  targetType: reportTypeSchema,
  targetId: z.string(TARGET_ID_RULE).regex(/^[\w:./-]{1,200}$/, TARGET_ID_RULE),
};

export const reportApi = {
  post: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report something to the moderators. A repeat changes nothing',
    access: 'subscriber',
    body: z.object({ ...reportTargetFields, reason: textSchema('The reason', 300, 1) }),
  }),
};
