import { getElement } from "@/utils/array";
import type { LocalDate } from "@/utils/date";
import { mixBits } from "@/utils/random";
import { compareStrings } from "@/utils/records/queries";
import type { Affirmation } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

/** Each list is sorted by id. */
interface Candidates {
  readonly morning: readonly Affirmation[];
  readonly evening: readonly Affirmation[];
}

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Tables are immutable, so each is sorted once however many dates and store selectors read it. */
const candidatesByTable = new WeakMap<Records["affirmations"], Candidates>();

function getCandidates(affirmations: Records["affirmations"]): Candidates {
  const cached = candidatesByTable.get(affirmations);
  if (cached !== undefined) return cached;

  const sorted = [...affirmations.values()].sort((a, b) => compareStrings(a.id, b.id));
  const starred = sorted.filter(({ important }) => important);
  const candidates = { morning: starred.length > 0 ? starred : sorted, evening: sorted };
  candidatesByTable.set(affirmations, candidates);
  return candidates;
}

/** FNV-1a with a finalizer, because consecutive dates differ in only a few bits. The result is unsigned. */
function hashString(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return mixBits(hash);
}

function pickByHash(candidates: readonly Affirmation[], key: string): Affirmation | null {
  return candidates.length === 0 ? null : getElement(candidates, hashString(key) % candidates.length);
}

/** Picks among the starred affirmations, or among all when none is starred. */
export function pickMorningAffirmation(affirmations: Records["affirmations"], date: LocalDate): Affirmation | null {
  return pickByHash(getCandidates(affirmations).morning, date);
}

export function pickEveningAffirmation(affirmations: Records["affirmations"], date: LocalDate): Affirmation | null {
  return pickByHash(getCandidates(affirmations).evening, `${date}pm`);
}
