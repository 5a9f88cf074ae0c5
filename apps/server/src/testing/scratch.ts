import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** An empty directory that is removed when the running test ends. */
export function scratchDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'social-gym-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function scratchFile(content: Buffer | string): Promise<string> {
  const path = join(scratchDirectory(), randomUUID());
  await writeFile(path, content);
  return path;
}
