import { useAtomValue } from "jotai";
import { type ComponentType, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { Dialog } from "../../../components/Dialog";
import type { TimeWheelProps } from "../../../core/platform/timePicker";
import type { TimeOfDay } from "../../../models/alarm";

interface TimeWheelDialogProps {
  Wheel: ComponentType<TimeWheelProps>;
  initialValue: TimeOfDay;
  /** Receives null when the user cancels. */
  onClose: (value: TimeOfDay | null) => void;
}

export function TimeWheelDialog({
  Wheel,
  initialValue,
  onClose,
}: TimeWheelDialogProps): ReactElement {
  const { t } = useTranslation();
  const { locale, uses24HourClock } = useAtomValue(formatsAtom);
  const isDark = useTheme().dark;
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog
      title={t("alarmEdit.time")}
      confirmLabel={t("common.done")}
      onConfirm={() => onClose(value)}
      onCancel={() => onClose(null)}
    >
      <View style={styles.wheel}>
        <Wheel
          value={value}
          uses24HourClock={uses24HourClock}
          locale={locale}
          isDark={isDark}
          onChange={setValue}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wheel: { alignItems: "center" },
});
