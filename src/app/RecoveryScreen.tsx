import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { runtimeAtom } from "../atoms/runtimeAtoms";
import { sessionAtom } from "../atoms/sessionAtoms";
import { showSnackbarAtom } from "../atoms/snackbarAtoms";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { ScrollContent } from "../components/ScrollContent";
import { SnackbarHost } from "../components/SnackbarHost";
import { cancelDueNotifications } from "../core/scheduling/cancelDueNotifications";
import type { LoadFailure } from "../core/state/stateQueue";
import { EmergencyCodeForm } from "../features/session/components/EmergencyCodeForm";
import { spacing } from "../theme/spacing";
import { useColors } from "../theme/themes";

const FAULT_ICONS = {
  unreadable: "database-alert-outline",
  newerFormat: "cellphone-arrow-down",
  renderError: "alert-circle-outline",
} as const;

interface RecoveryScreenProps {
  fault: LoadFailure | "renderError";
  onRetry: () => unknown;
}

/** Replaces the app when it cannot load or render. The emergency code still ends a ring here. */
export function RecoveryScreen({
  fault,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { services, dispatch } = useAtomValue(runtimeAtom);
  const session = useAtomValue(sessionAtom);
  const showSnackbar = useSetAtom(showSnackbarAtom);
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  const text = {
    title: t(`faults.${fault}.title`),
    body: t(`faults.${fault}.body`),
  };

  async function endRing(): Promise<void> {
    try {
      // Without the stored state there is no session, and only notifications ring.
      await (session
        ? dispatch({ type: "emergencyCodeAccepted" })
        : cancelDueNotifications(
            services.scheduler,
            services.clock.getNowMs(),
          ));
      setIsCodeRequested(false);
      showSnackbar({ text: t("summary.stoppedTitle") });
    } catch {
      showSnackbar({ text: t("faults.stopFailed") });
    }
  }

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollContent contentContainerStyle={styles.content}>
          {session || isCodeRequested ? (
            <>
              <Banner
                tone="error"
                icon={FAULT_ICONS[fault]}
                action={{ label: t("common.retry"), onPress: onRetry }}
                {...text}
              />
              <EmergencyCodeForm key={session?.id} onAccept={endRing} />
            </>
          ) : (
            <EmptyState faultIcon={FAULT_ICONS[fault]} {...text}>
              <Button label={t("common.retry")} onPress={onRetry} />
              {fault !== "renderError" && (
                <Button
                  variant="text"
                  label={t("faults.stopRing")}
                  onPress={() => setIsCodeRequested(true)}
                />
              )}
            </EmptyState>
          )}
        </ScrollContent>
        <SnackbarHost />
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: spacing.lg },
});
