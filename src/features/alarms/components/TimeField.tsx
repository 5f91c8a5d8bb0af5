import { useFocusEffect } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { TimeText } from "../../../components/TimeText";
import { Touchable } from "../../../components/Touchable";
import { useServices } from "../../../hooks/useServices";
import type { TimeOfDay } from "../../../models/alarm";
import { radius, spacing } from "../../../theme/spacing";
import { TimeWheelDialog } from "./TimeWheelDialog";

interface TimeFieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeField({ value, onChange }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { timePicker } = useServices();
  const formats = useAtomValue(formatsAtom);
  const { width } = useWindowDimensions();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const time = formats.formatTime(value);

  // The native dialog would cover a ring that starts behind it.
  useFocusEffect(
    useCallback(
      () => (timePicker.kind === "dialog" ? timePicker.close : undefined),
      [timePicker],
    ),
  );

  function handleClose(selection: TimeOfDay | null): void {
    setIsWheelOpen(false);
    if (selection) {
      onChange(selection);
    }
  }

  async function openPicker(): Promise<void> {
    Keyboard.dismiss();
    if (timePicker.kind === "dialog") {
      handleClose(await timePicker.open(value, formats.uses24HourClock));
    } else {
      setIsWheelOpen(true);
    }
  }

  return (
    <View>
      <Touchable
        aria-label={t("alarmEdit.changeTime", { time })}
        onPress={openPicker}
        style={styles.button}
      >
        <TimeText
          variant="editorTime"
          color="primary"
          formattedTime={time}
          maxWidth={width - 4 * spacing.lg}
        />
      </Touchable>
      {timePicker.kind === "wheel" && isWheelOpen && (
        <TimeWheelDialog
          Wheel={timePicker.Wheel}
          initialValue={value}
          onClose={handleClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
});
