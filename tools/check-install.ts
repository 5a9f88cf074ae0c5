// Installs the package outside the checkout, from `npm pack` and from a git URL, and serves it.
// `tsx tools/check-install.ts [pack] [git]`. The git URL gives the last commit, not the work tree.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { GENRES, musicApi } from '@social-gym/domain/music';

import { postMedia, statusOf } from '../apps/server/src/testing/posts';
import { register, startServerProcess } from '../apps/server/src/testing/server-process';

const root = fileURLToPath(new URL('..', import.meta.url));
const WANTED = /^(package\.json|[A-Z]+(\.md)?|apps\/(server\/(dist|assets)|mobile\/dist)\/.+)$/;
const JUNK = /(^|\/)\.|\.(map|tsx?|log)$/;

function npm(cwd: string, ...args: string[]): string {
  return execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

const sources: Record<string, (folder: string) => string> = {
  pack: (folder) =>
    join(folder, npm(root, 'pack', '--silent', '--pack-destination', folder).trim()),
  git: () => `git+${pathToFileURL(root).href}`,
};

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name).slice(folder.length + 1))
    .filter((path) => !path.startsWith('node_modules/'));
}

async function expectServed(url: string, files: string[]): Promise<void> {
  assert.match(await (await fetch(`${url}/leaderboard`)).text(), /<script src="\/_expo\//);
  const appFiles = files.flatMap((path) => path.match(/^apps\/mobile\/dist(.+)/)?.[1] ?? []);
  assert.ok(['/sw.js', '.ttf'].every((end) => appFiles.some((path) => path.endsWith(end))));
  for (const path of appFiles) assert.equal(await statusOf(url + path), 200, path);

  const lifter = await register(url);
  assert.equal(await statusOf((await postMedia(lifter)).thumbUrl), 200);
  const { items: tracks } = await lifter.call(musicApi.list, { query: {} });
  assert.deepEqual(new Set(tracks.map(({ genre }) => genre)), new Set(GENRES));
  for (const link of tracks.flatMap(({ audioUrl, artUrl }) => [audioUrl, artUrl])) {
    assert.equal(await statusOf(link), 200, link);
  }
}

async function check(source: (folder: string) => string, folder: string): Promise<number> {
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', '--loglevel=error', source(folder));
  const files = filesIn(join(folder, 'node_modules/social-gym'));
  assert.deepEqual(
    files.filter((path) => !WANTED.test(path) || JUNK.test(path)),
    [],
  );

  const command = join(folder, 'node_modules/.bin/social-gym');
  const server = await startServerProcess({ DATA_DIR: join(folder, 'data') }, command);
  await expectServed(server.url, files).finally(() => server.stop());
  assert.equal(await server.exited, 0);
  return files.length;
}

for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(sources)) {
  const source = sources[name];
  assert.ok(source, `Choose from: ${Object.keys(sources).join(', ')}.`);
  const folder = mkdtempSync(join(tmpdir(), 'social-gym-install-'));
  const count = await check(source, folder).finally(() => rmSync(folder, { recursive: true }));
  console.log(`Installed from ${name} (${count} files) and served.`);
}
