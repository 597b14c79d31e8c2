import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { Language, Parser } from "web-tree-sitter";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

function findSourcePaths(extension) {
  return ["modules", "targets"]
    .flatMap((directory) =>
      readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => file.endsWith(extension));
}

function findErrorLines(node) {
  if (node.isError || node.isMissing) return [node.startPosition.row + 1];
  return node.children.flatMap(findErrorLines);
}

describe.each([
  {
    grammarPath: require.resolve("tree-sitter-wasms/out/tree-sitter-swift.wasm"),
    extension: ".swift",
    invalidSource: "func run( {",
  },
  {
    grammarPath: require.resolve("tree-sitter-wasms/out/tree-sitter-kotlin.wasm"),
    extension: ".kt",
    invalidSource: "fun run( {",
  },
])("$extension files", ({ grammarPath, extension, invalidSource }) => {
  let parser;

  beforeAll(async () => {
    await Parser.init();
    const grammar = readFileSync(grammarPath);
    parser = new Parser().setLanguage(await Language.load(grammar));
  });

  test("the parser reports invalid source", () => {
    expect(parser.parse(invalidSource).rootNode.hasError).toBe(true);
  });

  test.each(findSourcePaths(extension))("%s parses", (sourcePath) => {
    const { rootNode } = parser.parse(readFileSync(path.join(ROOT_DIRECTORY, sourcePath), "utf8"));
    expect({ hasError: rootNode.hasError, lines: findErrorLines(rootNode) }).toEqual({ hasError: false, lines: [] });
  });
});
