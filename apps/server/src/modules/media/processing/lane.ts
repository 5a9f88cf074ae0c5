/** Runs a few tasks at once, and the rest in order of arrival. */
export class Lane {
  private readonly waiting: (() => void)[] = [];

  constructor(private freeSlots: number) {}

  async run<T>(task: () => Promise<T>): Promise<T> {
    if (this.freeSlots > 0) this.freeSlots--;
    else await new Promise<void>((resolve) => this.waiting.push(resolve));
    try {
      return await task();
    } finally {
      const next = this.waiting.shift();
      if (next) next();
      else this.freeSlots++;
    }
  }
}
