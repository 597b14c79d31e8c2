import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";

import { AppText } from "./app-text";
import { Icon } from "./icon";

interface NoticeProps {
  readonly message: string;
  readonly isError?: boolean;
  /** A button that resolves the notice. */
  readonly children?: ReactNode;
}

/** An inline message beside the control that caused it. */
export function Notice({ message, isError, children }: NoticeProps): ReactNode {
  useAnnouncement(message);
  const tone = isError ? "destructive" : "default";
  return (
    <View role="alert" className="gap-2 rounded-2xl bg-muted p-3">
      <View className="flex-row items-center gap-2">
        <Icon name="alert" size={20} tone={tone} />
        <AppText variant="note" tone={tone} className="flex-1">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
