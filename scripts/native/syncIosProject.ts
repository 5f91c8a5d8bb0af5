/** Registers the sounds, the fonts and the translated Info.plist strings in the Xcode project. */
import fs from "node:fs";
import path from "node:path";

import xcode from "xcode";

import { type Language, LANGUAGES } from "../../src/models/settings";
import {
  quoteValue,
  type ResourceGroup,
  setResourceGroup,
} from "./xcodeResources";

const PROJECT_PATH = "ios/Sunsquat.xcodeproj/project.pbxproj";

function getLocalePath(language: Language): string {
  return `src/core/i18n/locales/${language}.json`;
}

/** `directory` is relative to the ios directory. */
function createFileGroup(
  name: string,
  directory: string,
  extension: string,
): ResourceGroup {
  const files = fs
    .readdirSync(path.join("ios", directory))
    .filter((fileName) => fileName.endsWith(extension))
    .sort()
    .map((fileName) => ({ name: fileName, path: `${directory}/${fileName}` }));
  return { isa: "PBXGroup", name, fileType: "file", files };
}

/** Returns the file's path relative to the ios directory. */
function writeInfoPlistStrings(language: Language): string {
  const localePath = getLocalePath(language);
  const messages = JSON.parse(fs.readFileSync(localePath, "utf8"));
  const motionUsage: unknown = messages.permissions?.motionUsage;
  if (typeof motionUsage !== "string") {
    throw new Error(`permissions.motionUsage is missing from ${localePath}`);
  }

  const stringsPath = `Sunsquat/${language}.lproj/InfoPlist.strings`;
  const outputPath = path.join("ios", stringsPath);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(
    outputPath,
    `"NSMotionUsageDescription" = ${JSON.stringify(motionUsage)};\n`,
  );
  return stringsPath;
}

const project = xcode.project(PROJECT_PATH).parseSync();
const languages = LANGUAGES.filter((language) =>
  fs.existsSync(getLocalePath(language)),
);

setResourceGroup(project, createFileGroup("Fonts", "../assets/fonts", ".ttf"));
setResourceGroup(project, createFileGroup("Sounds", "Sunsquat/Sounds", ".caf"));
setResourceGroup(project, {
  isa: "PBXVariantGroup",
  name: "InfoPlist.strings",
  fileType: "text.plist.strings",
  files: languages.map((language) => ({
    name: language,
    path: writeInfoPlistStrings(language),
  })),
});
languages.forEach((language) => project.addKnownRegion(quoteValue(language)));

fs.writeFileSync(PROJECT_PATH, project.writeSync({ omitEmptyValues: true }));
