import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "@/components/navigation/go-back";
import { mergeClasses } from "@/utils/class-names";

import { Backdrop } from "./backdrop";
import { FadeInView } from "./fade-in-view";
import { IconButton } from "./icon-button";
import { SHADOWS } from "./shadows";
import { UserText } from "./user-text";

const TOP_GAP_PT = 12;

interface SheetProps {
  readonly title: string;
  /** Stays above the keyboard while the content scrolls. */
  readonly footer?: ReactNode;
  /** False keeps the screen behind in full view, for a sheet that changes it. */
  readonly isDimmed?: boolean;
  readonly isAtTop?: boolean;
  readonly children?: ReactNode;
}

/** The frame of every route in app/(sheets). */
export function Sheet({ title, footer, isDimmed, isAtTop, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className={isAtTop ? "flex-1 px-2" : "flex-1 justify-end"}
      style={{ paddingTop: insets.top + TOP_GAP_PT }}
    >
      <Backdrop isDimmed={isDimmed} onPress={goBack} />
      <FadeInView
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={goBack}
        offsetY={32}
        className={mergeClasses(
          "w-full max-w-140 shrink self-center bg-background",
          isAtTop ? "rounded-3xl" : "rounded-t-3xl",
        )}
        style={{ paddingBottom: isAtTop ? 0 : insets.bottom, boxShadow: SHADOWS.floating }}
      >
        <View className="flex-row items-center gap-2 pt-3 pr-2 pb-1 pl-5">
          <UserText isTitle role="heading" variant="barTitle" maxFontSizeMultiplier={1.5} className="flex-1">
            {title}
          </UserText>
          <IconButton icon="close" label="Close" tone="muted" onPress={goBack} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName="gap-4 px-4 pt-1 pb-4"
        >
          {children}
        </ScrollView>
        {footer && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}

            style={{ flexGrow: 0, flexShrink: 0, maxHeight: windowHeight / 2 }}
            contentContainerClassName="gap-2 px-4 pt-2 pb-4"
          >
            {footer}
          </ScrollView>
        )}
      </FadeInView>
    </KeyboardAvoidingView>
  );
}
