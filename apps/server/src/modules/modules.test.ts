import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';

import { expect, test } from 'vitest';

const root = import.meta.dirname;

function importsByModule() {
  const graph = new Map<string, Set<string>>();
  const files = readdirSync(root, { recursive: true, encoding: 'utf8' });
  for (const file of files.filter((name) => name.includes(sep) && /(?<!\.test)\.ts$/.test(name))) {
    const from = file.split(sep)[0]!;
    const source = readFileSync(join(root, file), 'utf8');
    for (const [, path] of source.matchAll(/^import (?!type )[^;]*? from '(\.\.[^']+)'/gm)) {
      const to = relative(root, join(root, dirname(file), path!)).split(sep)[0]!;
      if (to !== from && to !== '..') graph.set(from, (graph.get(from) ?? new Set()).add(to));
    }
  }
  return graph;
}

test('modules call each other without circles', () => {
  const graph = importsByModule();
  const circlesFrom = (path: string[]): string[] =>
    [...(graph.get(path.at(-1)!) ?? [])].flatMap((next) =>
      path.includes(next) ? [[...path, next].join(' → ')] : circlesFrom([...path, next]),
    );

  expect(graph.size).toBeGreaterThan(0);
  expect([...graph.keys()].flatMap((name) => circlesFrom([name]))).toEqual([]);
});
