import { PICTURE_ASPECT_RATIO } from "@/data/pictures";
import type { Pose, Size } from "@/utils/board/page";
import { getTopZ, placeInNotebook, placeOnPage } from "@/utils/board/placement";
import { clampPose } from "@/utils/board/pose";
import { DECORATION_SIZES, getCardSize, getFramedSize } from "@/utils/board/sizes";
import { createDiff, deleteRow, type Diff, insertRow, updateRow } from "@/utils/records/diff";
import { getNotebookItems, getPageItems } from "@/utils/records/queries";
import type { Affirmation, BoardItem } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

import type { EditContext } from "./context";

export interface Destination {
  readonly notebookId: string;
  /** The first page to try. */
  readonly page: number;
  /** An item to place the new one beside. */
  readonly anchorId?: string | null;
}

export type ArtKind = "picture" | "tape" | "sticker";

export interface NoteDraft {
  readonly text: string;
  readonly colorId: string;
}

type ItemContent = Size & { readonly assetRef: string } & (
    | { readonly kind: "photo" | ArtKind }
    | { readonly kind: "note"; readonly text: string }
    | { readonly kind: "card"; readonly affirmationId: string }
  );

function buildAddItemEdit(
  context: EditContext,
  { notebookId, page, anchorId }: Destination,
  content: ItemContent,
): Diff {
  const notebookItems = getNotebookItems(context.records.items, notebookId);
  const item: BoardItem = {
    id: context.createId(),
    notebookId,
    ...content,
    ...placeInNotebook(context.random, content, notebookItems, page, anchorId),
    state: "active",
    createdAt: context.timestamp,
  };
  return createDiff({ items: [insertRow(item)] });
}

export function buildAddPhotoEdit(context: EditContext, destination: Destination, photoId: string, sizePx: Size): Diff {
  const size = getFramedSize(sizePx.width / sizePx.height);
  return buildAddItemEdit(context, destination, { kind: "photo", assetRef: photoId, ...size });
}

export function buildAddArtEdit(context: EditContext, destination: Destination, kind: ArtKind, assetRef: string): Diff {
  const size = kind === "picture" ? getFramedSize(PICTURE_ASPECT_RATIO) : DECORATION_SIZES[kind];
  return buildAddItemEdit(context, destination, { kind, assetRef, ...size });
}

export function buildAddNoteEdit(context: EditContext, destination: Destination, { text, colorId }: NoteDraft): Diff {
  return buildAddItemEdit(context, destination, {
    kind: "note",
    assetRef: colorId,
    text: text.trim(),
    ...DECORATION_SIZES.note,
  });
}

/** The card goes beside the affirmation's photo when that is in the same notebook, on whichever page. */
export function buildAddCardEdit(
  context: EditContext,
  { notebookId, page }: Destination,
  affirmation: Affirmation,
): Diff {
  const photo = getNotebookItems(context.records.items, notebookId).find(({ id }) => id === affirmation.photoItemId);
  return buildAddItemEdit(
    context,
    { notebookId, page: photo?.page ?? page, anchorId: photo?.id },
    { kind: "card", assetRef: "card", affirmationId: affirmation.id, ...getCardSize(affirmation.text) },
  );
}

/** One gesture: sets the pose and raises the item, unless it is in front already. */
export function buildTransformItemEdit(records: Records, item: BoardItem, pose: Pose): Diff {
  const pageItems = getPageItems(getNotebookItems(records.items, item.notebookId), item.page);
  const z = pageItems.at(-1)?.id === item.id ? item.z : getTopZ(pageItems);
  return createDiff({ items: [updateRow(item, { ...clampPose(pose), z })] });
}

/** Places the item like a new one of its current size, or keeps its pose when `page` has no room. */
export function buildMoveToPageEdit({ records, random }: EditContext, item: BoardItem, page: number): Diff {
  const pageItems = getPageItems(getNotebookItems(records.items, item.notebookId), page);
  const shape = { kind: item.kind, width: item.width * item.scale, height: item.height * item.scale };
  const box = placeOnPage(random, shape, pageItems);
  const pose = clampPose(box === null ? item : { ...box, scale: item.scale * box.scale });
  return createDiff({ items: [updateRow(item, { ...pose, page, z: getTopZ(pageItems) })] });
}

export function buildUpdateNoteEdit(note: Extract<BoardItem, { kind: "note" }>, { text, colorId }: NoteDraft): Diff {
  return createDiff({ items: [updateRow(note, { text: text.trim(), assetRef: colorId })] });
}

export function buildDeleteItemEdit(item: BoardItem): Diff {
  return createDiff({ items: [deleteRow(item)] });
}

/** Points a photo on a board or in the album at another file. */
export function buildReplacePhotoEdit(records: Records, itemId: string, photoId: string, sizePx: Size): Diff {
  const fields = { assetRef: photoId, ...getFramedSize(sizePx.width / sizePx.height) };
  const item = records.items.get(itemId);
  const fulfillment = records.fulfillments.get(itemId);
  return createDiff({
    items: item && [updateRow(item, fields)],
    fulfillments: fulfillment && [updateRow(fulfillment, { item: { ...fulfillment.item, ...fields } })],
  });
}
