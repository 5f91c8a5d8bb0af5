import type { ComponentProps, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SunriseScene } from "../../../components/scene/SunriseScene";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { sceneColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";

interface SessionLayoutProps extends Omit<
  ComponentProps<typeof SunriseScene>,
  "style"
> {
  /** The controls on the ground. They stay in view when large text makes the sky scroll. */
  footer: ReactNode;
  /** Content on the ground that scrolls with the sky. */
  details?: ReactNode;
}

export function SessionLayout({
  footer,
  details,
  children,
  ...sceneProps
}: SessionLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <SunriseScene {...sceneProps} style={{ paddingTop: insets.top }}>
          <View style={[styles.sky, !isCompact && styles.tallSky]}>
            {children}
          </View>
        </SunriseScene>
        <View style={[styles.details, !isCompact && styles.tallDetails]}>
          {details}
        </View>
      </ScrollView>
      <View style={[styles.ground, !isCompact && styles.tallGround]}>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: sceneColors.ground },
  scrollContent: { flexGrow: 1 },
  sky: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  tallSky: { minHeight: 200, paddingTop: 40 },
  ground: {
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  details: { backgroundColor: sceneColors.ground },
  tallDetails: { paddingVertical: spacing.xl },
  tallGround: { gap: spacing.lg },
});
