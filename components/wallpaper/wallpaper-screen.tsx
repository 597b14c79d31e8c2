import { type ReactNode, useRef, useState } from "react";
import { PixelRatio, View } from "react-native";
import { ScopedTheme } from "uniwind";

import { RouteRecord } from "@/components/navigation/route-record";
import { AppText, Button, Notice, Row, RowGroup, Screen, StackHeader } from "@/components/ui";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { selectDailyAffirmation } from "@/services/daily-pick";
import { getFitScale, type Size } from "@/utils/board/page";
import type { Notebook } from "@/utils/records/schema";

import { CLOCK_HEIGHT_FRACTION, Wallpaper } from "./wallpaper";

const FILE_NAME = "moonpress-wallpaper.png";

/** Shrinks a screen-sized wallpaper by a transform, so the captured view keeps its full size, and adds a mock clock. */
function LockScreenPreview({
  screenSize,
  children,
}: {
  readonly screenSize: Size;
  readonly children: ReactNode;
}): ReactNode {
  const time = useAppStore((state) => state.now.time);
  const [area, layoutProps] = useLayoutSize();
  const clockHeight = screenSize.height * CLOCK_HEIGHT_FRACTION;
  return (
    <View
      accessible
      role="img"
      aria-label="Wallpaper preview"
      className="mx-4 flex-1 items-center justify-center overflow-hidden"
      {...layoutProps}
    >
      {area && (
        <View
          aria-hidden
          className="absolute overflow-hidden rounded-[44px]"
          style={{ ...screenSize, transform: [{ scale: getFitScale(screenSize, area) }] }}
        >
          {children}
          <AppText
            tone="onItem"
            allowFontScaling={false}
            className="absolute inset-x-0 text-center font-light"
            style={{ top: clockHeight * 0.35, fontSize: clockHeight / 3, lineHeight: clockHeight / 2.4 }}
          >
            {time}
          </AppText>
        </View>
      )}
    </View>
  );
}

function WallpaperEditor({ notebook }: { readonly notebook: Notebook }): ReactNode {
  const { fileSharing } = useRuntime().services;
  const dailyText = useAppStore(selectDailyAffirmation)?.text ?? null;
  // The app draws edge to edge, so this screen's own size is the size of the display.
  const [screenSize, layoutProps] = useLayoutSize();
  const [hasCaption, setHasCaption] = useState(true);
  const [status, setStatus] = useState<"idle" | "saving" | "failed">("idle");
  const wallpaperRef = useRef<View>(null);

  const handleSave = (): void => {
    if (wallpaperRef.current === null || screenSize === null) return;
    const sizePx = {
      width: PixelRatio.getPixelSizeForLayoutSize(screenSize.width),
      height: PixelRatio.getPixelSizeForLayoutSize(screenSize.height),
    };
    setStatus("saving");
    fileSharing
      .shareViewImage(wallpaperRef.current, sizePx, FILE_NAME)
      .then(() => setStatus("idle"))
      .catch(() => setStatus("failed"));
  };

  return (
    <View className="flex-1" {...layoutProps}>
      <Screen hasBottomBar={false}>
        <StackHeader title="Wallpaper" />
        {screenSize && (
          <LockScreenPreview screenSize={screenSize}>
            {/* The image stays up all day, so it does not depend on the hour at which it is made. */}
            <ScopedTheme theme="light">
              <Wallpaper
                ref={wallpaperRef}
                notebook={notebook}
                size={screenSize}
                caption={hasCaption ? dailyText : null}
              />
            </ScopedTheme>
          </LockScreenPreview>
        )}
        <View className="gap-3 p-4">
          {dailyText !== null && (
            <RowGroup>
              <Row label="Show today's line" isChecked={hasCaption} onPress={() => setHasCaption(!hasCaption)} />
            </RowGroup>
          )}
          {status === "failed" && (
            <Notice isError message="Couldn't make the image. Free some storage and try again." />
          )}
          <Button label="Save image" isBusy={status === "saving"} onPress={handleSave} />
        </View>
      </Screen>
    </View>
  );
}

export function WallpaperScreen(): ReactNode {
  return (
    <RouteRecord table="notebooks" param="notebookId">
      {(notebook) => <WallpaperEditor notebook={notebook} />}
    </RouteRecord>
  );
}
