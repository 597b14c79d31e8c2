import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { POSE_ACTIONS } from "@/components/board/item-actions";
import { RouteRecord } from "@/components/navigation/route-record";
import { Choice, ChoiceGrid, Icon, Sheet } from "@/components/ui";
import { useRuntime } from "@/hooks/use-runtime";
import { PAGE_HEIGHT } from "@/utils/board/page";
import type { BoardItem } from "@/utils/records/schema";

/** Does by single taps what dragging and pinching do, from the edge of the screen that is farther from the item. */
function PoseControls({ item }: { readonly item: BoardItem }): ReactNode {
  const runtime = useRuntime();
  const [isAtTop] = useState(item.y > PAGE_HEIGHT / 2);
  return (
    <Sheet title="Arrange" isDimmed={false} isAtTop={isAtTop}>
      <ChoiceGrid columnCount={4}>
        {POSE_ACTIONS.map(({ label, icon, perform }) => (
          <Choice key={label} label={label} hasCaption isRepeatable onPress={() => perform(runtime, item)}>
            <View className="size-11 items-center justify-center rounded-full bg-card">
              <Icon name={icon} tone="primary" />
            </View>
          </Choice>
        ))}
      </ChoiceGrid>
    </Sheet>
  );
}

export function ArrangeItemSheet(): ReactNode {
  return <RouteRecord table="items">{(item) => <PoseControls item={item} />}</RouteRecord>;
}
