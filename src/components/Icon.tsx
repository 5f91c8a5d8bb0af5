import type { MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon as PaperIcon } from "react-native-paper";

import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/themes";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative. The surrounding control or text carries the accessible name. */
export function Icon({
  name,
  color = "onSurface",
  size = 24,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <PaperIcon source={name} color={colors[color]} size={size} />
    </View>
  );
}
