import { subscriptionApi } from '@social-gym/domain/subscription';
import { DAY_MS } from '@social-gym/domain/time';

import { newDevice, restartDevice } from '@/testing/device';
import { FakeServer, refusal } from '@/testing/fake-server';

import { billing } from './billing';
import { currentRefusal, useAccount } from './me';

function deviceWithNoPlan() {
  const server = new FakeServer();
  server.me.subscription = null;
  server.on(subscriptionApi.startTrial, ({ body: { plan } }) => {
    if (server.me.subscription) throw refusal(409, 'trial_used');
    const expiresAt = new Date(Date.now() + 7 * DAY_MS).toISOString();
    return (server.me.subscription = { status: 'trial', plan, expiresAt });
  });
  return newDevice(server);
}

test('a trial is kept on the device, and ends by its clock with no network', async () => {
  const server = await deviceWithNoPlan();
  await billing.startTrial('annual');
  await useAccount.saved();
  server.fateOf = () => 'unreachable';
  await restartDevice();
  expect(await billing.getStatus()).toMatchObject({ status: 'trial', plan: 'annual' });

  jest.useFakeTimers({ now: Date.now() + 7 * DAY_MS });
  const later = [billing.getStatus(), currentRefusal('subscriber')];
  jest.useRealTimers();
  expect(await Promise.all(later)).toMatchObject([{ status: 'expired' }, 'subscription_expired']);
});

test('each failure has its code, and grants nothing', async () => {
  const server = await deviceWithNoPlan();
  server.on(subscriptionApi.purchase, () => {
    throw refusal(503, 'unavailable');
  });
  await expect(billing.restore()).rejects.toMatchObject({ code: 'nothing_to_restore' });
  await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'declined' });
  server.fateOf = () => 'unreachable';
  await expect(billing.startTrial('monthly')).rejects.toMatchObject({ code: 'offline' });

  expect(await billing.getStatus()).toBeNull();
});

test('a trial whose reply was lost is found on the next try', async () => {
  const server = await deviceWithNoPlan();
  server.fateOf = () => 'reply-lost';
  await expect(billing.startTrial('monthly')).rejects.toMatchObject({ code: 'offline' });
  server.fateOf = () => 'delivered';

  await expect(billing.startTrial('monthly')).rejects.toMatchObject({ code: 'trial_used' });
  expect(currentRefusal('subscriber')).toBeNull();
});
