import type Ionicons from "@expo/vector-icons/Ionicons";
import type { SFSymbol } from "expo-symbols";

interface IconSource {
  readonly symbol: SFSymbol;
  readonly ionicon: keyof typeof Ionicons.glyphMap;
}

export const ICONS = {
  add: { symbol: "plus", ionicon: "add-outline" },
  alert: { symbol: "exclamationmark.circle", ionicon: "alert-circle-outline" },
  arrowDown: { symbol: "arrow.down", ionicon: "arrow-down-outline" },
  arrowLeft: { symbol: "arrow.left", ionicon: "arrow-back-outline" },
  arrowRight: { symbol: "arrow.right", ionicon: "arrow-forward-outline" },
  arrowUp: { symbol: "arrow.up", ionicon: "arrow-up-outline" },
  bed: { symbol: "bed.double", ionicon: "bed-outline" },
  check: { symbol: "checkmark", ionicon: "checkmark-outline" },
  chevronLeft: { symbol: "chevron.left", ionicon: "chevron-back-outline" },
  chevronRight: { symbol: "chevron.right", ionicon: "chevron-forward-outline" },
  clock: { symbol: "clock", ionicon: "time-outline" },
  close: { symbol: "xmark", ionicon: "close-outline" },
  contract: { symbol: "arrow.down.right.and.arrow.up.left", ionicon: "contract-outline" },
  decoration: { symbol: "scissors", ionicon: "cut-outline" },
  document: { symbol: "doc.text", ionicon: "document-text-outline" },
  download: { symbol: "square.and.arrow.down", ionicon: "download-outline" },
  edit: { symbol: "square.and.pencil", ionicon: "create-outline" },
  expand: { symbol: "arrow.up.left.and.arrow.down.right", ionicon: "expand-outline" },
  flower: { symbol: "camera.macro", ionicon: "flower-outline" },
  globe: { symbol: "globe.asia.australia", ionicon: "earth-outline" },
  grid: { symbol: "square.grid.2x2", ionicon: "grid-outline" },
  hidden: { symbol: "eye.slash", ionicon: "eye-off-outline" },
  info: { symbol: "info.circle", ionicon: "information-circle-outline" },
  lock: { symbol: "lock", ionicon: "lock-closed-outline" },
  moon: { symbol: "moon", ionicon: "moon-outline" },
  more: { symbol: "ellipsis", ionicon: "ellipsis-horizontal" },
  move: { symbol: "arrow.up.and.down.and.arrow.left.and.right", ionicon: "move-outline" },
  pages: { symbol: "doc.on.doc", ionicon: "copy-outline" },
  palette: { symbol: "paintpalette", ionicon: "color-palette-outline" },
  paw: { symbol: "pawprint", ionicon: "paw-outline" },
  photo: { symbol: "photo", ionicon: "image-outline" },
  picture: { symbol: "paintbrush.pointed", ionicon: "brush-outline" },
  refresh: { symbol: "arrow.clockwise", ionicon: "refresh-outline" },
  rotateLeft: { symbol: "arrow.turn.up.left", ionicon: "return-up-back-outline" },
  rotateRight: { symbol: "arrow.turn.up.right", ionicon: "return-up-forward-outline" },
  share: { symbol: "square.and.arrow.up", ionicon: "share-outline" },
  shelf: { symbol: "books.vertical", ionicon: "library-outline" },
  shield: { symbol: "checkmark.shield", ionicon: "shield-checkmark-outline" },
  sliders: { symbol: "slider.horizontal.3", ionicon: "options-outline" },
  sparkles: { symbol: "sparkles", ionicon: "sparkles-outline" },
  star: { symbol: "star", ionicon: "star-outline" },
  starFilled: { symbol: "star.fill", ionicon: "star" },
  sun: { symbol: "sun.max", ionicon: "sunny-outline" },
  trash: { symbol: "trash", ionicon: "trash-outline" },
  undo: { symbol: "arrow.uturn.backward", ionicon: "arrow-undo-outline" },
  unlock: { symbol: "lock.open", ionicon: "lock-open-outline" },
  wallpaper: { symbol: "iphone", ionicon: "phone-portrait-outline" },
} as const satisfies Record<string, IconSource>;

export type IconName = keyof typeof ICONS;
