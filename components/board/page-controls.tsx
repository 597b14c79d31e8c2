import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useRuntime } from "@/hooks/use-runtime";
import { getLastOpenablePage, turnPage } from "@/services/board";

interface PageControlsProps {
  readonly notebookId: string;
  readonly page: number;
  readonly usedPageCount: number;
  readonly isLocked: boolean;
}

export function PageControls({ notebookId, page, usedPageCount, isLocked }: PageControlsProps): ReactNode {
  const runtime = useRuntime();
  const isLastPage = page >= getLastOpenablePage(usedPageCount, isLocked);
  const pageLabel = `Page ${page + 1} of ${Math.max(usedPageCount, page + 1)}`;
  useAnnouncement(pageLabel);
  return (
    <View className="flex-row items-center justify-center gap-2">
      <IconButton
        icon="chevronLeft"
        label="Previous page"
        isRepeatable
        tone="muted"
        disabled={page === 0}
        onPress={() => turnPage(runtime, notebookId, -1)}
      />
      <AppText aria-live="polite" variant="caption" tone="muted" className="min-w-20 text-center">
        {pageLabel}
      </AppText>
      <IconButton
        icon="chevronRight"
        label="Next page"
        isRepeatable
        tone="muted"
        disabled={isLastPage}
        onPress={() => turnPage(runtime, notebookId, 1)}
      />
    </View>
  );
}
