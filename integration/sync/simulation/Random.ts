import { getSeededFraction } from '../../../dev/demo/seeds';

/** A sequence of pseudorandom choices that depends only on the seed. */
export class Random {
  private readonly seed: number;
  private drawCount = 0;

  constructor(seed: number) {
    this.seed = seed;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Returns an integer in [0, `upperBound`). */
  drawInteger(upperBound: number): number {
    return Math.floor(this.drawFraction() * upperBound);
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = this.drawOptionalItem(items);
    if (item === undefined) {
      throw new Error('items must not be empty');
    }
    return item;
  }

  /** Returns undefined if `items` is empty. */
  drawOptionalItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  drawWeightedItem<Item>(entries: readonly (readonly [item: Item, weight: number])[]): Item {
    return this.drawItem(entries.flatMap(([item, weight]) => Array<Item>(weight).fill(item)));
  }

  private drawFraction(): number {
    this.drawCount += 1;
    return getSeededFraction(this.seed, this.drawCount);
  }
}
