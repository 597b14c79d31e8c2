import { Asset } from "expo-asset";

import { PICTURE_IMAGES } from "@/assets/art/pictures";
import type { PictureId } from "@/data/pictures";
import { commitUncheckedEdit } from "@/services/commit";
import { runPhotoTransaction } from "@/services/photo-transaction";
import type { Runtime } from "@/services/runtime";
import type { PhotoStore } from "@/services/types";
import { memoize } from "@/utils/memoize";
import { getPhotoFileName, PHOTO_VARIANTS } from "@/utils/photo-files";
import { type Change, createDiff } from "@/utils/records/diff";

import { decodeImage, type EncodedPhoto, encodePhoto } from "../stand-ins/photo-encoder";
import type { LibraryOptions } from "./generate-records";
import { buildGeneratedLibrary, buildSampleLibrary, type SampleLibrary } from "./sample-library";

async function encodeCrop(pictureId: PictureId, aspectRatio: number, offset: number): Promise<EncodedPhoto> {
  const picture = await decodeImage(Asset.fromModule(PICTURE_IMAGES[pictureId]).uri);
  const width = Math.min(picture.width, picture.height * aspectRatio);
  const height = width / aspectRatio;
  const crop = await createImageBitmap(
    picture,
    (picture.width - width) * offset,
    (picture.height - height) * offset,
    width,
    height,
  );
  picture.close();
  return encodePhoto(crop);
}

async function writePhotos(photoStore: PhotoStore, photos: SampleLibrary["photos"]): Promise<void> {
  const encodeCropOnce = memoize(encodeCrop);
  await Promise.all(
    [...photos].map(async ([photoId, { pictureId, aspectRatio, offset = 0.5 }]) => {
      const { blobs } = await encodeCropOnce(pictureId, aspectRatio, offset);
      for (const variant of PHOTO_VARIANTS) {
        const bytes = new Uint8Array(await blobs[variant].arrayBuffer());
        await photoStore.writeFile(getPhotoFileName(photoId, variant), bytes);
      }
    }),
  );
}

function upsertRows<Row>(table: ReadonlyMap<string, Row>, rows: ReadonlyMap<string, Row>): Change<Row>[] {
  return [...rows].map(([id, after]) => ({ id, before: table.get(id) ?? null, after }));
}

/** Adds the library to the stored records. Loading it again resets its rows, and leaves all other rows alone. */
async function loadLibrary(runtime: Runtime, { records, photos }: SampleLibrary): Promise<void> {
  const outcome = await runPhotoTransaction<never>(runtime, [...photos.keys()], async () => {
    await writePhotos(runtime.services.photoStore, photos);
    const current = runtime.store.getState().records;
    const diff = createDiff({
      notebooks: upsertRows(current.notebooks, records.notebooks),
      items: upsertRows(current.items, records.items),
      affirmations: upsertRows(current.affirmations, records.affirmations),
      fulfillments: upsertRows(current.fulfillments, records.fulfillments),
    });
    commitUncheckedEdit(runtime, diff);
    runtime.store.setState(({ settings }) => ({ settings: { ...settings, gestureHintSeen: true } }));
    return { status: "committed", diff };
  });
  if (outcome.status === "aborted") throw new Error("The library does not fit in the storage backend");
}

export function loadSampleLibrary(runtime: Runtime): Promise<void> {
  return loadLibrary(runtime, buildSampleLibrary(runtime.store.getState().now));
}

export function loadGeneratedLibrary(runtime: Runtime, options: LibraryOptions): Promise<void> {
  return loadLibrary(runtime, buildGeneratedLibrary(options));
}
