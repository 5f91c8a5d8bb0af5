import { Provider as StoreProvider, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { runtimeAtom } from "../atoms/runtimeAtoms";
import { loadStatusAtom } from "../atoms/stateAtoms";
import { AppNavigation } from "../navigation/AppNavigation";
import { sceneColors } from "../theme/colors";
import { AppTheme } from "./AppTheme";
import { RecoveryScreen } from "./RecoveryScreen";
import type { Runtime } from "./runtime/types";
import { SplashScreen } from "./SplashScreen";

interface AppProps {
  runtime: Runtime;
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppTheme>
              <AppContent />
            </AppTheme>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement {
  const { reconcile } = useAtomValue(runtimeAtom);
  const loadStatus = useAtomValue(loadStatusAtom);
  switch (loadStatus) {
    case "loading":
      return <SplashScreen />;
    case "ready":
      return (
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <AppNavigation />
        </ErrorBoundary>
      );
    default:
      return <RecoveryScreen fault={loadStatus} onRetry={reconcile} />;
  }
}

function RenderErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return <RecoveryScreen fault="renderError" onRetry={resetErrorBoundary} />;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: sceneColors.ground },
});
