import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { GuidePortrait } from "./guide-portrait";

interface EmptyViewProps {
  readonly title: string;
  readonly message: string;
  /** The actions that lead on from here. */
  readonly children?: ReactNode;
}

export function EmptyView({ title, message, children }: EmptyViewProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-4">
      <GuidePortrait size={136} />
      <AppText role="heading" aria-level={2} variant="subtitle" className="text-center font-serif">
        {title}
      </AppText>
      <View className="w-full max-w-80">
        <AppText variant="note" tone="muted" className="text-center">
          {message}
        </AppText>
      </View>
      <View className="max-w-full items-center gap-1 pt-3">{children}</View>
    </View>
  );
}
