import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const appDirectory = fileURLToPath(new URL('../apps/mobile', import.meta.url));

/** Runs Expo's command line on the app, with no network, and returns what it printed. */
export function expo(args: string[], env: NodeJS.ProcessEnv = {}): string {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: appDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
