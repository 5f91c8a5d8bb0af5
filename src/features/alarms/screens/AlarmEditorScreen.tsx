import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Header } from "../../../components/Header";
import { InlineMessage } from "../../../components/InlineMessage";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import type { StackRoutes } from "../../../models/routes";
import { spacing } from "../../../theme/spacing";
import { alarmChangesAtom, NO_SOUND_ID } from "../alarmChangesAtom";
import { AlarmForm } from "../components/AlarmForm";
import { useAlarmActions } from "../hooks/useAlarmActions";
import { useDiscardGuard } from "../hooks/useDiscardGuard";

export function AlarmEditorScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, "AlarmEdit">): ReactElement {
  const { t } = useTranslation();
  const { initialDraft, isNew } = route.params;
  const { saveAlarm, deleteAlarm } = useAlarmActions();
  const [changes, setChanges] = useAtom(alarmChangesAtom);
  const draft = { ...initialDraft, ...changes };
  const hasSound = draft.soundId !== NO_SOUND_ID;
  const { isConfirming, cancelLeaving, leaveRoute } = useDiscardGuard(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );

  async function leaveIfStored(change: Promise<boolean>): Promise<void> {
    if (await change) {
      leaveRoute();
    }
  }

  const footer = (
    <>
      {!hasSound && (
        <InlineMessage
          text={t("alarmEdit.soundRequired")}
          style={styles.message}
        />
      )}
      <View style={styles.actions}>
        {!isNew && (
          <Button
            variant="destructive"
            label={t("common.delete")}
            onPress={() => leaveIfStored(deleteAlarm(draft.id))}
            style={styles.delete}
          />
        )}
        <Button
          label={t("common.save")}
          disabled={!hasSound}
          onPress={() => leaveIfStored(saveAlarm(draft))}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer}>
      <Header
        isForm
        title={isNew ? t("alarmEdit.newTitle") : t("alarmEdit.editTitle")}
      />
      <AlarmForm
        draft={draft}
        onChange={(update) =>
          setChanges((previous) => ({ ...previous, ...update }))
        }
        onChooseSound={() =>
          navigation.navigate("AlarmSound", { initialSoundId: draft.soundId })
        }
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t("alarmEdit.discardTitle")}
          confirmLabel={t("alarmEdit.discard")}
          cancelLabel={t("alarmEdit.keepEditing")}
          onConfirm={leaveRoute}
          onCancel={cancelLeaving}
        >
          <Text color="onSurfaceVariant">{t("alarmEdit.discardBody")}</Text>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { justifyContent: "center" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  delete: { flexGrow: 1 },
  save: { flexGrow: 6 },
});
