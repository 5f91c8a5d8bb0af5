import { usePreventRemove } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { Header } from "../../../components/Header";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { EmergencyCodeForm } from "../components/EmergencyCodeForm";

interface EmergencyCodeScreenProps {
  countdown: ReactNode;
  onBack: () => void;
}

export function EmergencyCodeScreen({
  countdown,
  onBack,
}: EmergencyCodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useSetAtom(dispatchAtom);
  usePreventRemove(true, onBack);
  return (
    <Screen footer={countdown}>
      <Header title={t("emergency.title")} onBack={onBack} />
      <ScrollContent>
        <EmergencyCodeForm
          onAccept={() => dispatch({ type: "emergencyCodeAccepted" })}
        />
      </ScrollContent>
    </Screen>
  );
}
