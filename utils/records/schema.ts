import * as v from "valibot";

import { MAX_SCALE, MIN_SCALE, PAGE_HEIGHT, PAGE_WIDTH } from "@/utils/board/page";
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH, validateText } from "@/utils/text";

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => validateText(text, maxLength) === null, `Expected 1 to ${maxLength} characters`),
  );
}

// Launch validates every row, and without a JIT one predicate runs several times faster than the equivalent pipe.
function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.custom((value) => typeof value === "number" && value >= min && value <= max);
}

function createPatternSchema(pattern: RegExp): v.GenericSchema<string> {
  return v.custom((value) => typeof value === "string" && pattern.test(value));
}

/** Ids become storage keys and file names, so they hold no separators. */
export const idSchema = createPatternSchema(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);
/** ISO 8601 allows offsets such as "+01" that `Date.parse` rejects. */
const timestampSchema = v.custom<string>(
  (value) => typeof value === "string" && v.ISO_TIMESTAMP_REGEX.test(value) && !Number.isNaN(Date.parse(value)),
);
const localDateSchema = createPatternSchema(v.ISO_DATE_REGEX);
const localTimeSchema = createPatternSchema(v.ISO_TIME_REGEX);
const integerSchema = v.custom<number>(Number.isSafeInteger);
const backgroundKindSchema = v.picklist(["grid", "kraft", "plain"]);

export const notebookSchema = v.object({
  id: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  backgroundKind: backgroundKindSchema,
  createdAt: timestampSchema,
  sortOrder: integerSchema,
});

const itemFields = {
  id: idSchema,
  notebookId: idSchema,
  /** A photo id for photos, a colour id for notes, "card" for cards and a catalogue id for the rest. */
  assetRef: idSchema,
  /** Zero-based page index. */
  page: v.pipe(integerSchema, v.minValue(0), v.maxValue(9999)),
  /** The centre, in page units. */
  x: createRangeSchema(0, PAGE_WIDTH),
  y: createRangeSchema(0, PAGE_HEIGHT),
  /** The size at scale 1, in page units. */
  width: createRangeSchema(1, PAGE_HEIGHT),
  height: createRangeSchema(1, PAGE_HEIGHT),
  rotation: v.custom<number>(Number.isFinite),
  scale: createRangeSchema(MIN_SCALE, MAX_SCALE),
  z: integerSchema,
  state: v.literal("active"),
  createdAt: timestampSchema,
};

export const boardItemSchema = v.variant("kind", [
  v.object({ ...itemFields, kind: v.picklist(["photo", "picture", "tape", "sticker"]) }),
  v.object({ ...itemFields, kind: v.literal("note"), text: createTextSchema(MAX_TEXT_LENGTH) }),
  v.object({ ...itemFields, kind: v.literal("card"), affirmationId: idSchema }),
]);

export const affirmationSchema = v.object({
  id: idSchema,
  text: createTextSchema(MAX_TEXT_LENGTH),
  /** An active photo item, or the item of a fulfillment. */
  photoItemId: v.nullable(idSchema),
  important: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/**
 * A fulfillment shares its item's id and holds the item itself. The album therefore outlives notebooks, and the
 * items table, which every gesture rewrites, does not grow with it.
 */
export const fulfillmentSchema = v.pipe(
  v.object({
    id: idSchema,
    itemId: idSchema,
    fulfilledAt: timestampSchema,
    localDate: localDateSchema,
    solarTermIndex: v.pipe(integerSchema, v.minValue(0), v.maxValue(23)),
    flowerId: idSchema,
    /** The text of the linked affirmations at `fulfilledAt`. */
    captions: v.array(createTextSchema(MAX_TEXT_LENGTH)),
    item: v.object({
      ...itemFields,
      kind: v.literal("photo"),
      state: v.literal("fulfilled"),
      /** Null once the notebook has been deleted. */
      notebookId: v.nullable(idSchema),
    }),
  }),
  v.check(({ id, itemId, item }) => id === itemId && id === item.id, "Expected id, itemId and item.id to be equal"),
);

export const settingsSchema = v.object({
  morningTime: localTimeSchema,
  morningOn: v.boolean(),
  eveningTime: localTimeSchema,
  eveningOn: v.boolean(),
  nightStart: localTimeSchema,
  nightOn: v.boolean(),
  colorId: idSchema,
  guideId: idSchema,
  locked: v.record(idSchema, v.boolean()),
  defaultBackground: backgroundKindSchema,
  /** Keeps affirmation text out of reminders, lock-screen widgets and the watch face. */
  hideLockScreenText: v.boolean(),
  /** Null follows the device's region. */
  hemisphere: v.nullable(v.picklist(["north", "south"])),
  gestureHintSeen: v.boolean(),
  lastBackupAt: v.nullable(timestampSchema),
});

export const PLAN_KINDS = ["monthly", "yearly", "lifetime"] as const;

export const entitlementSchema = v.object({
  isPremium: v.boolean(),
  plan: v.nullable(v.picklist(PLAN_KINDS)),
  /** Null does not mean lifetime: Google Play reports no expiry date. */
  expiresAt: v.nullable(timestampSchema),
  lastCheckedAt: timestampSchema,
});

export const dailyPickSchema = v.object({
  date: localDateSchema,
  affirmationId: idSchema,
  /** True once Today has shown the pick or the morning reminder has carried it. A star no longer replaces it then. */
  seen: v.boolean(),
  /** The instant of the morning reminder that was scheduled with this pick. */
  reminderAt: v.nullable(timestampSchema),
});

export type BackgroundKind = v.InferOutput<typeof backgroundKindSchema>;
export type Notebook = Readonly<v.InferOutput<typeof notebookSchema>>;
export type BoardItem = Readonly<v.InferOutput<typeof boardItemSchema>>;
export type ItemKind = BoardItem["kind"];
export type Affirmation = Readonly<v.InferOutput<typeof affirmationSchema>>;
export type Fulfillment = Readonly<v.InferOutput<typeof fulfillmentSchema>>;
export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;
export type Hemisphere = NonNullable<Settings["hemisphere"]>;
export type Entitlement = Readonly<v.InferOutput<typeof entitlementSchema>>;
export type PlanKind = NonNullable<Entitlement["plan"]>;
export type DailyPick = Readonly<v.InferOutput<typeof dailyPickSchema>>;
