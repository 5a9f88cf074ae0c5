import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSession } from '@/store/session';
import { saveBodyweight } from '@/sync/bodyweights';
import { useDrafts } from '@/sync/drafts';
import { newDevice, renderScreen } from '@/testing/device';

import { LeavingRows } from './LeavingRows';

test('signing out with unsent work asks first', async () => {
  const server = await newDevice();
  server.fateOf = () => 'unreachable';
  await saveBodyweight('2026-02-03', 81);
  renderScreen(<LeavingRows />);

  fireEvent.press(screen.getByText('Sign out'));
  expect(await screen.findByText('1 change not sent yet')).toBeTruthy();
  fireEvent.press(screen.getByText('Stay signed in'));
  expect(useSession.getState().phase).toBe('signedIn');

  fireEvent.press(screen.getByText('Sign out'));
  fireEvent.press(await screen.findByText('Sign out anyway'));
  await waitFor(() => expect(useSession.getState().phase).toBe('signedOut'));
});

test('a Wall draft counts as unsent work', async () => {
  await newDevice();
  const setback = { message: 'The upload was cancelled.', awaits: 'lifter' } as const;
  useDrafts.setState({
    drafts: [{ id: 'draft', mediaType: 'photo', caption: '', tag: null, wasSent: false, setback }],
  });
  renderScreen(<LeavingRows />);

  fireEvent.press(screen.getByText('Sign out'));
  expect(await screen.findByText('1 change not sent yet')).toBeTruthy();
  fireEvent.press(screen.getByText('Stay signed in'));
});
