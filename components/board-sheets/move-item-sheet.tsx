import type { ReactNode } from "react";

import { RouteRecord } from "@/components/navigation/route-record";
import { Row, RowGroup, Sheet } from "@/components/ui";
import { useNotebookItems } from "@/hooks/use-records";
import { useRuntime } from "@/hooks/use-runtime";
import { createEditContext } from "@/services/edit-context";
import { createRange } from "@/utils/array";
import { buildMoveToPageEdit } from "@/utils/edits/items";
import { countUsedPages, getPageItems } from "@/utils/records/queries";
import type { BoardItem } from "@/utils/records/schema";
import { formatCount } from "@/utils/text";

import { submitBoardEdit } from "./submit-edit";

function PageList({ item }: { readonly item: BoardItem }): ReactNode {
  const runtime = useRuntime();
  const items = useNotebookItems(item.notebookId);
  const usedPageCount = countUsedPages(items);
  const otherPages = createRange(usedPageCount).filter((page) => page !== item.page);
  const moveToPage = (page: number): void => {
    submitBoardEdit(runtime, item.notebookId, buildMoveToPageEdit(createEditContext(runtime), item, page));
  };

  return (
    <Sheet title="Move to another page">
      <RowGroup>
        {otherPages.map((page) => (
          <Row key={page} icon="document" label={`Page ${page + 1}`} onPress={() => moveToPage(page)}>
            {formatCount(getPageItems(items, page).length, "item")}
          </Row>
        ))}
        <Row icon="add" label="A new page" onPress={() => moveToPage(usedPageCount)} />
      </RowGroup>
    </Sheet>
  );
}

export function MoveItemSheet(): ReactNode {
  return <RouteRecord table="items">{(item) => <PageList item={item} />}</RouteRecord>;
}
