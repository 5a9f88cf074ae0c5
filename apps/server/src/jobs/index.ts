export { createJobQueue, type JobQueue } from './queue';
export type { Job } from './runner';
