import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius } from "../../theme/spacing";
import { Hill } from "./Hill";
import { Sky } from "./Sky";
import { Sun } from "./Sun";

interface SunriseBadgeProps {
  size: number;
}

export function SunriseBadge({ size }: SunriseBadgeProps): ReactElement {
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, paddingTop: size * 0.5 },
      ]}
    >
      <Sky phase="nightSky" hasStars />
      <Sun diameter={size * 0.35} />
      <Hill height={size * 0.3} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    borderRadius: radius.full,
    overflow: "hidden",
  },
});
