import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

export type NewPath = (name: string) => string;

/** Gives the work unique paths in a directory, and removes those files if the work fails. */
export async function withOutputFiles<T>(
  directory: string,
  work: (newPath: NewPath) => Promise<T>,
): Promise<T> {
  await mkdir(directory, { recursive: true });
  const paths: string[] = [];
  try {
    return await work((name) => {
      const path = join(directory, `${randomUUID()}-${name}`);
      paths.push(path);
      return path;
    });
  } catch (error) {
    await Promise.all(paths.map((path) => rm(path, { force: true })));
    throw error;
  }
}
