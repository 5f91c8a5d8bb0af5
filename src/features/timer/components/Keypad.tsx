import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { MIN_TOUCH_SIZE, radius } from "../../../theme/spacing";

const DIGIT_KEYS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "00", "0"];

interface KeypadProps {
  onDigits: (digits: string) => void;
  onDelete: () => void;
  /** Called when the delete key is held. */
  onClear: () => void;
}

export function Keypad({
  onDigits,
  onDelete,
  onClear,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const keyStyle = [styles.key, useIsCompact() && styles.compactKey];
  return (
    <View style={styles.keypad}>
      {DIGIT_KEYS.map((digits) => (
        <Touchable
          key={digits}
          fill="card"
          acceptsDoubleTap
          onPress={() => onDigits(digits)}
          style={keyStyle}
        >
          <Text variant="heading">{digits}</Text>
        </Touchable>
      ))}
      <Touchable
        aria-label={t("timer.deleteDigit")}
        fill="card"
        acceptsDoubleTap
        onPress={onDelete}
        onLongPress={onClear}
        style={keyStyle}
      >
        <Icon name="backspace-outline" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  key: {
    flexBasis: "30%",
    flexGrow: 1,
    height: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  compactKey: { height: MIN_TOUCH_SIZE },
});
