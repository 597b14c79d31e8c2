export type GuideId = "rabbit" | "fox" | "owl" | "cat";

export type GuideMessageKey =
  | "emptyShelf"
  | "emptyBoard"
  | "emptyAffirmations"
  | "emptyToday"
  | "emptyAlbum"
  | "gestureHint"
  | "newMoon"
  | "fullMoon"
  | "fulfilled";

export interface Guide {
  readonly id: GuideId;
  readonly name: string;
  readonly description: string;
  readonly messages: Readonly<Record<GuideMessageKey, string>>;
}

/** The first guide is the default. */
export const GUIDES = [
  {
    id: "rabbit",
    name: "Mochi",
    description: "A gentle moon rabbit",
    messages: {
      emptyShelf: "Every wish needs somewhere to live. Shall we start your first notebook?",
      emptyBoard: "A fresh page, all yours. Paste in a photo of something you hope for.",
      emptyAffirmations: "Put one wish into words, as if it were already true. A small one is fine.",
      emptyToday: "Give me one affirmation to keep, and I'll bring it to you each morning.",
      emptyAlbum: "When a wish comes true, hold its photo and mark it. I'll press a flower for you.",
      gestureHint: "Drag to move it. Use two fingers to turn and resize, or hold it for more.",
      newMoon: "The sky is clear paper tonight. Shall we put down something you hope for?",
      fullMoon: "My moon is round and bright. Let's look back at how far you've come.",
      fulfilled: "It came true! I've pressed a flower for it. Come and see it in your album.",
    },
  },
  {
    id: "fox",
    name: "Kohaku",
    description: "A bold, wandering fox",
    messages: {
      emptyShelf: "No map, no adventure! Start a notebook and we'll be off.",
      emptyBoard: "Fresh snow, not one pawprint! Paste in a photo of where we're heading.",
      emptyAffirmations: "What are we chasing? Say it boldly, as if you'd caught it already.",
      emptyToday: "We need a trail to follow. Jot down an affirmation and I'll lead the way!",
      emptyAlbum: "Our treasure goes here. Caught a wish? Hold its photo and mark it!",
      gestureHint: "Quick tricks! Drag to move, two fingers to turn and resize, hold for more.",
      newMoon: "A dark night is best for setting out. Name your boldest wish!",
      fullMoon: "The whole trail is lit! Turn round and count what you've caught.",
      fulfilled: "Caught it! Go and admire it in the album, then pick our next trail.",
    },
  },
  {
    id: "owl",
    name: "Fuku",
    description: "A wise, bookish owl",
    messages: {
      emptyShelf: "Every library began with a single volume. Pray begin your first notebook.",
      emptyBoard: "We steer towards what we see. Place a photo here, and consult it often.",
      emptyAffirmations: "Ink remembers what the mind forgets. Set down one wish in the present tense.",
      emptyToday: "A day goes better with a text to study. Compose an affirmation to begin.",
      emptyAlbum: "The archive awaits. When a wish has ripened, hold its photo and mark it so.",
      gestureHint: "Observe: drag to move, two fingers to turn and resize, and hold for more.",
      newMoon: "The old calendar begins its month tonight. Record what you intend for it.",
      fullMoon: "An excellent light for reading. Let us review the wishes that have ripened.",
      fulfilled: "Duly recorded, and well deserved. You will find its flower in the album.",
    },
  },
  {
    id: "cat",
    name: "Azuki",
    description: "A sleepy, lucky cat",
    messages: {
      emptyShelf: "An empty shelf. Start a notebook, would you? I need something to nap on.",
      emptyBoard: "Mm, a warm blank page. Paste in a photo before I lie on it.",
      emptyAffirmations: "Say what you want as if it's already yours. It always works for me.",
      emptyToday: "Nothing to read yet. Scribble an affirmation and I may even get up for it.",
      emptyAlbum: "Good things come to those who nap. When one does, hold its photo and mark it.",
      gestureHint: "Drag to move. Two fingers to turn and resize. Hold for more. No claws.",
      newMoon: "Even the moon is asleep. Slip a wish under its pillow.",
      fullMoon: "A full saucer of milk up there. Curl up and count your good luck.",
      fulfilled: "Knew it would. Purr. Go and bask in your album for a while.",
    },
  },
] as const satisfies readonly Guide[];
