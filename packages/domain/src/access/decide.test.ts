import { expect, test } from 'vitest';

import type { SubscriptionStatus } from '../subscription';
import { DAY_MS } from '../time';
import { refusalFor, type Access, type Standing } from './decide';

const now = new Date('2027-01-10T12:00:00Z');
const levels: Access[] = ['public', 'account', 'member', 'subscriber', 'moderator'];
const lifter: Standing = { handle: 'lifter', role: 'lifter', banned: false, subscription: null };

function ended(status: SubscriptionStatus, msAgo: number): Standing {
  const expiresAt = new Date(now.getTime() - msAgo).toISOString();
  return { ...lifter, subscription: { status, plan: 'monthly', expiresAt } };
}

const entitled = [null, null, null, null, 'moderators_only'];
const lapsed = [null, null, null, 'subscription_expired', 'moderators_only'];

test.each<[string, Standing | null, (string | null)[]]>([
  ['a stranger', null, [null, ...Array(4).fill('unauthenticated')]],
  [
    'no profile yet',
    { ...lifter, handle: null },
    [null, null, ...Array(3).fill('profile_required')],
  ],
  [
    'a banned moderator',
    { ...lifter, role: 'moderator', banned: true },
    [null, null, ...Array(3).fill('banned')],
  ],
  ['a moderator with no plan', { ...lifter, role: 'moderator' }, Array(5).fill(null)],
  ['no trial yet', lifter, lapsed],
  ['the last moment of a trial', ended('trial', -1), entitled],
  ['the end of a trial', ended('trial', 0), lapsed],
  ['the last moment of grace', ended('active', 3 * DAY_MS - 1), entitled],
  ['the end of grace', ended('active', 3 * DAY_MS), lapsed],
  ['grace that ran out in the cache', ended('grace', 3 * DAY_MS), lapsed],
  ['expired, on a device whose clock is behind', ended('expired', -DAY_MS), lapsed],
])('%s', (_who, standing, refusals) => {
  expect(levels.map((level) => refusalFor(level, standing, now))).toEqual(refusals);
});
