import type {
  About,
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions,
} from '@social-gym/domain/account';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { serverUrl } from './server-url';

type Library = typeof import('react-native-passkeys');

// Importing the library is fatal where its native module is missing, as in Expo Go.
const loadLibrary = (): Promise<Library> => import('react-native-passkeys');
const isLinked = (): boolean =>
  Platform.OS === 'web' || requireOptionalNativeModule('ReactNativePasskeys') !== null;

/** Whether this device can use passkeys with this server, at the address by which it reaches it. */
export async function passkeysWork({ passkeys }: About): Promise<boolean> {
  const isSetUp =
    passkeys?.origin === serverUrl && passkeys.platforms.some((each) => each === Platform.OS);
  return isSetUp && isLinked() && (await loadLibrary()).isSupported();
}

function explain(error: unknown): string {
  const cause = String(error);
  if (/InvalidState/i.test(cause)) return 'This device has a passkey for your account already.';
  if (/NoCredential/i.test(cause)) return 'This device has no passkey for Social Gym.';
  if (/NotAllowed|cancel/i.test(cause))
    return 'The passkey prompt was closed or timed out. Try again.';
  return 'This device could not use a passkey. Try again, or use a password.';
}

async function prompt<Answer>(ask: (library: Library) => Promise<Answer | null>): Promise<Answer> {
  try {
    const answer = await ask(await loadLibrary());
    if (!answer) throw new Error('Cancelled');
    return answer;
  } catch (error) {
    throw new Error(explain(error));
  }
}

export function createPasskey(options: CreationOptions): Promise<Attestation> {
  return prompt((library) => library.create(options));
}

export function presentPasskey(options: RequestOptions): Promise<Assertion> {
  return prompt((library) => library.get(options));
}
