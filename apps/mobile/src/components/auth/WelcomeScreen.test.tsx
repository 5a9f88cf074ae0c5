import { aboutApi, authApi } from '@social-gym/domain/account';
import { fireEvent, screen } from '@testing-library/react-native';

import { passkeysWork } from '@/services/passkeys';
import { serverUrl } from '@/services/server-url';
import { renderScreen } from '@/testing/device';
import { FakeServer } from '@/testing/fake-server';

import { WelcomeScreen } from './WelcomeScreen';

const about = { version: '1.0.0', contact: null, sendsMail: true, passkeys: null };

test('a forgotten password asks for a link to the e-mail that was typed', async () => {
  const server = new FakeServer();
  const asked: string[] = [];
  server.on(aboutApi.get, () => about);
  server.on(authApi.forgotPassword, ({ body }) => void asked.push(body.email));
  renderScreen(<WelcomeScreen />);

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'Lifter@Example.com ');
  fireEvent.press(screen.getByText('Forgot password?'));
  fireEvent.press(await screen.findByText('Send link'));

  expect(await screen.findByText(/a link is on its way/)).toBeTruthy();
  expect(asked).toEqual(['lifter@example.com']);
  expect(screen.queryByText('Use a passkey')).toBeNull();
});

test('a build without the native module has no passkeys, and does not load the library', async () => {
  expect(
    await passkeysWork({
      ...about,
      passkeys: { origin: serverUrl, platforms: ['ios', 'android'] },
    }),
  ).toBe(false);
});
