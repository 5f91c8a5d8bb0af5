import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { sceneColors } from "../../theme/colors";

/** How far the crest rises above the edges. */
const CREST_RISE = 16;

interface HillProps {
  /** From the bottom of the parent to the crest. */
  height: number;
}

export function Hill({ height }: HillProps): ReactElement {
  return (
    <View aria-hidden style={styles.hill}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 100 ${height}`}
        preserveAspectRatio="none"
      >
        <Path
          d={`M0 ${CREST_RISE} Q50 ${-CREST_RISE} 100 ${CREST_RISE} V${height} H0 Z`}
          fill={sceneColors.ground}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides a rounding gap between the hill and the ground below it.
  hill: { position: "absolute", left: 0, right: 0, bottom: -1 },
});
