import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button, EmptyView, ScrollScreen } from "@/components/ui";

/** Shown for an unknown route, and for a link to a record that no longer exists. */
export function NotFoundScreen({ subject = "page" }: { readonly subject?: string }): ReactNode {
  return (
    <ScrollScreen hasBottomBar={false}>
      <EmptyView title={`This ${subject} isn't here`} message="It may have been deleted, or the link may be mistyped.">
        <Button label="Back to the shelf" onPress={() => router.dismissTo("/")} />
      </EmptyView>
    </ScrollScreen>
  );
}
