import { Command } from 'commander';
import { vi } from 'vitest';

import type { Context } from '../context';

/** Runs one of the operator's commands against a test server, and returns what it printed. */
export async function runCommand(context: Context, ...args: string[]): Promise<string> {
  const program = new Command().exitOverride().configureOutput({ writeErr() {} });
  for (const feature of context.features) feature.commands?.(program, (work) => work(context));
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  try {
    await program.parseAsync(args, { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}
