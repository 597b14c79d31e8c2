const KEY_PREFIX = "moonpress/db/";
const KEY_PATTERN = new RegExp(`^${KEY_PREFIX}([\\w.]+)/(\\d{1,15})/(\\d{1,6})$`);

/** A code unit takes at most 3 bytes of UTF-8, so no value passes 300 kB. Android cannot read one over about 2 MB. */
const MAX_CHUNK_CODE_UNITS = 100_000;

export interface ParsedKey {
  readonly key: string;
  readonly shardName: string;
  readonly generation: number;
  readonly chunkIndex: number;
}

export function formatKey(shardName: string, generation: number, chunkIndex: number): string {
  return `${KEY_PREFIX}${shardName}/${generation}/${chunkIndex}`;
}

/** Skips the keys that do not belong to the database. */
export function parseKeys(keys: readonly string[]): ParsedKey[] {
  return keys.flatMap((key) => {
    const [, shardName, generation, chunkIndex] = KEY_PATTERN.exec(key) ?? [];
    if (shardName === undefined) return [];
    return [{ key, shardName, generation: Number(generation), chunkIndex: Number(chunkIndex) }];
  });
}

/** Returns the keys of each shard's highest generation, in chunk order, by shard name. */
export function groupLatestKeys(keys: readonly ParsedKey[]): Map<string, string[]> {
  const sortedKeys = [...keys].sort((a, b) => a.generation - b.generation || a.chunkIndex - b.chunkIndex);
  const generations = new Map(sortedKeys.map(({ shardName, generation }) => [shardName, generation]));
  const keysByShard = new Map<string, string[]>();
  for (const { key, shardName, generation } of sortedKeys) {
    if (generation !== generations.get(shardName)) continue;
    keysByShard.set(shardName, [...(keysByShard.get(shardName) ?? []), key]);
  }
  return keysByShard;
}

/** Never splits a surrogate pair, which native storage would replace when it encodes the chunk. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_CODE_UNITS;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
