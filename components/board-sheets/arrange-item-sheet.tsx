import type { ReactNode } from "react";
import { View } from "react-native";

import { POSE_ACTIONS } from "@/components/board/item-actions";
import { RouteRecord } from "@/components/navigation/route-record";
import { Choice, ChoiceGrid, Icon, Sheet } from "@/components/ui";
import { useRuntime } from "@/hooks/use-runtime";

/** Does by single taps what dragging and pinching do. */
export function ArrangeItemSheet(): ReactNode {
  const runtime = useRuntime();
  return (
    <RouteRecord table="items">
      {(item) => (
        <Sheet title="Arrange" isDimmed={false}>
          <ChoiceGrid columnCount={4}>
            {POSE_ACTIONS.map(({ label, icon, perform }) => (
              <Choice key={label} label={label} hasCaption onPress={() => perform(runtime, item)}>
                <View className="size-11 items-center justify-center rounded-full bg-card">
                  <Icon name={icon} tone="primary" />
                </View>
              </Choice>
            ))}
          </ChoiceGrid>
        </Sheet>
      )}
    </RouteRecord>
  );
}
