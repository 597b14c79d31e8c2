import type { ReactNode } from "react";

import { AdBanner } from "@/components/ads/ad-banner";
import { EmptyView, GridList, type GridSection, Screen, ScrollScreen, TabHeader } from "@/components/ui";
import { useGuideMessage } from "@/hooks/use-records";
import { useAppStore } from "@/hooks/use-runtime";
import { useLocale } from "@/hooks/use-today";
import { compareStrings } from "@/utils/records/queries";
import type { Fulfillment } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";
import { formatCount } from "@/utils/text";

import { AlbumTile } from "./album-tile";

/** Returns one section for each year, newest first. */
function groupByYear(fulfillments: Records["fulfillments"]): GridSection<Fulfillment>[] {
  const newestFirst = [...fulfillments.values()].sort(
    (a, b) => compareStrings(b.localDate, a.localDate) || compareStrings(b.fulfilledAt, a.fulfilledAt),
  );
  const sections: { title: string; cells: Fulfillment[] }[] = [];
  for (const fulfillment of newestFirst) {
    const year = fulfillment.localDate.slice(0, 4);
    const section = sections.at(-1);
    if (section?.title === year) section.cells.push(fulfillment);
    else sections.push({ title: year, cells: [fulfillment] });
  }
  return sections;
}

export function AlbumScreen(): ReactNode {
  const fulfillments = useAppStore((state) => state.records.fulfillments);
  const emptyMessage = useGuideMessage("emptyAlbum");
  const locale = useLocale();

  if (fulfillments.size === 0) {
    return (
      <ScrollScreen>
        <TabHeader title="Fulfilled" />
        <EmptyView title="For wishes that come true" message={emptyMessage} />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <GridList
        sections={groupByYear(fulfillments)}
        renderCell={(fulfillment, width) => <AlbumTile fulfillment={fulfillment} locale={locale} width={width} />}
        header={
          <TabHeader title="Fulfilled" subtitle={`${formatCount(fulfillments.size, "wish", "wishes")} came true`} />
        }
        footer={<AdBanner />}
      />
    </Screen>
  );
}
