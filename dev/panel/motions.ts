import {
  createShakeMotion,
  createShallowBendMotion,
  createSquatMotion,
} from "../../test/fakes/syntheticMotion";

/** The panel's motions by button label. */
export const MOTIONS = {
  "1 squat": createSquatMotion({ repCount: 1 }),
  "5 squats": createSquatMotion({ repCount: 5 }),
  "Shallow bend": createShallowBendMotion({ repCount: 1 }),
  Shake: createShakeMotion({ durationSec: 3 }),
};
