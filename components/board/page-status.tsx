import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, Card, FadeInView, GuidePortrait, ProgressBar, SHADOWS } from "@/components/ui";
import { useAppStore } from "@/hooks/use-runtime";
import { selectGuide } from "@/store/selectors";

/** On a fuller page the hint would cover items. */
const MAX_ITEM_COUNT_FOR_HINT = 5;

interface PageStatusProps {
  readonly itemCount: number;
  readonly isLocked: boolean;
}

function StatusCard({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <FadeInView className="absolute inset-x-3 bottom-3">
      <Card className="flex-row items-center gap-2 p-3" style={{ boxShadow: SHADOWS.raised }}>
        {children}
      </Card>
    </FadeInView>
  );
}

/** What is said over the page: import progress, the invitation of an empty page, or the first gesture hint. */
export function PageStatus({ itemCount, isLocked }: PageStatusProps): ReactNode {
  const importProgress = useAppStore((state) => state.importProgress);
  const isHintSeen = useAppStore((state) => state.settings.gestureHintSeen);
  const isBusy = useAppStore((state) => state.exitingItem !== null || state.banner !== null);
  const { messages } = useAppStore(selectGuide);

  if (importProgress !== null) {
    const { completed, total } = importProgress;
    return (
      <StatusCard>
        <View className="flex-1 gap-2">
          <AppText variant="note">{`Pasting photo ${Math.min(completed + 1, total)} of ${total}…`}</AppText>
          <ProgressBar label="Pasting photos" fraction={completed / total} />
        </View>
      </StatusCard>
    );
  }
  if (isLocked || isBusy) return null;
  if (itemCount === 0) {
    return (
      <FadeInView className="flex-1 items-center justify-center gap-1 px-5">
        <GuidePortrait size={104} />
        <Card className="max-w-64 border border-border py-3">
          <AppText variant="note" tone="muted" maxFontSizeMultiplier={1.5} className="text-center">
            {messages.emptyBoard}
          </AppText>
        </Card>
      </FadeInView>
    );
  }
  if (isHintSeen || itemCount > MAX_ITEM_COUNT_FOR_HINT) return null;
  return (
    <StatusCard>
      <GuidePortrait size={44} />
      <AppText variant="caption" className="flex-1">
        {messages.gestureHint}
      </AppText>
    </StatusCard>
  );
}
