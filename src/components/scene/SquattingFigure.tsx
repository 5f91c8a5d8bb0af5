import type { ReactElement } from "react";
import {
  clamp,
  type SharedValue,
  useDerivedValue,
} from "react-native-reanimated";

import { Figure } from "./Figure";
import { getSquatPose } from "./figurePose";

/** Slightly less than a typical squat, so that most people see the figure reach the bottom. */
const FULL_SQUAT_DEPTH_M = 0.4;

interface SquattingFigureProps {
  /** The measured depth. Without it, the figure holds a full squat. */
  depthM?: SharedValue<number>;
}

export function SquattingFigure({
  depthM,
}: SquattingFigureProps): ReactElement {
  const bend = useDerivedValue(() =>
    depthM ? clamp(depthM.get() / FULL_SQUAT_DEPTH_M, 0, 1) : 1,
  );
  return <Figure getPose={getSquatPose} amount={bend} />;
}
