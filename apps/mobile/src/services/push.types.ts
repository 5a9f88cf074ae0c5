import type { Href } from 'expo-router';

export interface PushNotice {
  title: string;
  body?: string;
  /** The screen that it opens. */
  path: Extract<Href, string>;
}

export interface PushService {
  /** Asks for permission if the lifter has never been asked, and tells whether it is given. */
  register(): Promise<boolean>;
  /** Hears of what arrives while the app is open, until the returned function is called. */
  onNotification(handler: (notice: PushNotice) => void): () => void;
}
