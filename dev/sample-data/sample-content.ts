import type { NoteColorId, StickerId, TapeId } from "@/data/decorations";
import type { PictureId } from "@/data/pictures";
import type { BackgroundKind } from "@/utils/records/schema";

/** A crop of a built-in picture. `offset` places the crop in the picture's spare length, from 0 to 1. */
export interface PictureCrop {
  readonly pictureId: PictureId;
  readonly aspectRatio: number;
  readonly offset?: number;
}

export type SamplePose = readonly [x: number, y: number, rotationDegrees: number, scale: number];

export type SampleItem = { readonly pose: SamplePose } & (
  | ({ readonly kind: "photo" } & PictureCrop)
  | { readonly kind: "tape"; readonly assetRef: TapeId }
  | { readonly kind: "sticker"; readonly assetRef: StickerId }
  | { readonly kind: "note"; readonly assetRef: NoteColorId; readonly text: string }
  | { readonly kind: "card"; readonly affirmationKey: keyof typeof SAMPLE_AFFIRMATIONS }
);

interface SampleNotebook {
  readonly title: string;
  readonly backgroundKind: BackgroundKind;
  /** Back to front. */
  readonly items: readonly SampleItem[];
}

export interface SampleFulfillment extends PictureCrop {
  readonly caption: string;
  readonly daysAgo: number;
}

/** `pictureId` links the affirmation to the photo cropped from that picture. */
export const SAMPLE_AFFIRMATIONS = {
  sea: { text: "I wake up to the sound of the sea.", pictureId: "sea" },
  home: { text: "Our home is full of light and laughter.", pictureId: "home" },
  garden: { text: "What I tend a little every day grows.", pictureId: "garden" },
  travel: { text: "I take the slow train and the window seat.", pictureId: "travel" },
  summit: { text: "One step at a time takes me to the top.", pictureId: "summit" },
  health: { text: "I begin each day gently.", pictureId: "health" },
  room: { text: "I make room for what I am asking for.", pictureId: null },
  time: { text: "There is time for everything that matters.", pictureId: null },
} satisfies Record<string, { text: string; pictureId: PictureId | null }>;

export const SAMPLE_NOTEBOOKS: readonly SampleNotebook[] = [
  {
    title: "This year",
    backgroundKind: "grid",
    items: [
      { kind: "photo", pictureId: "sea", aspectRatio: 4 / 3, pose: [208, 178, -4, 1.38] },
      { kind: "photo", pictureId: "pet", aspectRatio: 3 / 4, offset: 0.55, pose: [448, 318, 4, 1.28] },
      { kind: "photo", pictureId: "home", aspectRatio: 1, offset: 0.7, pose: [190, 580, 3, 1.38] },
      { kind: "photo", pictureId: "garden", aspectRatio: 4 / 3, pose: [414, 770, -5, 1.27] },
      { kind: "card", affirmationKey: "sea", pose: [178, 362, -2, 1] },
      { kind: "note", assetRef: "yellow", text: "a garden with one lemon tree", pose: [146, 856, -4, 1.05] },
      { kind: "tape", assetRef: "stripes", pose: [196, 50, -8, 1.05] },
      { kind: "tape", assetRef: "gingham", pose: [468, 160, 9, 1] },
      { kind: "tape", assetRef: "dots", pose: [70, 446, -36, 0.95] },
      { kind: "sticker", assetRef: "sun", pose: [508, 72, 8, 0.95] },
      { kind: "sticker", assetRef: "bird", pose: [462, 566, -6, 1.25] },
      { kind: "sticker", assetRef: "clover", pose: [520, 900, 14, 1] },
    ],
  },
  {
    title: "Far places",
    backgroundKind: "kraft",
    items: [
      { kind: "photo", pictureId: "travel", aspectRatio: 3 / 2, offset: 0.3, pose: [318, 196, 3, 1.72] },
      { kind: "photo", pictureId: "summit", aspectRatio: 3 / 4, offset: 0.4, pose: [168, 498, -5, 1.32] },
      { kind: "photo", pictureId: "love", aspectRatio: 1, pose: [430, 610, 5, 1.2] },
      { kind: "photo", pictureId: "friends", aspectRatio: 4 / 3, pose: [210, 822, -3, 1.3] },
      { kind: "card", affirmationKey: "travel", pose: [432, 402, 2, 1] },
      { kind: "note", assetRef: "pink", text: "Kyoto, in blossom time", pose: [478, 850, 6, 0.98] },
      { kind: "tape", assetRef: "waves", pose: [116, 56, -32, 1] },
      { kind: "tape", assetRef: "waves", pose: [530, 74, 40, 0.95] },
      { kind: "tape", assetRef: "stars", pose: [176, 700, -7, 1] },
      { kind: "sticker", assetRef: "crane", pose: [72, 282, -12, 1.05] },
      { kind: "sticker", assetRef: "blossom", pose: [540, 752, 10, 0.85] },
    ],
  },
  {
    title: "Slow mornings",
    backgroundKind: "plain",
    items: [
      { kind: "photo", pictureId: "health", aspectRatio: 3 / 4, pose: [176, 226, -3, 1.38] },
      { kind: "photo", pictureId: "cooking", aspectRatio: 1, pose: [428, 352, 5, 1.26] },
      { kind: "photo", pictureId: "rest", aspectRatio: 4 / 3, pose: [206, 590, -4, 1.34] },
      { kind: "photo", pictureId: "family", aspectRatio: 4 / 5, offset: 0.65, pose: [440, 792, 4, 1.28] },
      { kind: "card", affirmationKey: "health", pose: [440, 122, 3, 1] },
      { kind: "note", assetRef: "green", text: "Sunday walks, no phones", pose: [160, 850, 3, 1.05] },
      { kind: "tape", assetRef: "leaves", pose: [166, 56, -6, 1.05] },
      { kind: "tape", assetRef: "lemons", pose: [446, 218, 8, 1] },
      { kind: "tape", assetRef: "lattice", pose: [462, 640, -4, 1] },
      { kind: "sticker", assetRef: "tea", pose: [490, 556, 6, 1.05] },
      { kind: "sticker", assetRef: "moon", pose: [64, 476, -10, 0.85] },
      { kind: "sticker", assetRef: "heart", pose: [256, 926, 12, 0.7] },
    ],
  },
];

export const SAMPLE_FULFILLMENTS: readonly SampleFulfillment[] = [
  { pictureId: "shop", aspectRatio: 1, caption: "My own little bakery", daysAgo: 12 },
  { pictureId: "music", aspectRatio: 4 / 3, caption: "I play every evening", daysAgo: 75 },
  { pictureId: "celebration", aspectRatio: 1, caption: "Ten years together", daysAgo: 205 },
  { pictureId: "work", aspectRatio: 4 / 3, caption: "A desk with a view", daysAgo: 298 },
  { pictureId: "savings", aspectRatio: 4 / 3, caption: "A rainy-day fund", daysAgo: 498 },
  { pictureId: "study", aspectRatio: 1, caption: "I pass with honours", daysAgo: 618 },
];
