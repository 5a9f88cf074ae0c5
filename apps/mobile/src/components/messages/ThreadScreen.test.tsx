import { messageApi } from '@social-gym/domain/message';
import { fireEvent, screen } from '@testing-library/react-native';

import { newDevice, renderScreen } from '@/testing/device';

import { ThreadScreen } from './ThreadScreen';

jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ userId: 'lifter-00002' }),
  useIsFocused: () => true,
}));

test('a message that is too long is kept with its cause, and a short one shows as pending', async () => {
  const server = await newDevice();
  const lifter = { id: 'lifter-00002', handle: 'friend', displayName: 'Friend', avatarUrl: null };
  server.on(messageApi.thread, () => ({ items: [], nextCursor: null, lifter, isMutual: true }));
  server.fateOf = (call) => (call.startsWith('PUT') ? 'unreachable' : 'delivered');
  renderScreen(<ThreadScreen />);

  const field = await screen.findByLabelText('Message');
  fireEvent.changeText(field, 'a'.repeat(2001));
  fireEvent.press(screen.getByLabelText('Send'));
  expect(screen.getByText('A message must be 1–2,000 characters.')).toBeTruthy();
  expect(screen.getByDisplayValue('a'.repeat(2001))).toBeTruthy();

  fireEvent.changeText(field, 'Thursday?');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByText('Pending')).toBeTruthy();
  expect(screen.getByText('Thursday?')).toBeTruthy();
});
