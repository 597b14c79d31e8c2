import type { ReactNode } from "react";

import { getMenuActions, ITEM_KIND_NAMES } from "@/components/board/item-actions";
import { goBack } from "@/components/navigation/go-back";
import { RouteRecord } from "@/components/navigation/route-record";
import { MissingPhotoNotice } from "@/components/photos/missing-photo-notice";
import { Row, RowGroup, Sheet } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { selectIsLocked } from "@/store/selectors";
import type { BoardItem } from "@/utils/records/schema";

function ItemMenu({ item }: { readonly item: BoardItem }): ReactNode {
  const runtime = useRuntime();
  const isLocked = useAppStore((state) => selectIsLocked(state, item.notebookId));
  return (
    <Sheet title={ITEM_KIND_NAMES[item.kind]}>
      {item.kind === "photo" && !isLocked && <MissingPhotoNotice photo={item} />}
      <RowGroup>
        {getMenuActions(item.kind, isLocked).map(({ perform, ...rowProps }) => (
          <Row
            key={rowProps.label}
            {...rowProps}
            onPress={() => {
              goBack();
              perform(runtime, item);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function ItemMenuSheet(): ReactNode {
  return <RouteRecord table="items">{(item) => <ItemMenu item={item} />}</RouteRecord>;
}
