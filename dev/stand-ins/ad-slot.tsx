import type { ReactNode } from "react";
import { Text, View } from "react-native";

import type { AdSlot } from "@/services/types";

import type { SwitchStore } from "../switches";
import { sleep } from "./sleep";

const SLOW_RESPONSE_MS = 15_000;

function PlaceholderAd(): ReactNode {
  return (
    <View className="min-h-13 items-center justify-center rounded-2xl border border-dashed border-border">
      <Text className="text-[13px] tracking-widest text-muted-foreground">Advertisement</Text>
    </View>
  );
}

export function createLocalAdSlot(switches: SwitchStore, isOnline = (): boolean => true): AdSlot {
  return {
    async loadAd() {
      const { adMode } = switches.getState();
      if (!isOnline()) throw new Error("The ad network is unreachable");
      if (adMode === "refused") throw new Error("The ad request was refused");
      if (adMode === "slow") await sleep(SLOW_RESPONSE_MS);
      return PlaceholderAd;
    },
  };
}
