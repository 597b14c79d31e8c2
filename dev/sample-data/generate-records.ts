import { BACKGROUNDS } from "@/data/backgrounds";
import { NOTE_COLORS, STICKERS, TAPES } from "@/data/decorations";
import { SEASONAL_FLOWERS } from "@/data/flowers";
import { createRange, getElement } from "@/utils/array";
import { PAGE_HEIGHT, PAGE_WIDTH } from "@/utils/board/page";
import { DECORATION_SIZES, getFramedSize } from "@/utils/board/sizes";
import { LIMITS } from "@/utils/plan/limits";
import { createSeededRandom, getRandomBetween, getRandomElement, type RandomSource } from "@/utils/random";
import { getPhotos } from "@/utils/records/queries";
import type { Affirmation, BoardItem, Fulfillment, Notebook } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

export interface LibraryOptions {
  readonly seed?: number;
  /** Each notebook is full: 50 photos and 30 decorations on five pages. The default is 12. */
  readonly notebookCount?: number;
  /** The default is 300. */
  readonly affirmationCount?: number;
  /** The default is 0. */
  readonly fulfillmentCount?: number;
  /** How many distinct photo ids the fulfillments use. By default each has its own. */
  readonly albumPhotoCount?: number;
}

const PHOTOS_PER_PAGE = 10;
const PAGE_COUNT = LIMITS.photos.premium / PHOTOS_PER_PAGE;
const CREATED_AT = "2015-01-01T00:00:00.000Z";
/** A spring equinox, where solar term 0 begins. Fulfillments are spread over the years after it. */
const ALBUM_START_MS = Date.UTC(2015, 2, 21);
const ALBUM_SPAN_YEARS = 9;
const YEAR_MS = 365.2422 * 86_400_000;

const SUBJECTS = ["I make time for", "I am ready for", "Each day brings me closer to", "I say yes to"];
const OBJECTS = ["a home by the sea", "work that I love", "slow, bright mornings", "a long walk in the hills", "rest"];

const ASPECT_RATIOS = [4 / 3, 3 / 4, 1];

function generateText(random: RandomSource): string {
  return `${getRandomElement(random, SUBJECTS)} ${getRandomElement(random, OBJECTS)}.`;
}

/** Places the photo with `index` in a jittered two-column grid. Its photo id is `file-${id}`. */
function generatePhoto(random: RandomSource, id: string, notebookId: string, index: number): BoardItem {
  const cellIndex = index % PHOTOS_PER_PAGE;
  return {
    id,
    notebookId,
    kind: "photo",
    assetRef: `file-${id}`,
    page: Math.floor(index / PHOTOS_PER_PAGE) % PAGE_COUNT,
    x: PAGE_WIDTH * (0.3 + 0.4 * (cellIndex % 2)) + getRandomBetween(random, -30, 30),
    y: PAGE_HEIGHT * (0.14 + 0.18 * Math.floor(cellIndex / 2)) + getRandomBetween(random, -15, 15),
    ...getFramedSize(getElement(ASPECT_RATIOS, index % ASPECT_RATIOS.length)),
    rotation: getRandomBetween(random, -0.1, 0.1),
    scale: 1,
    z: index,
    state: "active",
    createdAt: CREATED_AT,
  };
}

function generateDecoration(random: RandomSource, notebookId: string, index: number): BoardItem {
  const fields = {
    id: `${notebookId}-decoration-${index}`,
    notebookId,
    page: index % PAGE_COUNT,
    x: PAGE_WIDTH * getRandomBetween(random, 0.15, 0.85),
    y: PAGE_HEIGHT * getRandomBetween(random, 0.1, 0.9),
    rotation: getRandomBetween(random, -0.3, 0.3),
    scale: 1,
    z: LIMITS.photos.premium + index,
    state: "active",
    createdAt: CREATED_AT,
  } as const;
  switch (index % 3) {
    case 0:
      return { ...fields, ...DECORATION_SIZES.tape, kind: "tape", assetRef: getRandomElement(random, TAPES).id };
    case 1:
      return {
        ...fields,
        ...DECORATION_SIZES.sticker,
        kind: "sticker",
        assetRef: getRandomElement(random, STICKERS).id,
      };
    default: {
      const assetRef = getRandomElement(random, NOTE_COLORS).id;
      return { ...fields, ...DECORATION_SIZES.note, kind: "note", assetRef, text: generateText(random) };
    }
  }
}

function generateNotebook(index: number): Notebook {
  return {
    id: `notebook-${index}`,
    title: `Notebook ${index + 1}`,
    backgroundKind: getElement(BACKGROUNDS, index % BACKGROUNDS.length).id,
    createdAt: CREATED_AT,
    sortOrder: index,
  };
}

function generateItems(random: RandomSource, { id }: Notebook): BoardItem[] {
  return [
    ...createRange(LIMITS.photos.premium).map((index) => generatePhoto(random, `${id}-photo-${index}`, id, index)),
    ...createRange(LIMITS.decorations.premium).map((index) => generateDecoration(random, id, index)),
  ];
}

/** Every third affirmation is linked to one of `photos`. */
function generateAffirmation(random: RandomSource, photos: readonly BoardItem[], index: number): Affirmation {
  const isLinked = index % 3 === 0 && photos.length > 0;
  return {
    id: `affirmation-${index}`,
    text: `${generateText(random)} (${index + 1})`,
    photoItemId: isLinked ? getRandomElement(random, photos).id : null,
    important: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

/** The solar term is the mean one, which is within two days of the true one. */
function generateFulfillment(
  random: RandomSource,
  notebooks: readonly Notebook[],
  index: number,
  photoIndex: number,
): Fulfillment {
  const id = `fulfilled-${index}`;
  const notebookId = notebooks[index % notebooks.length]?.id ?? null;
  const elapsedYears = random() * ALBUM_SPAN_YEARS;
  const fulfilledAt = new Date(ALBUM_START_MS + elapsedYears * YEAR_MS).toISOString();
  const solarTermIndex = Math.floor((elapsedYears % 1) * SEASONAL_FLOWERS.length);
  return {
    id,
    itemId: id,
    fulfilledAt,
    localDate: fulfilledAt.slice(0, 10),
    solarTermIndex,
    flowerId: getElement(SEASONAL_FLOWERS, solarTermIndex).id,
    captions: index % 2 === 0 ? [generateText(random)] : [],
    item: {
      ...generatePhoto(random, `fulfilled-${photoIndex}`, "", photoIndex),
      id,
      kind: "photo",
      state: "fulfilled",
      notebookId,
    },
  };
}

export function indexById<Row extends { readonly id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Generates a valid library that depends on `options` alone. It writes no photo file. */
export function generateRecords(options: LibraryOptions = {}): Records {
  const {
    seed = 1,
    notebookCount = LIMITS.notebooks.premium,
    affirmationCount = LIMITS.affirmations.premium,
    fulfillmentCount = 0,
    albumPhotoCount = fulfillmentCount,
  } = options;
  const random = createSeededRandom(seed);
  const notebooks = createRange(notebookCount).map(generateNotebook);
  const items = notebooks.flatMap((notebook) => generateItems(random, notebook));
  const photos = getPhotos(items);
  return {
    notebooks: indexById(notebooks),
    items: indexById(items),
    affirmations: indexById(createRange(affirmationCount).map((index) => generateAffirmation(random, photos, index))),
    fulfillments: indexById(
      createRange(fulfillmentCount).map((index) =>
        generateFulfillment(random, notebooks, index, index % albumPhotoCount),
      ),
    ),
  };
}
