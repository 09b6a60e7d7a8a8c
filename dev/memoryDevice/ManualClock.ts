import type {Clock} from '../../src/sync/environment';

interface Timer {
  dueTime: number;
  callback(): Promise<unknown>;
}

/** A clock whose timers run only inside `advance`. */
export class ManualClock implements Clock {
  private timers: Timer[] = [];

  constructor(public time: number) {}

  now(): number {
    return this.time;
  }

  schedule(callback: Timer['callback'], delayMs: number) {
    const timer = {dueTime: this.time + delayMs, callback};
    this.timers.push(timer);
    this.timers.sort((left, right) => left.dueTime - right.dueTime);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  /** Runs and awaits each timer that is due within `durationMs`. */
  async advance(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    while (this.timers[0] && this.timers[0].dueTime <= endTime) {
      const {dueTime, callback} = this.timers.shift()!;
      this.time = Math.max(this.time, dueTime);
      await callback();
    }
    this.time = endTime;
  }

  clearTimers(): void {
    this.timers = [];
  }
}
