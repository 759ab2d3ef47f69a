export interface Random {
  /** `min` and `max` are inclusive. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A linear congruential generator. The same `seed` yields the same sequence on every platform. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return { getInteger, getBoolean: (probability) => getFraction() < probability, pickItem };
}
