import { computeSha256 } from '@tapak/server/records/digest';

/** The same `seed` gives the same sequence on every run. */
export interface SeededRandom {
  /** From 0 up to, but not including, 1. */
  nextFraction(): number;
  /** Both bounds are included. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createSeededRandom(seed: string): SeededRandom {
  let counter = 0;
  const nextFraction = (): number => computeSha256(`${seed} ${counter++}`).readUInt32BE() / 2 ** 32;
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextFraction,
    nextInteger,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
  };
}
