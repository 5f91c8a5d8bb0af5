import { useIsFocused } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { snackbarAtom } from "../atoms/snackbarAtoms";
import { spacing } from "../theme/spacing";
import { useColors } from "../theme/themes";
import { SnackbarHost } from "./SnackbarHost";

interface ScreenProps {
  /** The tab bar clears the home indicator for a tab's screen. */
  isTab?: boolean;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isTab,
  footer,
  floatingAction,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingBottom = isTab ? 0 : insets.bottom;
  const setSnackbar = useSetAtom(snackbarAtom);

  // A message belongs to its screen. That of a screen which closes passes to the one below.
  useEffect(() => {
    if (!isFocused) {
      setSnackbar(null);
    }
  }, [isFocused, setSnackbar]);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {children}
          <View style={styles.overlay}>
            {floatingAction}
            {isFocused && <SnackbarHost />}
          </View>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "box-none",
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.sm,
  },
});
