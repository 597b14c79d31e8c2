import * as v from "valibot";

import { generateRecords } from "@/dev/sample-data/generate-records";
import { buildGeneratedLibrary, buildSampleLibrary } from "@/dev/sample-data/sample-library";
import { getZonedTime } from "@/utils/date";
import { getRecordPhotoIds } from "@/utils/records/queries";
import { repairReferences } from "@/utils/records/repair";
import { affirmationSchema, boardItemSchema, fulfillmentSchema, notebookSchema } from "@/utils/records/schema";

const recordsSchema = v.object({
  notebooks: v.map(v.string(), notebookSchema),
  items: v.map(v.string(), boardItemSchema),
  affirmations: v.map(v.string(), affirmationSchema),
  fulfillments: v.map(v.string(), fulfillmentSchema),
});

describe.each([
  ["showcase", buildSampleLibrary(getZonedTime(Date.UTC(2025, 3, 8), "Asia/Tokyo"))],
  ["generated", buildGeneratedLibrary({ fulfillmentCount: 500 })],
])("the %s library", (_name, { records, photos }) => {
  test("satisfies the record schemas", () => {
    expect(v.safeParse(recordsSchema, records).issues).toBeUndefined();
  });

  test("has no dangling reference", () => {
    expect(repairReferences(records)).toEqual(records);
  });

  test("has an image for each photo id", () => {
    expect(new Set(photos.keys())).toEqual(getRecordPhotoIds(records));
  });
});

test("generated records depend on the seed alone", () => {
  const generateItems = (seed) => [...generateRecords({ seed, notebookCount: 1 }).items.values()];

  expect(generateItems(7)).toEqual(generateItems(7));
  expect(generateItems(7)).not.toEqual(generateItems(8));
});
