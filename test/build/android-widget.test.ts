import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { XML } from "expo/config-plugins";

import { WIDGET_PALETTES } from "@/data/widgets";

const SOURCE_DIRECTORY = path.resolve(__dirname, "../../modules/home-screen-widget/android/src/main");
const SOURCE_PATHS = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((file) => /\.(kt|xml)$/.test(file));

const readText = (relativePath) => readFileSync(path.join(SOURCE_DIRECTORY, relativePath), "utf8");
const readXml = (relativePath) => XML.parseXMLAsync(readText(relativePath));

/** Returns "type/name" for each match of `pattern`, whose two groups capture a resource's type and name. */
function findResourceNames(pattern) {
  return SOURCE_PATHS.flatMap((file) => [...readText(file).matchAll(pattern)]).map(
    ([, type, name]) => `${type}/${name}`,
  );
}

test.each(SOURCE_PATHS.filter((file) => file.endsWith(".xml")))("%s parses", async (file) => {
  expect(Object.keys(await readXml(file))).toHaveLength(1);
});

test("the referenced resources are exactly the declared ones", () => {
  const fileResources = ["drawable", "layout", "xml"].flatMap((type) =>
    readdirSync(path.join(SOURCE_DIRECTORY, "res", type)).map((file) => `${type}/${path.parse(file).name}`),
  );
  const declaredNames = [
    ...fileResources,
    ...findResourceNames(/<(color|string) name="(\w+)"/g),
    ...findResourceNames(/"@\+(id)\/(\w+)"/g),
  ];
  const referencedNames = [...findResourceNames(/"@(\w+)\/(\w+)"/g), ...findResourceNames(/[ (]R\.(\w+)\.(\w+)/g)];
  expect(new Set(referencedNames)).toEqual(new Set(declaredNames));
});

test("the layout uses only classes that RemoteViews can inflate", () => {
  const classNames = readText("res/layout/home_screen_widget.xml").match(/(?<=<)[\w.]+/g);
  expect(new Set(classNames)).toEqual(new Set(["FrameLayout", "ImageView", "LinearLayout", "TextView"]));
});

test("the widget updates every 30 minutes", async () => {
  const provider = (await readXml("res/xml/home_screen_widget_info.xml"))["appwidget-provider"];
  expect(provider.$["android:updatePeriodMillis"]).toBe("1800000");
});

test.each([
  ["values", "light"],
  ["values-night", "dark"],
])("res/%s has the %s palette", async (directoryName, paletteName) => {
  const { resources } = await readXml(`res/${directoryName}/colors.xml`);
  expect(resources.color.map((color) => color._)).toEqual(Object.values(WIDGET_PALETTES[paletteName]));
});
