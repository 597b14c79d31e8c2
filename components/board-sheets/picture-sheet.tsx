import type { ReactNode } from "react";

import { RouteRecord } from "@/components/navigation/route-record";
import { Sheet } from "@/components/ui";

import { ArtGrid } from "./art-grid";

export function PictureSheet(): ReactNode {
  return (
    <RouteRecord table="notebooks" param="notebookId">
      {({ id }) => (
        <Sheet title="Pictures">
          <ArtGrid kind="picture" notebookId={id} />
        </Sheet>
      )}
    </RouteRecord>
  );
}
