import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, radius } from "../theme/spacing";
import { useColors } from "../theme/themes";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipGroupProps {
  chips: { label: string; isSelected: boolean; onPress: () => void }[];
}

export function ChipGroup({ chips }: ChipGroupProps): ReactElement {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };
  return (
    <View role="radiogroup" style={styles.group}>
      {chips.map(({ label, isSelected, onPress }) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={isSelected}
          onPress={onPress}
          style={styles.touchTarget}
        >
          <View
            style={[
              styles.chip,
              isSelected ? selectedStyle : { borderColor: colors.outline },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? "onPrimaryContainer" : "onSurface"}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 6,
    maxWidth: "100%",
  },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    paddingVertical: 6,
    borderRadius: radius.chip,
  },
  chip: {
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
});
