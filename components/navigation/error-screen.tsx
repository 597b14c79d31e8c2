import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { Button, EmptyView, ScrollScreen } from "@/components/ui";

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen hasBottomBar={false}>
      <EmptyView
        title="Something went wrong"
        message="This screen couldn't be drawn. Your photos and words are untouched."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyView>
    </ScrollScreen>
  );
}
