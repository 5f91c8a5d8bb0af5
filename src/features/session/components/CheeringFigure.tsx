import { type ReactElement, useEffect } from "react";
import { useSharedValue, withSpring } from "react-native-reanimated";

import { Figure } from "../../../components/scene/Figure";
import { getCheerPose } from "../../../components/scene/figurePose";

/** Raises its arms when it appears. */
export function CheeringFigure(): ReactElement {
  const raise = useSharedValue(0);
  useEffect(
    () => raise.set(withSpring(1, { duration: 700, dampingRatio: 0.6 })),
    [raise],
  );
  return <Figure getPose={getCheerPose} amount={raise} />;
}
