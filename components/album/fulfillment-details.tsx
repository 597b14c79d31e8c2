import type { ReactNode } from "react";

import { BilingualName, SolarTermName } from "@/components/almanac/season-names";
import { MissingPhotoNotice } from "@/components/photos/missing-photo-notice";
import { PhotoPrint } from "@/components/photos/photo-print";
import { Row, RowGroup, UserText } from "@/components/ui";
import { useLocale, useToday } from "@/hooks/use-today";
import { getZonedTime } from "@/utils/date";
import { formatDate, formatElapsed } from "@/utils/date-format";
import { getFlowerById } from "@/utils/plan/catalogs";
import type { Fulfillment } from "@/utils/records/schema";

export function FulfillmentDetails({ fulfillment }: { readonly fulfillment: Fulfillment }): ReactNode {
  const { item, flowerId, localDate, solarTermIndex, captions } = fulfillment;
  const locale = useLocale();
  const { timeZone } = useToday();
  const flower = getFlowerById(flowerId);
  const createdDate = getZonedTime(Date.parse(item.createdAt), timeZone).date;
  return (
    <>
      <PhotoPrint photo={item} className="h-64" />
      <MissingPhotoNotice photo={item} />
      {captions.length > 0 && (
        <UserText variant="subtitle" className="text-center">
          {captions.join("\n\n")}
        </UserText>
      )}
      <RowGroup>
        <Row label="Came true">{formatDate(localDate, locale, "full")}</Row>
        <Row label="Time it took">{formatElapsed(createdDate, localDate)}</Row>
        <Row label="Flower">
          <BilingualName kanji={flower.japaneseName} name={flower.name} />
        </Row>
        <Row label="Solar term">
          <SolarTermName index={solarTermIndex} />
        </Row>
      </RowGroup>
    </>
  );
}
