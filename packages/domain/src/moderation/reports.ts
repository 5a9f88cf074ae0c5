import { z } from 'zod';

import { endpoint, idSchema, textSchema } from '../api';

const reportTypeSchema = z.enum(
  ['post', 'comment', 'template', 'user', 'lift'],
  'targetType must be post, comment, template, user or lift.',
);
export type ReportType = z.output<typeof reportTypeSchema>;

export interface ReportTarget {
  type: ReportType;
  id: string;
}

export const reportTargetFields = { targetType: reportTypeSchema, targetId: idSchema };

export const reportApi = {
  post: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report something to the moderators. A repeat changes nothing',
    access: 'subscriber',
    body: z.object({ ...reportTargetFields, reason: textSchema('The reason', 300, 1) }),
  }),
};
