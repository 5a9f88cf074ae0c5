export interface RestAlarm {
  /** Milliseconds since the epoch. */
  endsAt: number;
  message: string;
}
