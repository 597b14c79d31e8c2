import { screen } from "expo-router/testing-library";
import { useAnimatedStyle } from "react-native-reanimated";

import { performPhotoAction, renderBoard } from "@/test/support/render-app";

/** On a phone, a worklet can only pass a plain function to scheduleOnRN. Any other use crashes the UI thread. */
function findPlainFunctions(worklet) {
  const code = worklet.__initData.code.replace(/const\{[^}]*\}=this\.__closure;/, "");
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (typeof value !== "function" || name === "scheduleOnRN") return [];
    if (value.__workletHash) return value.__initData.location.includes("node_modules") ? [] : findPlainFunctions(value);
    return new RegExp(`(?<!scheduleOnRN\\()\\b${name}\\b`).test(code) ? [`${name} in ${code}`] : [];
  });
}

function getGestureWorklets() {
  return screen.UNSAFE_root.findAll((node) => node.props.gesture !== undefined)
    .flatMap((node) => node.props.gesture.toGestureArray())
    .flatMap((gesture) => Object.values(gesture.handlers))
    .filter((handler) => typeof handler === "function");
}

test.each(["Enlarge", "Peel off", "Mark fulfilled"])(
  "after %s, every compiled worklet calls worklets alone",
  async (actionName) => {
    await renderBoard();
    await performPhotoAction(actionName);

    const gestureWorklets = getGestureWorklets();
    const styleWorklets = useAnimatedStyle.mock.calls.map(([worklet]) => worklet);
    expect(gestureWorklets.length).toBeGreaterThan(0);
    expect(styleWorklets.length).toBeGreaterThan(0);
    expect([...new Set([...gestureWorklets, ...styleWorklets].flatMap(findPlainFunctions))]).toEqual([]);
  },
);
