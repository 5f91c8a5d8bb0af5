// Usage: npm run generate:sounds [-- <id>...]
import { mkdirSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

import { measureBandEnergyRatio, measureBoundaryPeak } from "./analysis";
import { type Asset, selectAssets } from "./assets";
import { decodeFile, encodeFile, measureLevels } from "./ffmpeg";
import { getOutputPath, OUTPUT_FORMATS, type OutputFormat } from "./formats";
import {
  getFileViolations,
  getLoopViolations,
  getPlatformViolations,
  type Measurements,
} from "./limits";
import { SAMPLE_RATE_HZ, toDecibels } from "./signal";

function printRow(label: string, cells: readonly string[]): void {
  console.log(
    label.padEnd(20) + cells.map((cell) => cell.padStart(12)).join(""),
  );
}

function reportViolations(label: string, violations: readonly string[]): void {
  for (const violation of violations) {
    console.error(`${label}: ${violation}`);
    process.exitCode = 1;
  }
}

function measureFile(filePath: string, format: OutputFormat): Measurements {
  const signal = decodeFile(filePath, format);
  return {
    ...measureLevels(filePath),
    frameCount: signal.length,
    bandEnergyRatio: measureBandEnergyRatio(signal),
    boundaryPeakDb: toDecibels(measureBoundaryPeak(signal)),
  };
}

function generateAsset(asset: Asset): void {
  const signal = asset.renderSignal();
  for (const format of OUTPUT_FORMATS) {
    const filePath = getOutputPath(asset.baseName, format);
    const fileName = path.basename(filePath);
    mkdirSync(format.outputDirectory, { recursive: true });
    encodeFile(signal, filePath, format);

    const measurements = measureFile(filePath, format);
    printRow(fileName, [
      (measurements.frameCount / SAMPLE_RATE_HZ).toFixed(3),
      asset.isLoop ? measurements.loudnessLufs.toFixed(1) : "-",
      measurements.truePeakDb.toFixed(1),
      (measurements.bandEnergyRatio * 100).toFixed(1),
      measurements.boundaryPeakDb.toFixed(1),
      statSync(filePath).size.toString(),
    ]);
    reportViolations(fileName, getFileViolations(measurements));
    if (asset.isLoop) {
      reportViolations(
        fileName,
        getLoopViolations(measurements, signal.length),
      );
    }
  }
}

function verifyPlatformSize({
  extension,
  outputDirectory,
}: OutputFormat): void {
  const totalBytes = readdirSync(outputDirectory)
    .filter((fileName) => fileName.endsWith(`.${extension}`))
    .reduce(
      (sum, fileName) =>
        sum + statSync(path.join(outputDirectory, fileName)).size,
      0,
    );
  console.log(`*.${extension}: ${totalBytes} bytes`);
  reportViolations(`*.${extension}`, getPlatformViolations(totalBytes));
}

const assets = selectAssets(process.argv.slice(2));
printRow("File", [
  "Seconds",
  "LUFS",
  "Peak dBTP",
  "In band %",
  "Boundary dB",
  "Bytes",
]);
assets.forEach(generateAsset);
OUTPUT_FORMATS.forEach(verifyPlatformSize);
