import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "output/licences";

/** Matches a path up to the end of its innermost package's name. */
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[/\\](@[^/\\]+[/\\])?[^/\\]+/;

function runReactNative(args: string[]): string {
  return execFileSync(
    process.execPath,
    ["node_modules/react-native/cli.js", ...args],
    { encoding: "utf8" },
  );
}

function listBundledPackages(platform: string): string[] {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNative([
    "bundle",
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(
    fs.readFileSync(sourceMapPath, "utf8"),
  );
  return sourceMap.sources.flatMap(
    (source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
}

function listAutolinkedPackages(): string[] {
  const config: { dependencies: Record<string, { root: string }> } = JSON.parse(
    runReactNative(["config"]),
  );
  return Object.values(config.dependencies).map(({ root }) => root);
}

/** Builds both release bundles, and returns the directory of each npm package that ships. */
export function listShippedPackages(): string[] {
  const directories = [
    ...["android", "ios"].flatMap(listBundledPackages),
    ...listAutolinkedPackages(),
  ];
  return [...new Set(directories)].sort();
}
