import { type SharedValue, useSharedValue } from "react-native-reanimated";

import type { HitTarget } from "@/utils/board/hit-test";
import type { BoardItem } from "@/utils/records/schema";

/** An item as the UI thread sees it. It runs ahead of the record while fingers are down. */
export type LiveItem = HitTarget & { readonly isHeld: boolean };

export type LiveItemsById = Record<string, SharedValue<LiveItem>>;

/** The open page's state on the UI thread. Each item has its own shared value, so a move restyles that item alone. */
export interface LivePage {
  readonly items: SharedValue<LiveItemsById>;
  readonly selection: SharedValue<HitTarget | null>;
}

export function createLiveItem({ id, x, y, width, height, rotation, scale, z }: BoardItem): LiveItem {
  return { id, x, y, width, height, rotation, scale, z, isHeld: false };
}

/** At module level because, inside a hook, React Compiler would hoist the callback out of the worklet. */
export function readLiveItems(items: LivePage["items"]): LiveItem[] {
  "worklet";
  return Object.values(items.get()).map((liveItem) => liveItem.get());
}

export function useLivePage(): LivePage {
  const items = useSharedValue<LiveItemsById>({});
  const selection = useSharedValue<HitTarget | null>(null);
  return { items, selection };
}
