import type { RandomSource } from "@/utils/random";
import type { Records } from "@/utils/records/tables";

/** The inputs of an edit that creates or places a record. */
export interface EditContext {
  readonly records: Records;
  readonly timestamp: string;
  readonly createId: () => string;
  readonly random: RandomSource;
}
