import { keyValue } from '@/services/key-value';

/**
 * One lifter's part of the device's storage, holding JSON. Writes reach the device in the order
 * in which they were made.
 */
export class UserStorage {
  private readonly prefix: string;
  private writes: Promise<unknown> = Promise.resolve();
  /** False once its lifter has signed out: work that was under way must then leave no trace. */
  isOpen = true;

  constructor(readonly userId: string) {
    this.prefix = `user/${userId}/`;
  }

  async keys(folder = ''): Promise<string[]> {
    await this.writes;
    return (await keyValue.keys())
      .filter((key) => key.startsWith(this.prefix + folder))
      .map((key) => key.slice(this.prefix.length));
  }

  async getMany<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    await this.writes;
    const texts = await keyValue.getMany(keys.map((key) => this.prefix + key));
    return texts.map((text) => (text === undefined ? undefined : (JSON.parse(text) as Value)));
  }

  async get<Value>(key: string): Promise<Value | undefined> {
    return (await this.getMany<Value>([key]))[0];
  }

  setMany(entries: [key: string, value: unknown][]): Promise<void> {
    return this.inOrder(() =>
      keyValue.setMany(entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)])),
    );
  }

  set(key: string, value: unknown): Promise<void> {
    return this.setMany([[key, value]]);
  }

  remove(keys: string[]): Promise<void> {
    return this.inOrder(() => keyValue.removeMany(keys.map((key) => this.prefix + key)));
  }

  /** Finishes the writes under way and refuses later ones, such as a late reply's. */
  async close(): Promise<void> {
    this.isOpen = false;
    await this.writes;
  }

  async erase(): Promise<void> {
    await this.close();
    await keyValue.removeMany((await this.keys()).map((key) => this.prefix + key));
  }

  private inOrder(write: () => Promise<void>): Promise<void> {
    if (!this.isOpen) return Promise.reject(new Error('This lifter has signed out.'));
    const done = this.writes.then(write);
    this.writes = done.catch(() => {});
    return done;
  }
}

let current: UserStorage | null = null;

export function setUserStorage(storage: UserStorage | null): void {
  current = storage;
}

/** Take it before the first `await` of a job, so the job cannot stray into another account. */
export function userStorage(): UserStorage {
  if (!current) throw new Error('Nobody is signed in.');
  return current;
}
