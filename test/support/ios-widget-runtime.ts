import path from "node:path";
import vm from "node:vm";

import { buildSync } from "esbuild";

const RUNTIME_DIRECTORY = path.join(path.dirname(require.resolve("expo-widgets/package.json")), "bundle");

/** The substitutions of expo-widgets' metro.config.js. */
const STUB_FILES = {
  expo: "expo-stub.ts",
  "expo-modules-core": "expo-modules-core-stub.ts",
  react: "react-stub.ts",
  "react/jsx-runtime": "jsx-runtime-stub.ts",
  "react-native": "react-native-stub.ts",
};
const EMPTY_MODULES = ["react-native/*", "react-native-reanimated", "react-native-worklets"];

function evaluateModule(context, fileName) {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(RUNTIME_DIRECTORY, fileName)],
    external: [...Object.keys(STUB_FILES), ...EMPTY_MODULES],
    bundle: true,
    format: "cjs",
    jsx: "automatic",
    write: false,
  });
  const module = { exports: {} };
  const requireStub = (name) => (name in STUB_FILES ? evaluateModule(context, STUB_FILES[name]) : {});
  vm.compileFunction(outputFiles[0].text, ["module", "require"], { parsingContext: context })(module, requireStub);
  return module.exports;
}

/** Follows WidgetsJSRuntime.swift: a bare context evaluates expo-widgets' script and then the layout's source text. */
export function createIosWidgetRuntime() {
  const context = vm.createContext({});
  evaluateModule(context, "index.ts");
  return {
    /** Returns the rendered views in depth-first order. */
    renderLayout(layoutSource: string, props: object, environment: object) {
      const render = vm.runInContext(`__expoWidgetLayout = (${layoutSource}); __expoWidgetRender`, context);
      return flattenViews(render(props, { colorScheme: "light", widgetRenderingMode: "fullColor", ...environment }));
    },
  };
}

function flattenViews(view) {
  const children = [view.props.children].flat().filter((child) => child?.type !== undefined);
  return [view, ...children.flatMap(flattenViews)];
}

export function getViewText(views) {
  return views
    .flatMap(({ props }) => props.text ?? [])
    .join(" ")
    .trim();
}
