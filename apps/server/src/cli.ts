#!/usr/bin/env node
import { Command } from 'commander';

import { readSettings } from './config/settings';
import { openContext, requireDatabase } from './context';
import { addDemoCommand } from './demo/demo.command';
import type { WithContext } from './feature';
import { features } from './modules';
import { serve } from './processes';
import { version } from './version';

const withContext: WithContext = async (work) => {
  const settings = readSettings(process.env);
  requireDatabase(settings);
  const context = await openContext(settings, features);
  try {
    await work(context);
  } finally {
    await context.database.close();
  }
};

const program = new Command('social-gym').version(version);
program
  .command('serve')
  .description('serve the API and the browser app')
  .action(() => serve(readSettings(process.env), features));
addDemoCommand(program);
for (const feature of features) feature.commands?.(program, withContext);

try {
  await program.parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
