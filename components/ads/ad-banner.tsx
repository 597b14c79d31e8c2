import { useIsFocused } from "expo-router";
import { type ComponentType, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import type { AdSlot } from "@/services/types";
import { selectTier } from "@/store/selectors";

const LOAD_TIMEOUT_MS = 2000;

function LoadedAd({ adSlot }: { readonly adSlot: AdSlot }): ReactNode {
  const isFocused = useIsFocused();
  const [ad, setAd] = useState<{ readonly Component: ComponentType } | null>(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isPending = true;
    const settleRequest = (Component: ComponentType | null): void => {
      if (isPending) setAd(Component && { Component });
      isPending = false;
    };
    const timeout = setTimeout(() => settleRequest(null), LOAD_TIMEOUT_MS);
    adSlot
      .loadAd()
      .then(settleRequest)
      .catch(() => settleRequest(null));
    return () => {
      isPending = false;
      clearTimeout(timeout);
    };
  }, [adSlot, isFocused]);

  if (ad === null) return null;
  return (
    <View testID="ad-slot" className="pt-6">
      <ad.Component />
    </View>
  );
}

/** The free tier's ad. Mount it last in a scrolling screen, where its arrival covers nothing and moves no control. */
export function AdBanner(): ReactNode {
  const { adSlot } = useRuntime().services;
  const tier = useAppStore(selectTier);
  return adSlot === null || tier === "premium" ? null : <LoadedAd adSlot={adSlot} />;
}
