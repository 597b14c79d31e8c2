import { readFileSync } from "node:fs";
import { join } from "node:path";

import expected from "@/test/fixtures/format-1/expected.json";
import storedValues from "@/test/fixtures/format-1/storage.json";
import { restoreArchive } from "@/test/support/backup";
import { createFakeStorage } from "@/test/support/fake-storage";
import { getStoredFiles, launchRuntime } from "@/test/support/persistence";
import { TABLE_NAMES } from "@/utils/records/tables";

// Users hold data in these formats, so the fixtures are never regenerated. A new format gets a new directory.

function getContent({ store }) {
  const { records, settings } = store.getState();
  return { ...Object.fromEntries(TABLE_NAMES.map((name) => [name, [...records[name].values()]])), settings };
}

test("storage in format 1 loads", async () => {
  const runtime = await launchRuntime({ storage: createFakeStorage(storedValues) });
  expect(runtime.store.getState()).toMatchObject({ loadStatus: "ready", entitlement: { isPremium: true } });
  expect(getContent(runtime)).toMatchObject(expected);
});

// The second file is the first, unzipped into a directory and zipped again with Info-ZIP's `zip -r -fz`.
test.each(["backup.zip", "backup-info-zip64.zip"])("%s in format 1 restores", async (fileName) => {
  const runtime = await launchRuntime();
  await restoreArchive(runtime, readFileSync(join(__dirname, "../../fixtures/format-1", fileName)));
  expect(getContent(runtime)).toMatchObject(expected);
  expect(getStoredFiles(runtime)).toEqual([
    "photo-1.jpg",
    "photo-1.thumbnail.jpg",
    "photo-2.jpg",
    "photo-2.thumbnail.jpg",
  ]);
});
