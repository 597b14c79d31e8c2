// The router's testing library installs Reanimated's mock, whose shared values do not persist across renders. The real
// module runs under Jest, so it takes the mock's place, with a spy that exposes the compiled style worklets.
jest.mock("react-native-reanimated/mock", () => {
  const reanimated = jest.requireActual("react-native-reanimated");
  return { __esModule: true, ...reanimated, useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle) };
});

// Metro compiles the stylesheet, so class names and colour tokens resolve to nothing here.
jest.mock("uniwind", () => ({
  ...jest.requireActual("uniwind"),
  useCSSVariable: () => "#000000",
  withUniwind: (Component) => Component,
}));
