import { router } from "expo-router";
import type { ReactNode } from "react";

import { goBack } from "@/components/navigation/go-back";
import { RouteRecord } from "@/components/navigation/route-record";
import { Row, RowGroup, Sheet } from "@/components/ui";
import { useRuntime } from "@/hooks/use-runtime";
import { requestConfirmation } from "@/services/messages";
import { deleteNotebook } from "@/services/notebooks";
import type { Notebook } from "@/utils/records/schema";

export function NotebookMenuSheet(): ReactNode {
  const runtime = useRuntime();

  const confirmDelete = (notebook: Notebook): void => {
    goBack();
    requestConfirmation(runtime, {
      title: `Delete “${notebook.title}”?`,
      message:
        "Its pages and the photos on them will be gone for good. Fulfilled wishes stay in your album, and your affirmations are kept.",
      confirmLabel: "Delete",
      onConfirm: () => deleteNotebook(runtime, notebook),
    });
  };

  return (
    <RouteRecord table="notebooks">
      {(notebook) => (
        <Sheet title={notebook.title}>
          <RowGroup>
            <Row
              icon="edit"
              label="Rename"
              onPress={() => router.replace({ pathname: "/notebook-title", params: { id: notebook.id } })}
            />
            <Row icon="trash" label="Delete" isDestructive onPress={() => confirmDelete(notebook)} />
          </RowGroup>
        </Sheet>
      )}
    </RouteRecord>
  );
}
