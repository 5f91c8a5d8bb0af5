import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { showSnackbarAtom } from "../../../atoms/snackbarAtoms";
import { Dialog } from "../../../components/Dialog";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";

export function ClearHistoryRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useSetAtom(dispatchAtom);
  const showSnackbar = useSetAtom(showSnackbarAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearHistory(): Promise<void> {
    setIsConfirming(false);
    if (await dispatch({ type: "historyCleared" })) {
      showSnackbar({ text: t("clearHistory.cleared") });
    }
  }

  return (
    <>
      <Row
        icon="trash-can-outline"
        title={t("clearHistory.title")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t("clearHistory.question")}
          confirmLabel={t("clearHistory.confirm")}
          onConfirm={clearHistory}
          onCancel={() => setIsConfirming(false)}
        >
          <Text color="onSurfaceVariant">{t("clearHistory.body")}</Text>
        </Dialog>
      )}
    </>
  );
}
