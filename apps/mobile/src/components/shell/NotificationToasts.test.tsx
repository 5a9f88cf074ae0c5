import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';

import { Overlays } from '@/components/ui';
import { dismissToast, toast } from '@/components/ui/toast';
import { pushService, raiseNotification } from '@/sync/notifications';

import { NotificationToasts } from './NotificationToasts';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() }, usePathname: () => '/feed' }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const title = '@spotter asked to follow you';
const raise = (path = '/requests') => act(() => raiseNotification({ title, path }));

async function openWith(permission) {
  jest.clearAllMocks();
  dismissToast();
  await AsyncStorage.clear();
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  await render(
    <>
      <NotificationToasts />
      <Overlays />
    </>,
  );
}

test('a notice opens its screen, and is left out when that screen is in view', async () => {
  await openWith({ status: 'granted' });
  await raise('/feed');
  expect(screen.queryByText(title)).toBeNull();

  await raise();
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(router.navigate).toHaveBeenCalledWith('/requests');
});

test('a notice waits for a failure that is on show', async () => {
  await openWith({ status: 'granted' });
  await act(async () => toast('Not saved', { tone: 'danger' }));
  await raise();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();

  await act(async () => dismissToast());
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('with notifications denied the app is silent, and does not ask', async () => {
  await openWith({ status: 'denied', canAskAgain: false });
  await raise();

  expect(screen.queryByText(title)).toBeNull();
  expect(await pushService.register()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('Android 13’s "denied" means so only after the one question', async () => {
  await openWith({ status: 'denied', canAskAgain: true });
  await raise();
  expect(screen.getByText(title)).toBeOnTheScreen();
  await act(async () => dismissToast());

  await pushService.register();
  await pushService.register();
  await raise();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(title)).toBeNull();
});
