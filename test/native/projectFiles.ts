import fs from "node:fs";
import path from "node:path";

import xcode, { type PbxObject, type PbxProject } from "xcode";

const ROOT_DIRECTORY = path.join(__dirname, "../..");

export const XCODE_PROJECT_PATH = "ios/Sunsquat.xcodeproj/project.pbxproj";

export function readFile(filePath: string): string {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8");
}

export function hasFile(filePath: string): boolean {
  return fs.existsSync(path.join(ROOT_DIRECTORY, filePath));
}

export function listFiles(directory: string): string[] {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), {
      recursive: true,
      encoding: "utf8",
    })
    .sort();
}

export function readXcodeProject(): PbxProject {
  return xcode
    .project(path.join(ROOT_DIRECTORY, XCODE_PROJECT_PATH))
    .parseSync();
}

/** Lists the files that Xcode copies into the app, relative to the ios directory. */
export function listIosResources(project = readXcodeProject()): string[] {
  const objects: Record<string, PbxObject> = Object.assign(
    {},
    ...Object.values(project.hash.project.objects),
  );

  function resolvePaths(id: string): string[] {
    const object = objects[id];
    if (!object) {
      throw new Error(`The Xcode project has no object with id ${id}`);
    }
    if (object.fileRef) {
      return resolvePaths(object.fileRef);
    }
    return (
      object.children?.flatMap(({ value }) => resolvePaths(value)) ?? [
        String(object.path).replace(/"/g, ""),
      ]
    );
  }

  return project
    .pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
    .files.flatMap(({ value }) => resolvePaths(value))
    .sort();
}

/** Returns the text of the `<string>`, or of each `<string>` in the `<array>`, at `key`. */
export function readInfoPlistStrings(key: string): string[] {
  const pattern = new RegExp(
    `<key>${key}</key>\\s*<(string|array)>.*?</\\1>`,
    "s",
  );
  const entry = readFile("ios/Sunsquat/Info.plist").match(pattern)?.[0];
  return [...(entry?.match(/(?<=<string>)[^<]*/g) ?? [])];
}
