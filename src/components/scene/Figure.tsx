import type { ReactElement } from "react";
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { sceneColors } from "../../theme/colors";
import { FIGURE_BOX_SIZE, type Stroke } from "./figurePose";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface FigureProps {
  /** A worklet that maps `amount` to a pose. */
  getPose: (amount: number) => Stroke[];
  amount: DerivedValue<number>;
}

/** A silhouette that fills its parent and moves on the UI thread. */
export function Figure({ getPose, amount }: FigureProps): ReactElement {
  const pose = useDerivedValue(() => getPose(amount.get()));
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${FIGURE_BOX_SIZE} ${FIGURE_BOX_SIZE}`}
    >
      <G
        fill="none"
        stroke={sceneColors.ground}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {getPose(0).map(({ width }, index) => (
          <FigureStroke key={index} pose={pose} index={index} width={width} />
        ))}
      </G>
    </Svg>
  );
}

interface FigureStrokeProps {
  pose: DerivedValue<Stroke[]>;
  index: number;
  width: number;
}

function FigureStroke({ pose, index, width }: FigureStrokeProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    d: pose.get()[index]?.path,
  }));
  return <AnimatedPath animatedProps={animatedProps} strokeWidth={width} />;
}
