export interface VideoProps {
  uri: string;
  fit: 'cover' | 'contain';
  isPaused: boolean;
  isMuted: boolean;
  /** `blocked` is a browser that will not start it without a tap. */
  onStop(reason: 'failed' | 'blocked'): void;
}
