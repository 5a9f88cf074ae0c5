import { commentApi } from '@social-gym/domain/reactions';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { newDevice, renderScreen, restartDevice } from '@/testing/device';

import { CommentsScreen } from './CommentsScreen';

jest.mock('expo-router', () => ({
  router: {},
  useLocalSearchParams: () => ({ type: 'post', id: 'post-00001' }),
}));

const field = () => screen.getByLabelText('Add a comment');
const send = () => screen.getByRole('button', { name: 'Send' });

async function openComments() {
  const server = await newDevice();
  const stored = new Map();
  server.on(commentApi.list, () => ({ items: [...stored.values()], nextCursor: null }));
  server.on(commentApi.put, ({ params: { id }, body }) => {
    const { me } = server;
    const facts = { userId: me.id, author: me, hidden: false, canDelete: true };
    return stored.set(id, { id, ...body, ...facts, createdAt: me.createdAt }).get(id);
  });
  await renderScreen(<CommentsScreen />);
  await screen.findByText('No comments yet');
  return { server, stored };
}

test('after a lost reply the text outlasts a restart, and sending again posts it once', async () => {
  const { server, stored } = await openComments();
  server.fateOf = () => 'reply-lost';
  await fireEvent.changeText(field(), 'Great depth');
  await userEvent.press(send());
  await screen.findByText(/The server cannot be reached/);

  await screen.unmount();
  server.fateOf = () => 'delivered';
  await restartDevice();
  await renderScreen(<CommentsScreen />);
  expect(field()).toHaveDisplayValue('Great depth');
  await userEvent.press(send());

  await screen.findByText('0/300');
  expect([...stored.values()]).toMatchObject([{ text: 'Great depth' }]);
});

test('the counter counts code points, and too long a comment is kept but cannot be sent', async () => {
  await openComments();
  await fireEvent.changeText(field(), '💪'.repeat(300));
  expect(screen.getByText('300/300')).toBeOnTheScreen();
  expect(send()).toBeEnabled();

  await fireEvent.changeText(field(), '💪'.repeat(301));
  expect(screen.getByText('301/300')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/300/);
  expect(send()).toBeDisabled();
});
