import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { InlineMessage } from "../../../components/InlineMessage";
import { Text } from "../../../components/Text";
import { TextField } from "../../../components/TextField";
import {
  createEmergencyCode,
  isMatchingEntry,
  recordFailure,
} from "../../../core/session/emergencyCode";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";

/** Leaves room for spaces between the characters. */
const MAX_ENTRY_LENGTH = 24;
/** The default keyboard may be for kana, pinyin or Hangul. */
const LATIN_KEYBOARD_TYPE =
  Platform.OS === "ios" ? "ascii-capable" : "visible-password";

interface EmergencyCodeFormProps {
  onAccept: () => unknown;
}

export function EmergencyCodeForm({
  onAccept,
}: EmergencyCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [emergencyCode, setEmergencyCode] = useState(createEmergencyCode);
  const [entry, setEntry] = useState("");
  const [hasMismatch, setHasMismatch] = useState(false);
  const characters = emergencyCode.code.split("");
  const wasReplaced = hasMismatch && emergencyCode.failures === 0;
  useAnnouncement(wasReplaced ? t("emergency.replaced") : null);

  function handleChangeText(text: string): void {
    setEntry(text);
    setHasMismatch(false);
  }

  async function submitEntry(): Promise<void> {
    if (entry.trim() === "") {
      return;
    }
    if (isMatchingEntry(emergencyCode, entry)) {
      await onAccept();
      return;
    }
    const nextCode = recordFailure(emergencyCode);
    setEmergencyCode(nextCode);
    setHasMismatch(true);
    if (nextCode.failures === 0) {
      setEntry("");
    }
  }

  return (
    <View style={styles.form}>
      <Text color="onSurfaceVariant">{t("emergency.instructions")}</Text>
      <View
        accessible
        role="img"
        aria-label={t("emergency.codeLabel", { code: characters.join(" ") })}
        style={styles.code}
      >
        {characters.map((character, index) => (
          <Card key={index} style={styles.tile}>
            <Text variant="numeral" style={styles.character}>
              {character}
            </Text>
          </Card>
        ))}
      </View>
      <View style={styles.entry}>
        <Text aria-hidden variant="label" color="onSurfaceVariant">
          {t("emergency.entryLabel")}
        </Text>
        <TextField
          label={t("emergency.entryLabel")}
          variant="numeral"
          autoFocus
          keyboardType={LATIN_KEYBOARD_TYPE}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          submitBehavior="submit"
          maxLength={MAX_ENTRY_LENGTH}
          value={entry}
          onChangeText={handleChangeText}
          onSubmitEditing={submitEntry}
          style={[
            styles.input,
            { borderColor: hasMismatch ? colors.error : colors.outline },
          ]}
        />
        {hasMismatch && <InlineMessage text={t("emergency.mismatch")} />}
        {wasReplaced && (
          <Text variant="caption" color="onSurfaceVariant">
            {t("emergency.replaced")}
          </Text>
        )}
      </View>
      <Button
        acceptsDoubleTap
        label={t("emergency.submit")}
        onPress={submitEntry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, padding: spacing.sm },
  code: { flexDirection: "row", gap: spacing.sm },
  tile: {
    flex: 1,
    aspectRatio: 0.72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
  },
  character: { userSelect: "none" },
  entry: { gap: spacing.xs },
  input: {
    minHeight: 64,
    borderWidth: 2,
    borderRadius: radius.tile,
    textAlign: "center",
    letterSpacing: 8,
  },
});
