import { meApi } from '@social-gym/domain/account';
import { DAY_MS } from '@social-gym/domain/time';
import { expect, test } from 'vitest';

import { useTestServer } from '../../testing/use-test-server';
import { weighInsOf } from '../bodyweight/bodyweight.service';

const server = useTestServer();

test('a handle ignores letter case and outer spaces', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  expect((await first.call(meApi.patch, { body: { handle: ' Iron_Ox ' } })).handle).toBe('iron_ox');
  expect(await second.refusal(meApi.patch, { body: { handle: 'IRON_OX' } })).toMatchObject({
    status: 409,
    field: 'handle',
  });
});

test.each([
  ['handle', 'ab'],
  ['handle', 'a b c'],
  ['displayName', '  a  '],
  ['displayName', 'a\0b'],
  ['birthDate', '2001-02-29'],
  ['birthDate', '2999-01-01'],
  ['birthDate', '1900-01-01'],
  ['bodyweightKg', 19.99],
  ['timeZone', 'Mars/Olympus'],
  ['gender', null],
])('%s %j is refused by name', async (field, value) => {
  const lifter = await server.signUp();
  expect(await lifter.refusal(meApi.patch, { body: { [field]: value } })).toMatchObject({
    status: 400,
    field,
  });
});

test('the 13th birthday counts in the lifter’s own zone', async () => {
  server.clock.set('2027-03-01T02:00:00Z');
  const birthDate = '2014-03-01';
  await expect(server.signUp({ birthDate, timeZone: 'America/New_York' })).rejects.toThrow(
    'at least 13',
  );
  await server.signUp({ birthDate, timeZone: 'Europe/Paris' });
});

test('an account under 18 starts followers-only, and may go public', async () => {
  server.clock.set('2027-03-01T12:00:00Z');
  const [minor, adult] = [
    await server.signUp({ birthDate: '2009-03-02' }),
    await server.signUp({ birthDate: '2009-03-01' }),
  ];
  expect((await minor.call(meApi.get)).privacy).toBe('followers');
  expect((await adult.call(meApi.get)).privacy).toBe('public');

  await minor.call(meApi.patch, { body: { privacy: 'public' } });
  expect((await minor.call(meApi.patch, { body: { birthDate: '2009-03-03' } })).privacy).toBe(
    'public',
  );
  expect((await adult.call(meApi.patch, { body: { birthDate: '2009-03-03' } })).privacy).toBe(
    'followers',
  );
});

test('born 1999-03-01 stays 1 March in New York', async () => {
  const lifter = await server.signUp({ birthDate: '1999-03-01', timeZone: 'America/New_York' });
  expect((await lifter.call(meApi.get)).birthDate).toBe('1999-03-01');
});

test('editing the profile does not renew the bodyweight, but confirming it does', async () => {
  server.clock.set('2027-01-10T12:00:00Z');
  const lifter = await server.signUp();
  const dates = async () =>
    (await weighInsOf(server.context.db, lifter.id)).map(({ date }) => date);
  server.clock.set('2027-02-10T12:00:00Z');

  const body = { ...(await lifter.call(meApi.get)), displayName: 'Renamed' };
  expect((await lifter.fetch(meApi.putProfile, { body })).status).toBe(200);
  await lifter.call(meApi.patch, { body: { unit: 'lb' } });
  expect(await dates()).toEqual(['2027-01-10']);

  await lifter.call(meApi.patch, { body: { bodyweightKg: 82 } });
  expect(await dates()).toEqual(['2027-01-10', '2027-02-10']);
});

test('a lapsed lifter may only go followers-only and change unit and time zone', async () => {
  const lifter = await server.signUp({ subscription: 'trial' });
  server.clock.advance(8 * DAY_MS);
  const allowed = { privacy: 'followers', unit: 'lb', timeZone: 'Asia/Tokyo' } as const;
  const me = await lifter.call(meApi.patch, { body: allowed });
  expect(me).toMatchObject(allowed);

  const changes = [
    { privacy: 'public' },
    { handle: 'renamed' },
    { displayName: 'Renamed' },
    { gender: 'female' },
    { birthDate: '1980-01-01' },
    { bodyweightKg: 82 },
  ];
  for (const body of changes) {
    expect((await lifter.refusal(meApi.patch, { body })).code).toBe('subscription_expired');
  }
  expect(
    (await lifter.refusal(meApi.putProfile, { body: { ...me, handle: 'renamed' } })).code,
  ).toBe('subscription_expired');
});
