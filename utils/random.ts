import { getElement } from "./array";

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export function getRandomBetween(random: RandomSource, min: number, max: number): number {
  return min + random() * (max - min);
}

export function getRandomSign(random: RandomSource): number {
  return random() < 0.5 ? -1 : 1;
}

export function getRandomElement<Element>(random: RandomSource, array: readonly Element[]): Element {
  return getElement(array, Math.floor(random() * array.length));
}

/** The 32-bit finalizer of MurmurHash3: each input bit flips about half of the output bits. The result is unsigned. */
export function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

/** Returns a generator whose sequence depends on `seed` alone. */
export function createSeededRandom(seed: number): RandomSource {
  let state = mixBits(seed);
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    return mixBits(state) / 2 ** 32;
  };
}
