import { TOLERANCE } from '@/lib/format/numbers';
import type { Slot } from '@/lib/glucose/readings/slots';

/** Weighted whole-mg/dL values, kept as a histogram so that percentiles need no sort. */
export class Pool {
  /** Beyond every plausible value. */
  private readonly weights = new Float64Array(1024);
  total = 0;

  add(value: number, weight: number): void {
    this.weights[value] += weight;
    this.total += weight;
  }

  addSlots(slots: readonly Slot[], weight: number): this {
    const weights = this.weights;
    for (let i = 0, count = slots.length; i < count; i++) weights[slots[i].value] += weight;
    this.total += weight * slots.length;
    return this;
  }

  /** For each share, in rising order: the smallest value whose cumulative weight reaches it. */
  percentiles(...shares: number[]): number[] {
    const weights = this.weights;
    let value = -1;
    let cumulative = 0;
    return shares.map((share) => {
      const needed = share * this.total - TOLERANCE;
      while (cumulative < needed) cumulative += weights[++value];
      return value;
    });
  }

  /** Both ends included. */
  shareBetween(from: number, to: number): number {
    const weights = this.weights;
    let within = 0;
    for (let value = from; value <= to; value++) within += weights[value];
    return within / this.total;
  }
}
