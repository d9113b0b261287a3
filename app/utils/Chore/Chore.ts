const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 60_000;

/** Background work that runs once at a time and, when it throws, tries again after a growing delay. */
export class Chore {
  private running: Promise<void> | undefined;
  private isWanted = false;
  private isStopped = false;
  private delayMs = FIRST_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly work: () => Promise<void>) {}

  /** Resolves after an attempt that began after this call, whether or not it succeeded. */
  run(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isWanted = true;
    return this.running ??= this.runWhileWanted();
  }

  /** Resolves when no attempt is under way. */
  async idle(): Promise<void> {
    await this.running;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runWhileWanted(): Promise<void> {
    do {
      this.isWanted = false;
      clearTimeout(this.timer);
      await this.work().then(() => this.delayMs = FIRST_DELAY_MS, () => this.runLater());
    } while (this.isWanted && !this.isStopped);
    this.running = undefined;
  }

  private runLater(): void {
    if (this.isStopped) return;
    this.timer = setTimeout(() => this.run(), this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, LONGEST_DELAY_MS);
  }
}
