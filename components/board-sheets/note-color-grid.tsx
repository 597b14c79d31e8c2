import type { ReactNode } from "react";
import { View } from "react-native";

import { getNoteClass } from "@/components/page/text-item";
import { Choice, ChoiceGrid, SHADOWS, UserText } from "@/components/ui";
import { NOTE_COLORS } from "@/data/decorations";
import { mergeClasses } from "@/utils/class-names";

interface NoteColorGridProps {
  readonly selectedId?: string;
  readonly onSelect: (colorId: string) => void;
}

export function NoteColorGrid({ selectedId, onSelect }: NoteColorGridProps): ReactNode {
  return (
    <ChoiceGrid columnCount={NOTE_COLORS.length}>
      {NOTE_COLORS.map(({ id, name }) => (
        <Choice
          key={id}
          label={`${name} note`}
          isSelected={selectedId === undefined ? undefined : id === selectedId}
          onPress={() => onSelect(id)}
        >
          <View
            aria-hidden
            className={mergeClasses("my-1 size-12 -rotate-3 items-center justify-center", getNoteClass(id))}
            style={{ boxShadow: SHADOWS.resting }}
          >
            <UserText tone="onItem" allowFontScaling={false}>
              Aa
            </UserText>
          </View>
        </Choice>
      ))}
    </ChoiceGrid>
  );
}
