import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { serverRoot } from '../paths';

/** Runs `script` in a second process, with `./src/…` importable, until it prints something. */
export async function startProcess(script: string): Promise<ChildProcess> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', '--input-type=module', '--eval', `${script}; setInterval(() => {}, 1000)`],
    { cwd: serverRoot, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  await new Promise((resolve, reject) => {
    child.stdout.once('data', resolve);
    child.once('exit', (code) => reject(new Error(`The process ended early, with ${code}.`)));
  });
  return child;
}

/** Ends the process as a crash would, with no chance to clean up. */
export async function crash(child: ChildProcess): Promise<void> {
  if (child.kill('SIGKILL')) await once(child, 'exit');
}
