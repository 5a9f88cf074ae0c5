import { spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';

const KEPT_OUTPUT_CHARS = 200_000;

/** Resolves with what ffmpeg printed. Settles only once the process has gone, also when aborted. */
export function runFfmpeg(args: string[], signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const child = spawn('ffmpeg', ['-nostdin', '-hide_banner', '-loglevel', 'error', ...args], {
      stdio: ['ignore', 'pipe', 'pipe'],
      signal,
      killSignal: 'SIGKILL',
    });
    let output = '';
    let failure: Error | undefined;
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output = (output + text).slice(-KEPT_OUTPUT_CHARS);
      });
    }
    child.on('spawn', () => yieldToRequests(child.pid));
    child.on('error', (error) => (failure = error));
    child.on('close', (status) => {
      // Some versions exit with 0 after failing to write the end of the file.
      if (output.includes('No space left on device')) {
        reject(Object.assign(new Error('ffmpeg ran out of disk space.'), { code: 'ENOSPC' }));
      } else if (failure || status !== 0) {
        reject(failure ?? new Error(`ffmpeg failed: ${output.slice(-1000).trim()}`));
      } else {
        resolve(output);
      }
    });
  });
}

function yieldToRequests(pid: number | undefined): void {
  try {
    if (pid) setPriority(pid, constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // It has finished already.
  }
}
