import { meApi } from '@social-gym/domain/account';

import { useAccount } from '@/store/me';
import { newDevice } from '@/testing/device';
import { FakeServer } from '@/testing/fake-server';

import { syncNow } from './lifecycle';
import { deviceTimeZone } from './time-zone';

test('the profile takes the device’s time zone, and nothing is sent while they agree', async () => {
  const server = new FakeServer();
  server.me.timeZone = 'Antarctica/Troll';
  server.on(meApi.patch, ({ body }) => Object.assign(server.me, body));
  await newDevice(server);
  expect(useAccount.getState().me?.timeZone).toBe(deviceTimeZone());

  server.calls.length = 0;
  await syncNow();
  expect(server.calls).not.toContain('PATCH /me');
});
