import { addCard } from "@/services/affirmations";
import { createNotebook } from "@/services/notebooks";
import { addAffirmation, addArt, addNote, addPhoto, getRecords } from "@/test/support/board-actions";
import { createTestRuntime } from "@/test/support/test-runtime";
import { createRange } from "@/utils/array";
import { getBoxPoint, getDistance, getOverlapShare } from "@/utils/board/geometry";
import { PAGE_HEIGHT, PAGE_WIDTH } from "@/utils/board/page";
import { placeInNotebook } from "@/utils/board/placement";
import { getFramedSize } from "@/utils/board/sizes";
import { createSeededRandom, getRandomElement } from "@/utils/random";

const ASPECT_RATIOS = [4 / 3, 3 / 4, 1, 3 / 2, 2 / 3, 16 / 9, 9 / 16];
const SAMPLE_COUNT = 610;
/** The error of estimating an area from SAMPLE_COUNT lattice points. */
const SAMPLING_TOLERANCE = 0.008;
const { abs, cos, sin } = Math;

/** Estimates the covered share from a Fibonacci lattice, independently of the polygon clipping under test. */
function sampleCoveredShare(box, others) {
  const nearby = others.filter((other) => other.page === box.page);
  let coveredCount = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const u = ((index + 0.5) / SAMPLE_COUNT - 0.5) * box.width * box.scale;
    const v = ((((index * 377) % SAMPLE_COUNT) + 0.5) / SAMPLE_COUNT - 0.5) * box.height * box.scale;
    const x = box.x + u * cos(box.rotation) - v * sin(box.rotation);
    const y = box.y + u * sin(box.rotation) + v * cos(box.rotation);
    const isCovered = nearby.some(
      (other) =>
        abs((x - other.x) * cos(other.rotation) + (y - other.y) * sin(other.rotation)) <
          (other.width * other.scale) / 2 &&
        abs((y - other.y) * cos(other.rotation) - (x - other.x) * sin(other.rotation)) <
          (other.height * other.scale) / 2,
    );
    if (isCovered) coveredCount++;
  }
  return coveredCount / SAMPLE_COUNT;
}

function createBoard(seed, photoCount) {
  const random = createSeededRandom(seed);
  const photos = [];
  while (photos.length < photoCount) {
    const shape = { kind: "photo", ...getFramedSize(getRandomElement(random, ASPECT_RATIOS)) };
    photos.push({ ...shape, ...placeInNotebook(random, shape, photos, photos.at(-1)?.page ?? 0) });
  }
  return photos;
}

describe.each([
  [1000, 10],
  [100, 50],
])("%i seeded boards of %i photos", (boardCount, photoCount) => {
  const boards = createRange(boardCount).map((seed) => createBoard(seed, photoCount));

  test("at least 99% of placements overlap earlier photos by 5-25%", () => {
    const overlaps = boards.flatMap((photos) =>
      photos.flatMap((photo, index) =>
        photos[index - 1]?.page === photo.page ? [sampleCoveredShare(photo, photos.slice(0, index))] : [],
      ),
    );
    const inBand = overlaps.filter((share) => share >= 0.05 - SAMPLING_TOLERANCE && share <= 0.25 + SAMPLING_TOLERANCE);
    expect(inBand.length / overlaps.length).toBeGreaterThanOrEqual(0.99);
  });

  test("no photo ends more than 35% covered", () => {
    const coveredShares = boards.flatMap((photos) =>
      photos.map((photo, index) => sampleCoveredShare(photo, photos.slice(index + 1))),
    );
    expect(Math.max(...coveredShares)).toBeLessThanOrEqual(0.35);
  });

  test("every photo is tilted by 2-6 degrees", () => {
    const tilts = boards.flat().map(({ rotation }) => abs((rotation * 180) / Math.PI));
    expect(tilts.filter((degrees) => degrees < 2 || degrees > 6)).toEqual([]);
  });

  test("the first ten photos fit on one page in at least 99% of boards", () => {
    expect(boards.filter((photos) => photos[9].page === 0).length / boardCount).toBeGreaterThanOrEqual(0.99);
  });
});

test("a page's first photo goes to the upper middle", () => {
  const [photo] = createBoard(1, 1);
  expect(abs(photo.x / PAGE_WIDTH - 0.5)).toBeLessThan(0.1);
  expect(photo.y).toBeLessThan(PAGE_HEIGHT / 3);
});

describe("in a notebook", () => {
  let runtime;
  let notebookId;

  beforeEach(() => {
    runtime = createTestRuntime({ isPremium: true });
    notebookId = createNotebook(runtime, "This year").id;
  });

  test("photos never cover a note", () => {
    const note = addNote(runtime, notebookId).item;
    const photos = createRange(20).map(() => addPhoto(runtime, notebookId).item);
    expect(sampleCoveredShare(note, photos)).toBe(0);
  });

  test("placing a photo moves no earlier item", () => {
    const first = addPhoto(runtime, notebookId).item;
    createRange(9).forEach(() => addPhoto(runtime, notebookId));
    expect(getRecords(runtime).items.get(first.id)).toBe(first);
  });

  test("a 10:1 panorama fits the page's width", () => {
    expect(addPhoto(runtime, notebookId, { width: 2040, height: 204 }).item.width).toBeLessThan(PAGE_WIDTH);
  });

  test("a card lands beside its photo without burying it", () => {
    const photo = addPhoto(runtime, notebookId).item;
    addCard(runtime, notebookId, addAffirmation(runtime, { photoItemId: photo.id }).affirmation);
    const card = [...getRecords(runtime).items.values()].at(-1);
    expect(getDistance(card, photo)).toBeLessThan(photo.width);
    expect(getOverlapShare(photo, [card])).toBeLessThan(0.1);
  });

  test("a long card buries no photo of a full page", () => {
    const photos = createRange(10).map(() => addPhoto(runtime, notebookId).item);
    const fields = { text: "I wake up by the sea. ".repeat(6), photoItemId: photos[0].id };
    addCard(runtime, notebookId, addAffirmation(runtime, fields).affirmation);
    const card = [...getRecords(runtime).items.values()].at(-1);
    expect(Math.max(...photos.map((photo) => sampleCoveredShare(photo, [card])))).toBeLessThan(0.16);
  });

  test("tape lands on the top edge of a photo", () => {
    const photo = addPhoto(runtime, notebookId).item;
    const tape = addArt(runtime, notebookId, "tape", "stripes").item;
    expect(getDistance(tape, getBoxPoint(photo, 0, -1))).toBeLessThan(photo.width / 10);
  });
});
