import { authApi, type Tokens } from '@social-gym/domain/account';

import { vault } from '@/services/vault';

import { ApiFailure } from './api-failure';
import { send } from './transport';

/** One signed-in lifter's tokens. A call keeps the object it began with, whoever signs in later. */
export class Credentials {
  private refreshing: Promise<void> | null = null;
  private isEnded = false;

  constructor(
    readonly userId: string,
    private tokens: Tokens,
  ) {}

  static async restore(): Promise<Credentials | null> {
    const stored = await vault.read();
    if (!stored) return null;
    const { userId, ...tokens } = JSON.parse(stored) as Tokens & { userId: string };
    return new Credentials(userId, tokens);
  }

  get accessToken(): string {
    return this.tokens.accessToken;
  }

  async store(tokens: Tokens = this.tokens): Promise<void> {
    // Stored before use: once a successor has been used, the older token would end the session.
    if (!this.isEnded) await vault.write(JSON.stringify({ userId: this.userId, ...tokens }));
    this.tokens = tokens;
  }

  async end(): Promise<void> {
    this.isEnded = true;
    await vault.clear();
  }

  /** Runs a call, and once more with a new token if the first had expired. */
  async authorize<Result>(attempt: (accessToken: string) => Promise<Result>): Promise<Result> {
    const used = this.accessToken;
    try {
      return await attempt(used);
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.code !== 'unauthenticated') throw error;
      if (used === this.accessToken) await this.refresh();
      return attempt(this.accessToken);
    }
  }

  /** Callers share one refresh. */
  private refresh(): Promise<void> {
    this.refreshing ??= send(authApi.refresh, { body: { refreshToken: this.tokens.refreshToken } })
      .then((tokens) => this.store(tokens as Tokens))
      .finally(() => (this.refreshing = null));
    return this.refreshing;
  }
}
