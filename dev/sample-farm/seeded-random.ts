export type SeededRandom = {
  /** Both bounds are inclusive. */
  readonly pickInteger: (min: number, max: number) => number;
  readonly pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns between 1 and `maxCount` distinct items. */
  readonly pickItems: <Item>(items: readonly Item[], maxCount: number) => Item[];
};

/** A 32-bit linear congruential generator. Equal seeds give equal sequences on every platform. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function pickInteger(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error("items must not be empty");
    }
    return item;
  }

  function pickItems<Item>(items: readonly Item[], maxCount: number): Item[] {
    return [...new Set(Array.from({ length: pickInteger(1, maxCount) }, () => pickItem(items)))];
  }

  return { pickInteger, pickItem, pickItems };
}
