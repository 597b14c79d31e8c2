import { SEASONAL_FLOWERS } from "@/data/flowers";
import { type PictureId, PICTURES } from "@/data/pictures";
import { getMicroSeasonIndex, getSolarTermIndex } from "@/utils/almanac/seasons";
import { getElement } from "@/utils/array";
import { PAGE_HEIGHT, PAGE_WIDTH, type Pose } from "@/utils/board/page";
import { DECORATION_SIZES, FRAME_BORDER, getCardSize, getFramedSize } from "@/utils/board/sizes";
import { DAY_MS, getZonedTime, MINUTE_MS, type ZonedTime } from "@/utils/date";
import { getPhotos } from "@/utils/records/queries";
import type { Affirmation, BoardItem, Fulfillment, Notebook } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

import { generateRecords, indexById, type LibraryOptions } from "./generate-records";
import {
  type PictureCrop,
  SAMPLE_AFFIRMATIONS,
  SAMPLE_FULFILLMENTS,
  SAMPLE_NOTEBOOKS,
  type SampleFulfillment,
  type SampleItem,
  type SamplePose,
} from "./sample-content";

export interface SampleLibrary {
  readonly records: Records;
  /** The image of each photo id in `records`. */
  readonly photos: ReadonlyMap<string, PictureCrop>;
}

const SAMPLE_AGE_DAYS = 730;

/** Generated album entries beyond this count share photo files, which bounds the size of the largest library. */
const MAX_ALBUM_PHOTO_COUNT = 200;

/** Serves as both the item id and the photo id. */
function getSamplePhotoId(pictureId: PictureId): string {
  return `sample-photo-${pictureId}`;
}

function getSampleAffirmationId(key: string): string {
  return `sample-affirmation-${key}`;
}

function toPose([x, y, rotationDegrees, scale]: SamplePose): Pose {
  return { x, y, rotation: (rotationDegrees * Math.PI) / 180, scale };
}

function buildItem(item: SampleItem, z: number, { id: notebookId, createdAt }: Notebook): BoardItem {
  const id = `${notebookId}-item-${z}`;
  const fields = { ...toPose(item.pose), id, notebookId, page: 0, z, state: "active", createdAt } as const;
  switch (item.kind) {
    case "photo": {
      const photoId = getSamplePhotoId(item.pictureId);
      return { ...fields, ...getFramedSize(item.aspectRatio), kind: "photo", id: photoId, assetRef: photoId };
    }
    case "card": {
      const size = getCardSize(SAMPLE_AFFIRMATIONS[item.affirmationKey].text);
      const affirmationId = getSampleAffirmationId(item.affirmationKey);
      return { ...fields, ...size, kind: "card", assetRef: "card", affirmationId };
    }
    case "note":
      return { ...fields, ...DECORATION_SIZES.note, kind: "note", assetRef: item.assetRef, text: item.text };
    default:
      return { ...fields, ...DECORATION_SIZES[item.kind], kind: item.kind, assetRef: item.assetRef };
  }
}

function buildAffirmations(createdAtMs: number): Affirmation[] {
  return Object.entries(SAMPLE_AFFIRMATIONS).map(([key, { text, pictureId }], index) => {
    const createdAt = new Date(createdAtMs + index * MINUTE_MS).toISOString();
    const photoItemId = pictureId === null ? null : getSamplePhotoId(pictureId);
    return { id: getSampleAffirmationId(key), text, photoItemId, important: false, createdAt, updatedAt: createdAt };
  });
}

function buildFulfillment(entry: SampleFulfillment, notebook: Notebook, now: ZonedTime): Fulfillment {
  const id = getSamplePhotoId(entry.pictureId);
  const { epochMs, date } = getZonedTime(now.epochMs - entry.daysAgo * DAY_MS, now.timeZone);
  const solarTermIndex = getSolarTermIndex(getMicroSeasonIndex(date, now.timeZone));
  return {
    id,
    itemId: id,
    fulfilledAt: new Date(epochMs).toISOString(),
    localDate: date,
    solarTermIndex,
    flowerId: getElement(SEASONAL_FLOWERS, solarTermIndex).id,
    captions: [entry.caption],
    item: {
      ...toPose([PAGE_WIDTH / 2, PAGE_HEIGHT / 2, 3, 1]),
      ...getFramedSize(entry.aspectRatio),
      id,
      notebookId: notebook.id,
      kind: "photo",
      assetRef: id,
      page: 1,
      z: 0,
      state: "fulfilled",
      createdAt: notebook.createdAt,
    },
  };
}

/** Builds the showcase sample. Its ids are fixed, and its dates count back from `now`. */
export function buildSampleLibrary(now: ZonedTime): SampleLibrary {
  const createdAtMs = now.epochMs - SAMPLE_AGE_DAYS * DAY_MS;
  const createdAt = new Date(createdAtMs).toISOString();
  const notebooks = SAMPLE_NOTEBOOKS.map(({ title, backgroundKind }, sortOrder): Notebook => {
    return { id: `sample-${backgroundKind}`, title, backgroundKind, createdAt, sortOrder };
  });
  const items = SAMPLE_NOTEBOOKS.flatMap((notebook, index) =>
    notebook.items.map((item, z) => buildItem(item, z, getElement(notebooks, index))),
  );
  const boardCrops = SAMPLE_NOTEBOOKS.flatMap((notebook) => notebook.items).filter((item) => item.kind === "photo");
  return {
    records: {
      notebooks: indexById(notebooks),
      items: indexById(items),
      affirmations: indexById(buildAffirmations(createdAtMs)),
      fulfillments: indexById(
        SAMPLE_FULFILLMENTS.map((entry) => buildFulfillment(entry, getElement(notebooks, 0), now)),
      ),
    },
    photos: new Map([...boardCrops, ...SAMPLE_FULFILLMENTS].map((crop) => [getSamplePhotoId(crop.pictureId), crop])),
  };
}

/** Pairs generated records with crops of the built-in pictures. */
export function buildGeneratedLibrary(options: LibraryOptions): SampleLibrary {
  const records = generateRecords({ albumPhotoCount: MAX_ALBUM_PHOTO_COUNT, ...options });
  const items = [...getPhotos(records.items.values()), ...[...records.fulfillments.values()].map(({ item }) => item)];
  const photos = items.map(({ assetRef, width, height }, index): [string, PictureCrop] => {
    const aspectRatio = (width - 2 * FRAME_BORDER) / (height - 2 * FRAME_BORDER);
    return [assetRef, { pictureId: getElement(PICTURES, index % PICTURES.length).id, aspectRatio }];
  });
  return { records, photos: new Map(photos) };
}
