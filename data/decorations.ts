export const TAPES = [
  { id: "stripes", name: "Pink stripes" },
  { id: "gingham", name: "Green gingham" },
  { id: "dots", name: "Yellow dots" },
  { id: "waves", name: "Blue waves" },
  { id: "blossoms", name: "Plum blossoms" },
  { id: "stars", name: "Night sky" },
  { id: "leaves", name: "Leafy vine" },
  { id: "arrows", name: "Purple arrows" },
  { id: "lemons", name: "Lemons" },
  { id: "lattice", name: "Orange lattice" },
] as const;

export type TapeId = (typeof TAPES)[number]["id"];

/** Width divided by height, equal for every tape. */
export const TAPE_ASPECT_RATIO = 600 / 160;

/** Every sticker image is square. */
export const STICKERS = [
  { id: "moon", name: "Crescent moon" },
  { id: "star", name: "Star" },
  { id: "heart", name: "Heart" },
  { id: "sun", name: "Sun" },
  { id: "blossom", name: "Cherry blossom" },
  { id: "clover", name: "Four-leaf clover" },
  { id: "fuji", name: "Mount Fuji" },
  { id: "crane", name: "Paper crane" },
  { id: "daruma", name: "Daruma doll" },
  { id: "cat", name: "Lucky cat" },
  { id: "bird", name: "Bluebird" },
  { id: "tea", name: "Cup of tea" },
  { id: "letter", name: "Letter" },
  { id: "rainbow", name: "Rainbow" },
  { id: "strawberry", name: "Strawberry" },
  { id: "key", name: "Key" },
] as const;

export type StickerId = (typeof STICKERS)[number]["id"];

/** Sticky notes are drawn by the app and have no image. */
export const NOTE_COLORS = [
  { id: "yellow", name: "Yellow" },
  { id: "pink", name: "Pink" },
  { id: "green", name: "Green" },
  { id: "blue", name: "Blue" },
] as const;

export type NoteColorId = (typeof NOTE_COLORS)[number]["id"];
