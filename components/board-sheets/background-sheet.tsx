import type { ReactNode } from "react";

import { RouteRecord } from "@/components/navigation/route-record";
import { BackgroundChoices } from "@/components/premium/catalog-choices";
import { Sheet } from "@/components/ui";
import { useRuntime } from "@/hooks/use-runtime";
import { buildSetBackgroundEdit } from "@/utils/edits/notebooks";

import { submitBoardEdit } from "./submit-edit";

export function BackgroundSheet(): ReactNode {
  const runtime = useRuntime();
  return (
    <RouteRecord table="notebooks" param="notebookId">
      {(notebook) => (
        <Sheet title="Paper">
          <BackgroundChoices
            storedId={notebook.backgroundKind}
            onSelect={(kind) => submitBoardEdit(runtime, notebook.id, buildSetBackgroundEdit(notebook, kind))}
          />
        </Sheet>
      )}
    </RouteRecord>
  );
}
