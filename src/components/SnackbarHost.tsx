import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { snackbarAtom } from "../atoms/snackbarAtoms";
import { radius, spacing } from "../theme/spacing";
import { Button } from "./Button";
import { Text } from "./Text";

export function SnackbarHost(): ReactElement | null {
  const [message, setMessage] = useAtom(snackbarAtom);
  if (!message) {
    return null;
  }
  const { id, text, action } = message;

  function handleAction(): void {
    setMessage(null);
    action?.onPress();
  }

  // Paper's own action button is smaller than the minimum touch size.
  return (
    <Snackbar
      key={id}
      visible
      duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      onDismiss={() => setMessage(null)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <Text variant="caption" color="inverseOnSurface" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Button
            variant="text"
            size="small"
            color="inversePrimary"
            label={action.label}
            onPress={handleAction}
          />
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: "relative", paddingBottom: 0 },
  snackbar: {
    marginHorizontal: spacing.lg,
    marginTop: 0,
    borderRadius: radius.tile,
  },
  content: { marginVertical: 0, marginRight: spacing.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  text: { flexGrow: 1, paddingVertical: 14, paddingRight: spacing.md },
});
