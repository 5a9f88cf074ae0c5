import { randomUUID } from 'node:crypto';

import { exerciseApi } from '@social-gym/domain/history';
import { messageApi } from '@social-gym/domain/message';
import { socialApi } from '@social-gym/domain/social';
import { templateApi } from '@social-gym/domain/template';

import { followEachOther, putTemplate } from '../apps/server/src/testing/templates';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { expect, expectAccessible, test } from './support/fixtures';
import { goOffline } from './support/session';

test('check 9: a template sent by DM is saved and appears under Mine', async ({
  server,
  openApp,
}) => {
  const sender = await server.signUp({ displayName: 'Sending lifter' });
  const recipient = await server.signUp({ displayName: 'Receiving lifter' });
  await followEachOther(sender, recipient);
  const { id: exerciseId } = await sender.call(exerciseApi.put, {
    params: { id: randomUUID() },
    body: { name: 'Sandbag carry', muscleGroup: 'core', equipment: 'other' },
  });
  await putTemplate(sender, {
    name: 'Odd objects',
    items: [{ exerciseId, sets: 4, reps: 6, restSec: 60 }],
  });
  const [sending, receiving] = [
    await openApp(sender, '/templates'),
    await openApp(recipient, '/feed'),
  ];

  await sending.getByRole('button', { name: 'Send', exact: true }).click();
  await sending.getByRole('button', { name: /Receiving lifter/ }).click();
  await expect(sending.getByText('Sent', { exact: true })).toBeVisible();

  await receiving.getByRole('button', { name: 'Messages, 1 new' }).click();
  await receiving.getByRole('button', { name: /Sending lifter/ }).click();
  await receiving.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(receiving.getByRole('button', { name: 'In Mine' })).toBeVisible();
  await expect(sending.getByText('Read', { exact: true })).toBeVisible();
  await expectAccessible(receiving);

  await receiving.goto('/templates');
  await expect(receiving.getByRole('radio', { name: 'Mine' })).toBeChecked();
  await expect(receiving.getByRole('group', { name: 'Odd objects' })).toContainText(
    'Sandbag carry4 × 6',
  );
  await expectAccessible(receiving);
});

test('pending messages survive a restart and arrive once, in order; a refused one is kept', async ({
  server,
  openApp,
}) => {
  const [writer, friend] = [await server.signUp(), await server.signUp()];
  await followEachOther(writer, friend);
  const page = await openApp(writer, `/messages/${friend.id}`);
  const write = async (text: string) => {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
  };
  await expect(page.getByText('No messages yet')).toBeVisible();
  await goOffline(page);
  await write('First');
  await page.getByRole('textbox', { name: 'Message' }).fill('Second');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('line');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Pending')).toHaveCount(2);
  await page.reload();
  await expect(page.getByText('Pending')).toHaveCount(2);

  const body = { recipientId: writer.id, text: 'While you were away' };
  await friend.call(messageApi.send, { params: { id: randomUUID() }, body });
  await page.context().setOffline(false);
  await expect(page.getByText(body.text)).toBeVisible();
  await expect(page.getByText('Pending')).toHaveCount(0);
  const params = { userId: writer.id };
  const { items } = await friend.call(messageApi.thread, { params, query: {} });
  expect(items.map(({ text }) => text)).toEqual(['Second\nline', 'First', body.text]);

  await friend.call(socialApi.unfollow, { params });
  await write('Still there?');
  await expect(page.getByText('only while you follow each other')).toBeVisible();
  await expect(page.getByText('Still there?')).toBeVisible();
});

test('a workout becomes a template offline, which then sets the target', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  const { id } = await logWorkout(lifter, { 'bench-press': '80x5 80x5' }, { name: 'Bench day' });
  const page = await openApp(lifter, `/workouts/${id}`);
  await expect(page.getByRole('button', { name: 'Save as template' })).toBeVisible();
  await goOffline(page);
  await page.getByRole('button', { name: 'Save as template' }).click();
  const reps = page.getByRole('textbox', { name: 'Reps' });
  await reps.fill('0');
  await expect(page.getByText('Reps must be 1–100.')).toBeVisible();
  await expectAccessible(page);
  await reps.fill('8');
  await page.getByRole('button', { name: 'Save template' }).click();
  await expect(reps).toBeHidden();

  await page.goto('/templates');
  await page.getByRole('button', { name: 'Run' }).click();
  await expect(page.getByText('80 × 5').first()).toBeVisible();
  await expect(page.getByText('80 × 6').first()).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await lifter.call(templateApi.mine, { query: {} })).items)
    .toMatchObject([{ name: 'Bench day', items: [{ sets: 2, reps: 8 }] }]);
});

test('running a built-in program from the Library copies it', async ({ server, openApp }) => {
  const lifter = await server.signUp();
  const page = await openApp(lifter);
  await page.getByRole('button', { name: 'Start from template' }).click();
  await page.getByRole('button', { name: 'Browse the Library' }).click();
  await page.getByLabel('Search templates').fill('hotel');
  await expect(page.getByRole('button', { name: 'Run' })).toHaveCount(1);
  await expect(page.getByRole('group', { name: 'Two dumbbells' })).toContainText('Built in');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Run' }).click();
  await expect(page.getByRole('button', { name: 'Finish', exact: true })).toBeVisible();
  const { items } = await lifter.call(templateApi.mine, { query: {} });
  expect(items).toMatchObject([{ name: 'Two dumbbells', public: false }]);
});
