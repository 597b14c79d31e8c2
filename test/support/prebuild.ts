import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const INPUT_PATHS = [
  "app.config.ts",
  "package.json",
  "tsconfig.json",
  "assets/icons",
  "data",
  "modules",
  "plugins",
  "targets",
];

function runExpoBinary(binaryName, args, directory) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${binaryName}`), ...args], {
    cwd: directory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** Generates the native project of `platform` in a temporary copy of the app, since prebuild edits its inputs. */
export function prebuildProject(platform) {
  const directory = mkdtempSync(path.join(tmpdir(), "moonpress-prebuild-"));
  for (const inputPath of INPUT_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, inputPath), path.join(directory, inputPath), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"), "junction");
  runExpoBinary("cli", ["prebuild", "--no-install", "--platform", platform], directory);

  const resolvePath = (relativePath) => path.join(directory, platform, relativePath);
  return {
    resolvePath,
    readText: (relativePath) => readFileSync(resolvePath(relativePath), "utf8"),
    deleteFiles: () => rmSync(directory, { recursive: true }),
  };
}

/** Returns the Expo modules and React Native libraries that a build for `platform` links. */
export function getLinkedPackages(platform) {
  const runAutolinking = (command) =>
    JSON.parse(runExpoBinary("autolinking", [command, "--platform", platform, "--json"], ROOT_DIRECTORY));
  const expoModules = runAutolinking("resolve").modules.map(({ packageName, projects = [] }) => ({
    name: packageName,
    sourceDirectories: projects.map(({ sourceDir }) => sourceDir),
  }));
  const libraries = Object.values(runAutolinking("react-native-config").dependencies).map(({ name, platforms }) => ({
    name,
    sourceDirectories: [platforms[platform].sourceDir].filter(Boolean),
  }));
  return [...expoModules, ...libraries];
}
