jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  requireOptionalNativeModule: jest.fn(() => null),
}));
jest.mock("expo-file-system", () => require("@/test/support/expo-fakes/file-system"));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@/components/app-root", () => ({ AppRoot: () => null }));
jest.mock("@/services/lifecycle", () => ({ startRuntime: jest.fn() }));

/** Evaluates the entry in a new module registry, in which the only optional native modules are `nativeModules`. */
function loadEntry(nativeModules = {}) {
  jest.resetModules();
  const { registerRootComponent, requireOptionalNativeModule } = require("expo");
  requireOptionalNativeModule.mockImplementation((name) => nativeModules[name] ?? null);
  require("expo-file-system").resetDisk();
  require("@/main");
  const [App] = registerRootComponent.mock.lastCall;
  return { renderApp: () => App().props.runtime, startRuntime: require("@/services/lifecycle").startRuntime };
}

test("a recreated activity reuses the started runtime", () => {
  const { renderApp, startRuntime } = loadEntry();
  expect(renderApp()).toBe(renderApp());
  expect(startRuntime).toHaveBeenCalledTimes(1);
});

test("the Documents directory is excluded from backups", () => {
  const excludeDirectory = jest.fn(async () => {});
  loadEntry({ BackupExclusion: { excludeDirectory } }).renderApp();
  expect(excludeDirectory).toHaveBeenCalledWith(expect.stringMatching(/\/Documents$/));
});

describe("without the optional native modules", () => {
  let services;

  beforeAll(() => {
    ({ services } = loadEntry().renderApp());
  });

  test("billing reads as unreachable", () => {
    expect(services.billing).toBeNull();
  });

  test("publishing succeeds", async () => {
    await expect(services.widgets.publish({ version: 1, entries: [], endsAtMs: 0 })).resolves.toBeUndefined();
  });

  test("choosing an icon succeeds", async () => {
    await expect(services.system.setAppIcon("fox")).resolves.toBeUndefined();
  });
});
