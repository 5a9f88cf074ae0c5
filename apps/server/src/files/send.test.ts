import Fastify from 'fastify';
import { expect, test } from 'vitest';

import { scratchDirectory, scratchFile } from '../testing/scratch';
import { sendStoredFile } from './send';
import { openFileStore } from './store';

async function request(headers = {}, method: 'GET' | 'HEAD' = 'GET', key = 'digits') {
  const store = openFileStore({ directory: scratchDirectory() });
  await store.putFile('digits', await scratchFile('0123456789'));
  const file = { key, contentType: 'video/mp4', cacheControl: 'private, max-age=60' };
  return Fastify()
    .get('/', (request, reply) => sendStoredFile(request, reply, store, file))
    .inject({ method, url: '/', headers });
}

test.each([
  ['GET', '0123456789'],
  ['HEAD', ''],
] as const)('%s describes the whole file', async (method, body) => {
  const response = await request({}, method);
  expect([response.statusCode, response.body]).toEqual([200, body]);
  expect(response.headers).toMatchObject({
    'content-length': '10',
    'content-type': 'video/mp4',
    'cache-control': 'private, max-age=60',
    'accept-ranges': 'bytes',
  });
});

test.each([
  ['bytes=0-0', '0', 'bytes 0-0/10'],
  ['bytes=7-', '789', 'bytes 7-9/10'],
  ['bytes=8-99999999999999999999', '89', 'bytes 8-9/10'],
  ['bytes=-2', '89', 'bytes 8-9/10'],
])('%s gives that part', async (range, body, contentRange) => {
  const { statusCode, headers, body: sent } = await request({ range });
  expect([statusCode, sent, headers['content-range']]).toEqual([206, body, contentRange]);
});

test.each(['bytes=10-', 'bytes=5-2', 'bytes=-0'])('%s cannot be satisfied', async (range) => {
  const { statusCode, headers } = await request({ range });
  expect([statusCode, headers['content-range']]).toEqual([416, 'bytes */10']);
});

test.each(['bytes=-', 'rows=1-2', 'bytes=0-1,4-5', 'bytes=-99'])(
  '%s gives the whole file',
  async (range) => {
    expect((await request({ range })).statusCode).toBe(200);
  },
);

test('the ETag spares a download and guards a resumed one', async () => {
  const { etag } = (await request()).headers;
  expect((await request({ 'if-none-match': `"other", W/${etag}` })).statusCode).toBe(304);
  expect((await request({ range: 'bytes=5-', 'if-range': etag })).statusCode).toBe(206);
  expect((await request({ range: 'bytes=5-', 'if-range': '"other"' })).statusCode).toBe(200);
});

test('a missing file is a 404 that is not cached', async () => {
  const { statusCode, headers } = await request({}, 'GET', 'gone');
  expect([statusCode, headers['cache-control']]).toEqual([404, undefined]);
});
