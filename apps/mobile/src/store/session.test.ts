import { meApi } from '@social-gym/domain/account';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { call } from '@/data/api';
import { offlineCache, queryClient } from '@/data/query-client';
import { http } from '@/data/transport';
import { keyValue } from '@/services/key-value';
import { shareFile } from '@/services/share-file';
import { confirmWeighIns } from '@/sync/bodyweights';
import { pullHistory } from '@/sync/pull';
import { newDevice } from '@/testing/device';

import { signIn, signOut } from './session';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

async function handOver(server) {
  await signOut();
  server.me = { ...server.me, id: 'lifter-00002', email: 'next@example.com' };
  await signIn({ accessToken: 'next', refreshToken: 'next' });
}

/** Holds back the reply to the next call, and resolves to the function that lets it through. */
function delayNextReply() {
  const answer = http.defaults.adapter;
  return new Promise((onHeld) => {
    http.defaults.adapter = async (config) => {
      http.defaults.adapter = answer;
      const response = await answer(config);
      await new Promise(onHeld);
      return response;
    };
  });
}

test('an answer that arrives after a change of account reaches neither the caller nor the cache', async () => {
  const server = await newDevice();
  const held = delayNextReply();
  const late = call(meApi.get);
  const read = { queryKey: ['late'], queryFn: () => late, persister: offlineCache.persisterFn };
  queryClient.fetchQuery(read).catch(() => {});
  const release = await held;

  await handOver(server);
  release();
  await expect(late).rejects.toMatchObject({ code: 'signed_out' });
  await pullHistory();
  expect((await keyValue.keys()).filter((key) => key.includes('late'))).toEqual([]);
});

test('a save that failed for one lifter does not stop the next one’s history', async () => {
  const server = await newDevice();
  jest.spyOn(keyValue, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
  await expect(confirmWeighIns([{ date: '2026-02-03', weightKg: 80 }])).rejects.toThrow('full');

  await handOver(server);
  await expect(pullHistory()).resolves.toBeUndefined();
});

test('erasing an account removes the export that it shared', async () => {
  await newDevice();
  await shareFile({ name: 'export.json', mimeType: 'application/json', text: '{}' });
  const [uri] = shareAsync.mock.lastCall;
  expect(new File(uri).exists).toBe(true);
  await signOut({ erase: true });
  expect(new File(uri).exists).toBe(false);
});
