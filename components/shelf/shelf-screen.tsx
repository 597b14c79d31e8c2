import { router } from "expo-router";
import type { ReactNode } from "react";

import { AdBanner } from "@/components/ads/ad-banner";
import { RestoreLink } from "@/components/backup/restore-link";
import { checkCapacity } from "@/components/premium/limit-guard";
import { Button, EmptyView, GridList, Screen, ScrollScreen, TabHeader } from "@/components/ui";
import { useGuideMessage } from "@/hooks/use-records";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { getSortedNotebooks } from "@/utils/records/queries";

import { NotebookTile } from "./notebook-tile";

export function ShelfScreen(): ReactNode {
  const runtime = useRuntime();
  const notebooks = useAppStore((state) => state.records.notebooks);
  const emptyMessage = useGuideMessage("emptyShelf");

  const openNewNotebook = (): void => {
    if (checkCapacity(runtime, { kind: "notebook" })) router.navigate("/notebook-title");
  };

  if (notebooks.size === 0) {
    return (
      <ScrollScreen>
        <TabHeader title="Shelf" />
        <EmptyView title="Welcome to Moonpress" message={emptyMessage}>
          <Button label="New notebook" onPress={openNewNotebook} />
          <RestoreLink />
        </EmptyView>
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <GridList
        sections={[{ cells: getSortedNotebooks(notebooks) }]}
        renderCell={(notebook, width) => <NotebookTile key={notebook.id} notebook={notebook} width={width} />}
        header={<TabHeader title="Shelf" action={{ icon: "add", label: "New notebook", onPress: openNewNotebook }} />}
        footer={<AdBanner />}
      />
    </Screen>
  );
}
