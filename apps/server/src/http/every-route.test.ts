import { meApi } from '@social-gym/domain/account';
import { errorSchema } from '@social-gym/domain/api';
import { socialApi } from '@social-gym/domain/social';
import { nanoid } from 'nanoid';
import { beforeAll, describe, expect, test } from 'vitest';

import { execute, sql } from '../db/sql';
import { addBelongings, PRIVATE_TEXTS, SHARED_TEXTS, type Belongings } from '../testing/belongings';
import type { TestClient } from '../testing/client';
import { exampleOf, fieldsOf, operationsAt, withField } from '../testing/operations';
import type { Operation, Request } from '../testing/operations';
import { useTestServer } from '../testing/use-test-server';
import { writeCursor } from './cursor';

const SWEEP_MS = 600_000;
const LEVELS = ['public', 'account', 'member', 'subscriber', 'moderator'];

const server = useTestServer();
let operations: Operation[];
let belongings: Belongings;

beforeAll(async () => {
  operations = await operationsAt(server.url);
  belongings = await addBelongings(server);
});

async function answerOf(caller: TestClient, operation: Operation, request: Request) {
  const response = await caller.fetch(operation, request);
  return { status: response.status, text: await response.text() };
}

/** Each of the owner's ids in every id field, and in all but the path's, with each enum value. */
function requestsAboutOwner(operation: Operation) {
  const newId = nanoid();
  const requests = belongings.ids.flatMap((id) =>
    [() => id, (path) => (path === 'params.id' ? newId : id)].flatMap((idAt) =>
      [0, 1, 2, 3, 4].map((variant) => exampleOf(operation, { idAt, variant })),
    ),
  );
  return [...new Map(requests.map((request) => [JSON.stringify(request), request])).values()];
}

const textsIn = (answer: string, texts: object) =>
  Object.values(texts).filter((text) => answer.includes(JSON.stringify(text).slice(1, -1)));

/** All that one caller can read about what the owner has. */
async function viewOf(caller: TestClient) {
  const answers = [];
  for (const operation of operations.filter(({ method }) => method === 'GET')) {
    for (const request of requestsAboutOwner(operation)) {
      answers.push((await answerOf(caller, operation, request)).text);
    }
  }
  return answers.join('\n');
}

/** Every row that holds one of the owner's texts. */
async function ownersRows() {
  const { rows: tables } = await server.context.db.raw(
    `select tablename from pg_tables where schemaname = current_schema() and tablename <> 'users' order by 1`,
  );
  const all = [];
  for (const { tablename } of tables) {
    const { rows } = await server.context.db.raw(
      `select to_json(t)::text as line from ${tablename} t`,
    );
    all.push(...rows.map(({ line }) => line));
  }
  return all
    .filter((line) => textsIn(line, { ...PRIVATE_TEXTS, ...SHARED_TEXTS }).length > 0)
    .sort();
}

test('every route declares who may call it', () => {
  expect(operations.length).toBeGreaterThan(70);
  expect(operations.filter(({ access }) => !LEVELS.includes(access))).toEqual([]);
});

test(
  'the search for leaks would find them: the owner reads every text',
  async () => {
    const view = await viewOf(belongings.owner);
    for (const texts of [PRIVATE_TEXTS, SHARED_TEXTS]) {
      expect(textsIn(view, texts)).toEqual(Object.values(texts));
    }
  },
  SWEEP_MS,
);

async function changed(change) {
  const lifter = await server.signUp();
  await execute(server.context.db, sql`update users set ${change} where id = ${lifter.id}`);
  return lifter;
}

async function blocked() {
  const [lifter, { owner }] = [await server.signUp(), belongings];
  await lifter.call(socialApi.follow, { params: { userId: owner.id } });
  await owner.call(socialApi.block, { params: { userId: lifter.id } });
  return lifter;
}

describe.each([
  ['no token', 'public', 'public', async () => server.anonymous],
  ['a stranger to a followers-only lifter', 'subscriber', 'followers', () => server.signUp()],
  ['a blocked lifter', 'subscriber', 'public', blocked],
  [
    'a lapsed lifter',
    'member',
    'public',
    () => changed(sql`subscription_expires_at = '2020-01-01'`),
  ],
  ['a banned lifter', 'account', 'public', () => changed(sql`banned = true`)],
] as const)('%s', (_who, level, privacy, newCaller) => {
  test(
    'is kept to its level, learns and changes nothing of the owner, and gets no 500',
    async () => {
      await belongings.owner.call(meApi.patch, { body: { privacy } });
      const before = await ownersRows();
      const faults = [];

      for (const operation of operations) {
        // A new caller each time, since a route may sign out, subscribe or unblock.
        const caller = await newCaller();
        const isAllowed = LEVELS.indexOf(operation.access) <= LEVELS.indexOf(level);
        for (const request of requestsAboutOwner(operation).slice(0, isAllowed ? undefined : 1)) {
          const { status, text } = await answerOf(caller, operation, request);
          const leaks = textsIn(text, { ...PRIVATE_TEXTS, ...SHARED_TEXTS });
          if (status >= 500 || leaks.length > 0 || !(isAllowed || [401, 403].includes(status))) {
            faults.push(`${operation.summary} ${JSON.stringify(request)}: ${status} ${leaks}`);
          }
        }
      }
      expect(faults).toEqual([]);
      expect(await ownersRows()).toEqual(before);
    },
    SWEEP_MS,
  );
});

test(
  'a stranger to a public lifter reads what is shared and nothing private',
  async () => {
    await belongings.owner.call(meApi.patch, { body: { privacy: 'public' } });
    const view = await viewOf(await server.signUp());
    expect(textsIn(view, SHARED_TEXTS)).toEqual(Object.values(SHARED_TEXTS));
    expect(textsIn(view, PRIVATE_TEXTS)).toEqual([]);
  },
  SWEEP_MS,
);

const MALFORMED = [
  ...[undefined, null, true, [], [null], {}, { length: 1 }],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', 'a\0b', `'"\\%_ & | !(:*`, 'constructor', 'é'.repeat(90), 'x'.repeat(5000)],
  ...['0000-00-00', '2026-02-30', '2999-12-31', '2999-12-31T23:59:59-23:59'],
];
const KEY_PARTS = ['a\0b', 'well-formed', '2026-02-03T18:00:00Z', '2026-02-30', 2 ** 52, 0.5, null];
const CURSORS = [
  ...KEY_PARTS,
  ...KEY_PARTS.flatMap((one) => [
    [one],
    [one, 'well-formed'],
    [one, 1],
    [1, one],
    ['well-formed', one],
  ]),
  ...KEY_PARTS.flatMap((one) => [
    [one, one, 'well-formed'],
    [1, one, 'well-formed'],
  ]),
].map(writeCursor);

test(
  'a malformed field in any route gets an answer or a refusal, never a 500',
  async () => {
    const { owner } = belongings;
    await execute(
      server.context.db,
      sql`update users set role = 'moderator' where id = ${owner.id}`,
    );
    const faults = [];
    const unreached = [];

    for (const operation of operations) {
      const fields = fieldsOf(operation.request).filter(
        (path) => path.length > 1 || path[0] === 'body',
      );
      if (fields.length === 0) continue;
      // Starting from a request that succeeds, a malformed field gets as far as any can.
      let base = exampleOf(operation, { idAt: () => nanoid(), variant: 0 });
      const statuses = [];
      for (const request of [base, ...requestsAboutOwner(operation)]) {
        statuses.push((await answerOf(owner, operation, request)).status);
        if (statuses.at(-1) >= 300) continue;
        base = request;
        break;
      }
      if (statuses.every((status) => status === 400)) unreached.push(operation.summary);

      for (const path of fields) {
        const halfPair = path[0] === 'body' ? ['\ud800'] : [];
        const values = path.at(-1) === 'cursor' ? CURSORS : [...MALFORMED, ...halfPair];
        await Promise.all(
          values.map(async (value) => {
            const { status, text } = await answerOf(owner, operation, withField(base, path, value));
            const isOurs = status < 400 || errorSchema.safeParse(JSON.parse(text)).success;
            if (status < 500 && isOurs) return;
            const shown = path.at(-1) === 'cursor' ? atob(value) : JSON.stringify(value);
            faults.push(`${operation.summary} ${path.join('.')}=${shown?.slice(0, 60)}: ${status}`);
          }),
        );
      }
    }
    expect(faults).toEqual([]);
    // Only a mailed link gets further there.
    expect(unreached).toEqual(['POST /auth/reset-password']);
    expect(await owner.call(meApi.get)).toMatchObject({ banned: false });
  },
  SWEEP_MS,
);

test('a body that is not JSON at all is refused by every route that reads one', async () => {
  const lifter = await server.signUp({ role: 'moderator' });
  const faults = [];
  for (const { method, path, request, upload } of operations.filter(
    ({ method }) => method !== 'GET',
  )) {
    if (!request.properties.body && !upload) continue;
    for (const [type, body] of [
      ['application/json', '{"a":'],
      ['application/json', '{"__proto__": {"role": "moderator"}}'],
      ['application/json', new Uint8Array([0xff, 0xfe, 0])],
      ['application/xml', '<a/>'],
      ['text/plain', 'text'],
      ['multipart/form-data', 'no boundary'],
      [
        'multipart/form-data; boundary=x',
        '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
      ],
    ] as const) {
      const response = await fetch(`${server.url}/api${path.replace(/:\w+/g, 'well-formed')}`, {
        method,
        headers: { authorization: `Bearer ${lifter.accessToken()}`, 'content-type': type },
        body,
      });
      const isOurs = errorSchema.safeParse(await response.json()).success;
      if (response.status >= 500 || !isOurs)
        faults.push(`${method} ${path} ${type}: ${response.status}`);
    }
  }
  expect(faults).toEqual([]);
});
