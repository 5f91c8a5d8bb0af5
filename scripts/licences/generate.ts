// Usage: npm run generate:licences
import fs from "node:fs";

import {
  ASSET_SOURCES,
  type LicenceSource,
  readPackageSource,
} from "./licenceSources";
import { listShippedPackages } from "./shippedPackages";
import { unwrapText } from "./unwrapText";

const OUTPUT_PATH = "src/features/settings/licences.json";

function readTexts({ filePaths }: LicenceSource): string[] {
  return filePaths.map((filePath) =>
    unwrapText(fs.readFileSync(filePath, "utf8")),
  );
}

function joinUnique(values: string[], separator: string): string {
  return [...new Set(values)].join(separator);
}

const sources = [
  ...listShippedPackages().map(readPackageSource),
  ...ASSET_SOURCES,
];
const names = [...new Set(sources.map(({ name }) => name))].sort(
  new Intl.Collator("en").compare,
);
const entries = names.map((name) => {
  const versions = sources.filter((source) => source.name === name);
  return {
    name,
    licence: joinUnique(
      versions.map(({ licence }) => licence),
      " AND ",
    ),
    text: joinUnique(versions.flatMap(readTexts), "\n\n"),
  };
});

const json = `${JSON.stringify(entries, null, 2)}\n`;
fs.writeFileSync(OUTPUT_PATH, json);
console.log(
  `${OUTPUT_PATH}: ${entries.length} entries, ${Buffer.byteLength(json)} bytes`,
);
