import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from "react-native-svg";

import { sceneColors } from "../../theme/colors";

/** The day sky brightens lower down, so that white text above the sun keeps its contrast. */
const STOP_OFFSETS = {
  nightSky: [0, 0.36, 0.68, 1],
  daySky: [0.1, 0.46, 0.75, 1],
};

/** Positions in percent. They avoid the centre, where the text is. */
const STARS = [
  { x: 4, y: 13, radius: 1.2, opacity: 0.7 },
  { x: 22, y: 9, radius: 0.9, opacity: 0.4 },
  { x: 71, y: 8, radius: 1, opacity: 0.5 },
  { x: 94, y: 10, radius: 1.5, opacity: 0.8 },
  { x: 96, y: 29, radius: 0.9, opacity: 0.45 },
  { x: 3, y: 36, radius: 0.9, opacity: 0.4 },
  { x: 12, y: 59, radius: 1.2, opacity: 0.4 },
  { x: 91, y: 56, radius: 1, opacity: 0.35 },
];

interface SkyProps {
  phase: "nightSky" | "daySky";
  hasStars?: boolean;
}

/** Fills its parent. */
export function Sky({ phase, hasStars }: SkyProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {sceneColors[phase].map((color, index) => (
              <Stop
                key={color}
                offset={STOP_OFFSETS[phase][index]}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {hasStars &&
          STARS.map(({ x, y, radius, opacity }) => (
            <Circle
              key={x}
              cx={`${x}%`}
              cy={`${y}%`}
              r={radius}
              fill={sceneColors.star}
              opacity={opacity}
            />
          ))}
      </Svg>
    </View>
  );
}
