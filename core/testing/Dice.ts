import {uniformFloat32} from 'pure-rand/distribution/uniformFloat32';
import {xoroshiro128plusFromState} from 'pure-rand/generator/xoroshiro128plus';

/** Seeded randomness: the same seed gives the same history. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plusFromState([0x2545f491, seed, 0x4f6cdd1d, ~seed]);
    // Neighbouring seeds start alike until the state is stirred.
    this.generator.jump();
  }

  between(low: number, high: number): number {
    return low + (high - low) * uniformFloat32(this.generator);
  }

  below(count: number): number {
    return Math.floor(this.between(0, count));
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  /** Bell-shaped, with a standard deviation of 1. */
  bell(): number {
    return this.between(-1, 1) + this.between(-1, 1) + this.between(-1, 1);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)]!;
  }

  pickByShare<Item extends {share: number}>(items: readonly Item[]): Item {
    let left = this.between(0, items.reduce((sum, {share}) => sum + share, 0));
    return items.find(({share}) => (left -= share) < 0) ?? items[0]!;
  }

  uuid(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => this.below(16).toString(16));
  }
}
