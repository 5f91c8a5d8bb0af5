import type { MotionReading, MotionSensor } from "../platform/motion";
import { startAvailabilityMonitor } from "./availabilityMonitor";
import { createGravityEstimator } from "./gravityEstimator";
import { createRepDetector, type RepDetectorResult } from "./repDetector";
import { hasDirection } from "./vector";

export interface RepCountingListener {
  /** Called when the depth below standing changes, at most 50 times a second. It starts at 0. */
  onDepth(depthM: number): void;
  onRep(): void;
  onShallowDip(): void;
  /** Called on a change only. The sensor is assumed to be available at the start. */
  onAvailabilityChange(isAvailable: boolean): void;
}

/** Runs the sensor and the detector until the returned function is called. */
export function startRepCounting(
  sensor: MotionSensor,
  sensitivity: number,
  listener: RepCountingListener,
): () => void {
  const detector = createRepDetector(sensitivity);
  const estimateGravity = createGravityEstimator();
  const availabilityMonitor = startAvailabilityMonitor((isAvailable) =>
    listener.onAvailabilityChange(isAvailable),
  );
  let previousResult: RepDetectorResult = {
    repCount: 0,
    shallowDipCount: 0,
    depthM: 0,
  };
  let isStopped = false;

  function notifyListener(result: RepDetectorResult): void {
    const { depthM, repCount, shallowDipCount } = previousResult;
    previousResult = result;
    if (result.depthM !== depthM) {
      listener.onDepth(result.depthM);
    }
    if (result.shallowDipCount > shallowDipCount) {
      listener.onShallowDip();
    }
    if (result.repCount > repCount) {
      listener.onRep();
    }
  }

  function handleReading({
    timestampMs,
    acceleration,
    gravity,
  }: MotionReading): void {
    if (
      isStopped ||
      !Number.isFinite(timestampMs) ||
      !hasDirection(acceleration)
    ) {
      return;
    }
    availabilityMonitor.markAvailable();

    // The estimator sees every reading, so that it is current if the gravity sensor drops out.
    const estimatedGravity = estimateGravity(timestampMs, acceleration);
    notifyListener(
      detector.processSample({
        timestampMs,
        acceleration,
        gravity: gravity && hasDirection(gravity) ? gravity : estimatedGravity,
      }),
    );
  }

  function handleUnavailable(): void {
    if (!isStopped) {
      availabilityMonitor.markUnavailable();
    }
  }

  const unsubscribe = sensor.subscribe(handleReading, handleUnavailable);

  return () => {
    if (!isStopped) {
      isStopped = true;
      availabilityMonitor.stop();
      unsubscribe();
    }
  };
}
