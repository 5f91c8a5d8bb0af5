import { createSignal, type Signal } from "../../../scripts/sounds/signal";

export function createSine(
  frequencyHz: number,
  amplitude = 1,
  durationSec = 0.5,
): Signal {
  return createSignal(
    durationSec,
    (timeSec) => amplitude * Math.sin(2 * Math.PI * frequencyHz * timeSec),
  );
}
