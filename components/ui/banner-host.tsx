import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { dismissBanner } from "@/services/messages";
import { saveState } from "@/services/persistence";
import type { Banner } from "@/store/state";

import { AppText } from "./app-text";
import { Button } from "./button";
import { FadeInView } from "./fade-in-view";
import { GuidePortrait } from "./guide-portrait";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { SHADOWS } from "./shadows";

const BANNER_TIMEOUT_MS = 8000;

/** Clears the tab bar, and the board's toolbar with its page controls. */
const BOTTOM_OFFSET_PT = 108;

const CARD_CLASSES =
  "w-full max-w-120 flex-row flex-wrap items-center justify-end rounded-2xl border border-border bg-card py-1 pr-1 pl-3";

const SAVE_FAILED_MESSAGE = "Your latest changes couldn't be saved. Storage may be full.";

interface BannerCardProps extends Banner {
  readonly onDismiss?: () => void;
}

function BannerCard({ message, tone, action, onDismiss }: BannerCardProps): ReactNode {
  useAnnouncement(message);
  const handleAction = (): void => {
    onDismiss?.();
    action?.onPress();
  };
  const button = action && <Button variant="link" label={action.label} onPress={handleAction} />;

  if (tone === "error") {
    return (
      <FadeInView role="alert" offsetY={12} className={CARD_CLASSES} style={{ boxShadow: SHADOWS.floating }}>
        <Icon name="alert" tone="destructive" />
        <View className="flex-1 items-start">
          <AppText variant="note" className="py-2 pl-3">
            {message}
          </AppText>
          {button}
        </View>
        {onDismiss && <IconButton icon="close" label="Dismiss" tone="muted" onPress={onDismiss} />}
      </FadeInView>
    );
  }
  // A transient banner lets touches through to the page, except on its button.
  return (
    <FadeInView
      role="alert"
      offsetY={12}
      pointerEvents="box-none"
      className={CARD_CLASSES}
      style={{ boxShadow: SHADOWS.floating }}
    >
      <View pointerEvents="none" className="min-w-[8rem] flex-1 flex-row items-center gap-2">
        {tone === "guide" && <GuidePortrait size={44} />}
        <AppText variant={tone === "guide" ? "caption" : "note"} className="flex-1 py-2">
          {message}
        </AppText>
      </View>
      {button}
    </FadeInView>
  );
}

/** Shows messages that carry an action or need more time than a toast. Errors stay until they are dismissed. */
export function BannerHost(): ReactNode {
  const runtime = useRuntime();
  const banner = useAppStore((state) => state.banner);
  const hasSaveFailed = useAppStore((state) => state.hasSaveFailed);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (banner === null || banner.tone === "error") return undefined;
    const timeout = setTimeout(() => dismissBanner(runtime, banner), BANNER_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [runtime, banner]);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center gap-2"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET_PT }}
    >
      {hasSaveFailed && (
        <BannerCard
          tone="error"
          message={SAVE_FAILED_MESSAGE}
          action={{ label: "Try again", onPress: () => void saveState(runtime) }}
        />
      )}
      {banner && <BannerCard key={banner.message} {...banner} onDismiss={() => dismissBanner(runtime, banner)} />}
    </View>
  );
}
