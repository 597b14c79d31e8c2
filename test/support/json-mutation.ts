import fc from "fast-check";

/** Generates a function that replaces one node of a JSON text with an arbitrary value, or removes it. */
export const jsonMutationArbitrary = fc
  .tuple(fc.noBias(fc.nat()), fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined }))
  .map(([position, replacement]) => (text: string) => {
    let nodeCount = 0;
    JSON.parse(text, () => (nodeCount += 1));
    let nodeIndex = 0;
    const mutated = JSON.parse(text, (_key, value) => (nodeIndex++ === position % nodeCount ? replacement : value));
    return JSON.stringify(mutated) ?? "";
  });
