import type { Clock } from "../../src/services/clock";

export class FakeClock implements Clock {
  /** Friday 1 June 2035, 10 am in Sydney. Jobs set for its future never fall due by themselves. */
  private moment = new Date("2035-06-01T00:00:00Z");

  now(): Date {
    return this.moment;
  }

  set(moment: Date | string): void {
    this.moment = new Date(moment);
  }

  advance(ms: number): void {
    this.moment = new Date(this.moment.getTime() + ms);
  }
}
