/** Indexes an array where an out-of-range index is a programming error. */
export function getElement<Element>(array: ArrayLike<Element>, index: number): Element {
  const element = array[index];
  if (element === undefined) throw new RangeError(`index ${index} is outside an array of length ${array.length}`);
  return element;
}

/** Returns [0, 1, ..., length - 1]. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
