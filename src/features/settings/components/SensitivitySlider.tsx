import Slider from "@react-native-community/slider";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getAdjustableProps } from "../../../components/adjustableProps";
import { Text } from "../../../components/Text";
import { MAX_SENSITIVITY, MIN_SENSITIVITY } from "../../../models/settings";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";
import { useSettings } from "../hooks/useSettings";

/** A Material 3 track under a transparent native slider, which handles touch. */
export function SensitivitySlider(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [{ sensitivity }, changeSettings] = useSettings();
  // The native slider keeps its own position, so it is mounted again after a failed save.
  const [failureCount, setFailureCount] = useState(0);

  async function handleValueChange(value: number): Promise<void> {
    if (!(await changeSettings({ sensitivity: Math.round(value) }))) {
      setFailureCount((count) => count + 1);
    }
  }

  const adjustableProps = getAdjustableProps({
    label: t("settings.sensitivity"),
    min: MIN_SENSITIVITY,
    max: MAX_SENSITIVITY,
    value: sensitivity,
    valueText: String(sensitivity),
    decrementLabel: t("settings.strict"),
    incrementLabel: t("settings.easy"),
    onChange: handleValueChange,
  });

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.row}>
        <Text>{t("settings.sensitivity")}</Text>
        <Text variant="heading" style={styles.value}>
          {sensitivity}
        </Text>
      </View>
      <View {...adjustableProps}>
        <View style={styles.track}>
          <View
            style={[
              styles.segment,
              {
                flexGrow: sensitivity - MIN_SENSITIVITY,
                backgroundColor: colors.primary,
              },
            ]}
          />
          <View style={[styles.thumb, { backgroundColor: colors.primary }]} />
          <View
            style={[
              styles.segment,
              {
                flexGrow: MAX_SENSITIVITY - sensitivity,
                backgroundColor: colors.inversePrimary,
              },
            ]}
          />
        </View>
        <View aria-hidden>
          <Slider
            key={failureCount}
            minimumValue={MIN_SENSITIVITY}
            maximumValue={MAX_SENSITIVITY}
            step={1}
            tapToSeek
            value={sensitivity}
            onValueChange={handleValueChange}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor="transparent"
            style={styles.slider}
          />
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="onSurfaceVariant">
          {t("settings.strict")}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t("settings.easy")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  value: { flexShrink: 0 },
  track: {
    ...StyleSheet.absoluteFill,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  segment: { height: 12, borderRadius: radius.full },
  thumb: { width: 4, height: 34, borderRadius: radius.full },
  slider: { height: MIN_TOUCH_SIZE },
});
