import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** A client id. Hermes has no `crypto` global, so the randomness comes from expo-crypto. */
export const newId: () => string = customRandom(urlAlphabet, 21, (size) =>
  getRandomValues(new Uint8Array(size)),
);
