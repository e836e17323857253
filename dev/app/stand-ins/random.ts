/** A uniformly distributed number from `min` up to `max`. */
export function getRandomNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}
