/** Checks the output of `react-native config` and `react-native codegen`, which check.sh writes. */
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";

import { dependencies } from "../../package.json";

const MODULE_PATH =
  "android/app/src/main/java/app/sunsquat/alarm/AlarmModule.kt";
const GENERATED_SPEC_NAME = "NativeAlarmAndroidSpec.java";

function hasNativeCode(packageName: string): boolean {
  return (
    packageName !== "react-native" &&
    fs
      .readdirSync(path.join("node_modules", packageName))
      .some((fileName) => fileName.endsWith(".podspec"))
  );
}

function checkAutolinking(outputDirectory: string): void {
  const configPath = path.join(outputDirectory, "config.json");
  const config = JSON.parse(fs.readFileSync(configPath, "utf8"));
  const packageNames = Object.keys(dependencies).filter(hasNativeCode);
  for (const packageName of packageNames) {
    for (const platform of ["android", "ios"]) {
      assert.ok(
        config.dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(`${packageNames.length} libraries are linked on both platforms`);
}

/** Returns `name(type, ...)` with the types in lower case, which makes `boolean` and `Boolean` equal. */
function readSignatures(
  filePath: string,
  methodPattern: RegExp,
  typePattern: RegExp,
): string[] {
  return [...fs.readFileSync(filePath, "utf8").matchAll(methodPattern)]
    .map(([, name, parameters]) => {
      const types = parameters?.match(typePattern) ?? [];
      return `${name}(${types.join(", ").toLowerCase()})`;
    })
    .sort();
}

function checkAlarmModule(outputDirectory: string): void {
  const specPath = fs
    .readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
    .find((filePath) => filePath.endsWith(GENERATED_SPEC_NAME));
  assert.ok(specPath, `Codegen did not generate ${GENERATED_SPEC_NAME}`);

  const expected = readSignatures(
    path.join(outputDirectory, specPath),
    /public abstract \w+ (\w+)\(([^)]*)\)/g,
    /\w+(?= \w)/g,
  );
  const actual = readSignatures(
    MODULE_PATH,
    /override fun (\w+)\(([^)]*)\)/g,
    /(?<=: )\w+/g,
  );
  assert.deepEqual(actual, expected);
  console.log(`AlarmModule overrides all ${expected.length} generated methods`);
}

const outputDirectory = process.argv[2];
assert.ok(outputDirectory, "Usage: checkLinking.ts OUTPUT_DIRECTORY");
checkAutolinking(outputDirectory);
checkAlarmModule(outputDirectory);
