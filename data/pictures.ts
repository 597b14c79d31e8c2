/** The built-in pictures in display order. The free tier includes the first three. */
export const PICTURES = [
  { id: "home", name: "A home" },
  { id: "travel", name: "A journey" },
  { id: "love", name: "Love" },
  { id: "health", name: "Good health" },
  { id: "work", name: "Good work" },
  { id: "study", name: "Study" },
  { id: "savings", name: "Savings" },
  { id: "rest", name: "Rest" },
  { id: "family", name: "Family" },
  { id: "friends", name: "Friends" },
  { id: "pet", name: "A pet" },
  { id: "garden", name: "A garden" },
  { id: "sea", name: "The sea" },
  { id: "summit", name: "The summit" },
  { id: "music", name: "Music" },
  { id: "cooking", name: "Cooking" },
  { id: "shop", name: "A little shop" },
  { id: "celebration", name: "A celebration" },
] as const;

export type PictureId = (typeof PICTURES)[number]["id"];

/** Width divided by height, equal for every picture. */
export const PICTURE_ASPECT_RATIO = 4 / 3;
