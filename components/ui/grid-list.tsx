import { FlashList } from "@shopify/flash-list";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useLayoutSize } from "@/hooks/use-layout-size";
import { createRange } from "@/utils/array";

import { AppText } from "./app-text";

const GAP_PT = 16;
const MIN_COLUMN_COUNT = 2;
const TARGET_COLUMN_WIDTH_PT = 210;

export interface GridSection<Cell> {
  readonly title?: string;
  readonly cells: readonly Cell[];
}

type GridRow<Cell> = { readonly key: string } & (
  | { readonly type: "title" }
  | { readonly type: "cells"; readonly cells: readonly Cell[] }
);

function buildRows<Cell>(sections: readonly GridSection<Cell>[], columnCount: number): GridRow<Cell>[] {
  return sections.flatMap(({ title, cells }): GridRow<Cell>[] => {
    const cellRows = createRange(Math.ceil(cells.length / columnCount)).map((index): GridRow<Cell> => ({
      type: "cells",
      key: `${title}/${index}`,
      cells: cells.slice(index * columnCount, (index + 1) * columnCount),
    }));
    return title === undefined ? cellRows : [{ type: "title", key: title }, ...cellRows];
  });
}

interface GridListProps<Cell> {
  readonly sections: readonly GridSection<Cell>[];
  readonly renderCell: (cell: Cell, width: number) => ReactNode;
  readonly header: ReactElement;
  readonly footer: ReactElement;
}

/** A virtualised grid in titled sections, with as many columns as the width allows. */
export function GridList<Cell>({ sections, renderCell, header, footer }: GridListProps<Cell>): ReactNode {
  const [size, layoutProps] = useLayoutSize();
  const width = size?.width ?? 0;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_COLUMN_WIDTH_PT));
  const cellWidth = (width - GAP_PT * (columnCount + 1)) / columnCount;
  const rows = buildRows(sections, columnCount);

  // Cells are keyed by column, so a recycled row updates its views and does not remount them.
  const renderRow = ({ item: row }: { readonly item: GridRow<Cell> }): ReactElement =>
    row.type === "title" ? (
      <AppText role="heading" aria-level={2} variant="subtitle" className="pt-4 font-serif">
        {row.key}
      </AppText>
    ) : (
      <View className="flex-row items-start" style={{ gap: GAP_PT, paddingTop: GAP_PT }}>
        {row.cells.map((cell, columnIndex) => (
          <Fragment key={columnIndex}>{renderCell(cell, cellWidth)}</Fragment>
        ))}
      </View>
    );

  return (
    <View className="flex-1" {...layoutProps}>
      {size && (
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: GAP_PT, paddingBottom: GAP_PT }}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
        />
      )}
    </View>
  );
}
