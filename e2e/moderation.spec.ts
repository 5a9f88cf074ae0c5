import { clearBoards } from '../apps/server/src/testing/leaderboard';
import { sampleVideo } from '../apps/server/src/testing/media-samples';
import { cheer, comment, report, shareWorkout } from '../apps/server/src/testing/moderation';
import { postMedia } from '../apps/server/src/testing/posts';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/workout';

test.beforeEach(({ server }) => clearBoards(server.context.db));

test('a comment notifies the owner, shows live, and can be deleted', async ({
  server,
  openApp,
}) => {
  const [owner, friend] = [await server.signUp(), await server.signUp()];
  const workout = await shareWorkout(owner);
  const home = await openApp(owner, '/', { permissions: ['notifications'] });
  const page = await openApp(friend, `/shared/${workout.id}`);
  await expect.poll(() => server.context.sockets.of(owner.id).length).toBe(1);

  await button(page, '0 comments').click();
  await page.getByLabel('Add a comment').fill('Smooth <b>reps</b> 💪');
  await button(page, 'Send').click();
  await expect(home.getByText(`@${friend.handle} commented on your workout`)).toBeVisible();
  await button(home, 'Open').click();
  await expect(home.getByText('Smooth <b>reps</b> 💪')).toBeVisible();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');

  await home.getByLabel('Add a comment').fill('Thank you');
  await button(home, 'Send').click();
  await expect(page.getByText('Thank you')).toBeVisible();
  await expectAccessible(page);

  await button(home, `Options for the comment by @${friend.handle}`).click();
  await home.getByText('Delete comment').click();
  await button(home, 'Delete').click();
  await expect(page.getByText('Smooth <b>reps</b> 💪')).toBeHidden();

  await button(page, 'Back').click();
  await cheer(owner, workout);
  await expect(button(page, '1 comment')).toBeVisible();
  await expect(button(page, 'Cheer, 1 cheer')).toBeVisible();
});

test('a reported comment is hidden, and the hide undone', async ({ server, openApp }) => {
  const [owner, author] = [await server.signUp(), await server.signUp()];
  const workout = await shareWorkout(owner);
  await comment(author, workout, 'Buy my pills');
  const path = `/comments/workout/${workout.id}`;
  const [page, authorPage] = [await openApp(owner, path), await openApp(author, path)];

  await button(page, `Options for the comment by @${author.handle}`).click();
  await page.getByText('Report comment').click();
  await page.getByText('Spam or advertising').click();
  await expect(page.getByText('No comments yet')).toBeVisible();

  const queue = await openApp(await server.signUp({ role: 'moderator' }), '/profile');
  await button(queue, 'Moderation Queue').click();
  await queue.getByRole('link', { name: `@${author.handle}` }).click();
  await expect(button(queue, 'Follow')).toBeVisible();
  await button(queue, 'Back').click();
  await expect(queue.getByText('Buy my pills')).toBeVisible();
  await expectAccessible(queue);
  await button(queue, 'Hide').click();
  await expect(queue.getByText('Nothing is waiting')).toBeVisible();
  await expect(authorPage.getByText('Removed by a moderator')).toBeVisible();

  await queue.getByRole('radio', { name: 'Decided' }).click();
  await expect(queue.getByText('Hidden by @')).toBeVisible();
  await button(queue, 'Undo').first().click();
  await expect(queue.getByText('Undone by @')).toBeVisible();
  await expect(authorPage.getByText('Removed by a moderator')).toBeHidden();
  await expectAccessible(queue);
});

test('a moderator plays a reported video and bans its author', async ({ server, openApp }) => {
  const author = await server.signUp();
  const { id } = await postMedia(author, { file: await sampleVideo({ format: 'webm' }) });
  await report(await server.signUp(), { type: 'post', id });
  const page = await openApp(author, '/moderation');
  await button(page, 'Go to your log').click();

  const queue = await openApp(await server.signUp({ role: 'moderator' }), '/moderation');
  await button(queue, 'Play video').click();
  const played = () => queue.locator('video').evaluate((v: HTMLVideoElement) => v.played.length);
  await expect.poll(played).toBeGreaterThan(0);
  await button(queue, 'Ban').click();
  await button(queue, 'Ban lifter').click();

  await expect(queue.getByText('Nothing is waiting')).toBeVisible();
  await expect(
    page
      .getByText(/banned/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('a held lift ranks once it is approved', async ({ server, openApp }) => {
  const lifter = await server.signUp({ bodyweightKg: 52 });
  await logWorkout(lifter, { 'bench-press': '200x1' });
  const queue = await openApp(await server.signUp({ role: 'moderator' }), '/moderation');

  await expect(queue.getByText(/200 kg × 1/)).toBeVisible();
  await button(queue, 'Approve').click();
  await expect(queue.getByText('Nothing is waiting')).toBeVisible();
  await queue.goto('/leaderboard?lift=bench-press');
  await expect(queue.getByText(`@${lifter.handle}`)).toBeVisible();
});
