import fs from "node:fs";
import path from "node:path";

export interface LicenceSource {
  name: string;
  /** An SPDX expression. */
  licence: string;
  filePaths: string[];
}

/** Holds copies of the upstream licences that no installed package includes. */
const TEXT_DIRECTORY = "scripts/licences/texts";
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice)\b/i;

/** For the packages that are published without a licence file. */
const FALLBACK_FILES = [
  {
    namePattern: /^@react-native\/|^metro-runtime$/,
    filePath: "node_modules/react-native/LICENSE",
  },
  {
    namePattern: /^@react-native-async-storage\/async-storage$/,
    filePath: `${TEXT_DIRECTORY}/async-storage.txt`,
  },
  {
    namePattern: /^@react-native-community\/slider$/,
    filePath: `${TEXT_DIRECTORY}/slider.txt`,
  },
];

export const ASSET_SOURCES: LicenceSource[] = [
  {
    name: "Material Design Icons",
    licence: "Apache-2.0",
    filePaths: [`${TEXT_DIRECTORY}/material-design-icons.txt`],
  },
  { name: "Outfit", licence: "OFL-1.1", filePaths: ["assets/fonts/OFL.txt"] },
  // The rules in intl-pluralrules and the regions in firstWeekday.ts.
  {
    name: "Unicode CLDR",
    licence: "Unicode-3.0",
    filePaths: [`${TEXT_DIRECTORY}/unicode-cldr.txt`],
  },
];

function getFallbackFile(packageName: string): string {
  const fallback = FALLBACK_FILES.find(({ namePattern }) =>
    namePattern.test(packageName),
  );
  if (!fallback) {
    throw new Error(
      `${packageName} has no licence file and no entry in FALLBACK_FILES`,
    );
  }
  return fallback.filePath;
}

export function readPackageSource(directory: string): LicenceSource {
  const manifestPath = path.join(directory, "package.json");
  const { name, license }: { name: string; license: unknown } = JSON.parse(
    fs.readFileSync(manifestPath, "utf8"),
  );
  if (typeof license !== "string") {
    throw new Error(
      `license in ${manifestPath} must be a string, received ${JSON.stringify(license)}`,
    );
  }
  const filePaths = fs
    .readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .map((fileName) => path.join(directory, fileName));
  return {
    name,
    licence: license,
    filePaths: filePaths.length > 0 ? filePaths : [getFallbackFile(name)],
  };
}
