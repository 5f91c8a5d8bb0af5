import type { Metrics } from "./metrics";

interface Limit {
  metric: keyof Metrics;
  min?: number;
  max?: number;
}

/** The limits at the default sensitivity. docs/detection.md lists the current figures. */
const LIMITS: Limit[] = [
  { metric: "setMeanError", max: 0.1 },
  { metric: "setExactPercent", min: 92 },
  { metric: "setWithinOnePercent", min: 98 },
  { metric: "chestExactPercent", min: 100 },
  { metric: "slowExactPercent", min: 95 },
  { metric: "ordinaryRepsPerMinute", max: 0.15 },
  { metric: "shakingRepsPerMinute", max: 0 },
  { metric: "verticalRepsPerMinute", max: 5 },
  { metric: "sitDownCountedPercent", max: 0.1 },
  { metric: "timelyRepPercent", min: 99 },
];

/** Returns one message for each metric outside its limit. */
export function findRegressions(metrics: Metrics): string[] {
  return LIMITS.flatMap(({ metric, min = -Infinity, max = Infinity }) => {
    const value = metrics[metric];
    if (value < min) {
      return `${metric} must be at least ${min}, received ${value.toFixed(3)}`;
    }
    if (value > max) {
      return `${metric} must be at most ${max}, received ${value.toFixed(3)}`;
    }
    return [];
  });
}
