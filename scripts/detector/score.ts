import {
  DEFAULT_SETTINGS,
  MAX_SENSITIVITY,
  MIN_SENSITIVITY,
} from "../../src/models/settings";
import { loadCorpus } from "./corpus";
import { findRegressions } from "./limits";
import { measureMetrics, type Metrics } from "./metrics";
import { replayDetector, replayThresholdRule } from "./replay";

const REGRESSION_EXIT_CODE = 1;
const INPUT_ERROR_EXIT_CODE = 2;
const LABEL_WIDTH = 18;
const COLUMN_WIDTH = 11;
const COLUMNS: {
  metric: keyof Metrics;
  heading: string;
  decimalCount: number;
}[] = [
  { metric: "setMeanError", heading: "Error", decimalCount: 2 },
  { metric: "setExactPercent", heading: "Exact %", decimalCount: 1 },
  { metric: "setWithinOnePercent", heading: "±1 %", decimalCount: 1 },
  { metric: "chestExactPercent", heading: "Chest %", decimalCount: 1 },
  { metric: "slowExactPercent", heading: "Slow %", decimalCount: 1 },
  { metric: "ordinaryRepsPerMinute", heading: "Ordinary", decimalCount: 2 },
  { metric: "shakingRepsPerMinute", heading: "Shaking", decimalCount: 2 },
  { metric: "verticalRepsPerMinute", heading: "Vertical", decimalCount: 1 },
  { metric: "sitDownCountedPercent", heading: "Sit-down %", decimalCount: 1 },
  { metric: "timelyRepPercent", heading: "Timely %", decimalCount: 1 },
];

function printRow(label: string, cells: string[]): void {
  console.log(
    label.padEnd(LABEL_WIDTH) +
      cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join(""),
  );
}

function formatMetrics(metrics: Metrics): string[] {
  return COLUMNS.map(({ metric, decimalCount }) =>
    Number.isNaN(metrics[metric]) ? "-" : metrics[metric].toFixed(decimalCount),
  );
}

/** Prints the table and returns the regressions at the default sensitivity. */
function scoreCorpus(directory: string): string[] {
  const recordings = loadCorpus(directory);
  const defaultSensitivity = DEFAULT_SETTINGS.sensitivity;
  let regressions: string[] = [];

  printRow(
    "",
    COLUMNS.map(({ heading }) => heading),
  );
  for (let level = MIN_SENSITIVITY; level <= MAX_SENSITIVITY; level += 1) {
    const metrics = measureMetrics(recordings, (samples) =>
      replayDetector(samples, level),
    );
    printRow(`Level ${level}`, formatMetrics(metrics));
    if (level === defaultSensitivity) {
      regressions = findRegressions(metrics);
    }
  }
  const baselineMetrics = measureMetrics(recordings, (samples) =>
    replayThresholdRule(samples, defaultSensitivity),
  );
  printRow(
    `±T alone, level ${defaultSensitivity}`,
    formatMetrics(baselineMetrics),
  );
  console.log(
    `\n${recordings.length} recordings. Ordinary, Shaking and Vertical are false reps a minute.`,
  );
  return regressions;
}

function runCommand([directory, ...extraArguments]: string[]): number {
  if (!directory || extraArguments.length > 0) {
    console.error("Usage: npm run score:detector -- DIRECTORY");
    return INPUT_ERROR_EXIT_CODE;
  }
  try {
    const regressions = scoreCorpus(directory);
    regressions.forEach((message) => console.error(`Regression: ${message}`));
    return regressions.length > 0 ? REGRESSION_EXIT_CODE : 0;
  } catch (error) {
    console.error(String(error));
    return INPUT_ERROR_EXIT_CODE;
  }
}

process.exitCode = runCommand(process.argv.slice(2));
