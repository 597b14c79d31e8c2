import type { ReactNode } from "react";
import { View } from "react-native";

import { UserText } from "@/components/ui";
import type { NoteColorId } from "@/data/decorations";
import type { Size } from "@/utils/board/page";
import { fitFontSize, TEXT_LINE_HEIGHT_EM, TEXT_PADDING } from "@/utils/board/text-layout";
import { mergeClasses } from "@/utils/class-names";

const NOTE_CLASSES: Record<NoteColorId, string> & Partial<Record<string, string>> = {
  yellow: "bg-note-yellow",
  pink: "bg-note-pink",
  green: "bg-note-green",
  blue: "bg-note-blue",
};

export function getNoteClass(colorId: string): string {
  return NOTE_CLASSES[colorId] ?? NOTE_CLASSES.yellow;
}

interface TextItemProps extends Size {
  readonly text: string;
  readonly pageScale: number;
  readonly className: string;
}

/** Handwriting fitted to a card or note. It scales with the page and ignores the system's text size; Enlarge serves that need. */
export function TextItem({ text, width, height, pageScale, className }: TextItemProps): ReactNode {
  const fontSize = fitFontSize(text, { width, height }) * pageScale;
  return (
    <View
      className={mergeClasses("absolute inset-0 justify-center overflow-hidden", className)}
      style={{ paddingHorizontal: TEXT_PADDING * pageScale }}
    >
      <UserText
        tone="onItem"
        allowFontScaling={false}
        className="text-center"
        style={{ fontSize, lineHeight: fontSize * TEXT_LINE_HEIGHT_EM }}
      >
        {text}
      </UserText>
    </View>
  );
}
